import {
  addPhoto,
  addRecord,
  buildAnnotation,
  corruptRow,
} from '../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../test/createTestContext';
import { containsBytes, decodeImage } from '../../test/images';
import type { Photo } from '../domain/photo';
import { deletePhoto } from '../usecases/photos/editPhoto';
import { saveAnnotations } from '../usecases/photos/saveAnnotations';
import {
  RenditionCache,
  REPORT_FORMATS,
  THUMBNAIL_FORMAT,
} from './RenditionCache';

let context: TestContext;
let photo: Photo;

beforeEach(async () => {
  context = await createTestContext();
  photo = await addPhoto(context, (await addRecord(context)).id);
});
afterEach(() => jest.restoreAllMocks());

function listRenditions({ id }: Photo = photo) {
  const { files } = context.services.fileSystem;
  return [...files].filter(([path]) => path.includes(`/renditions/${id}/`));
}

function getThumbnail(source = photo) {
  return context.renditions.getFlattenedImage(source, THUMBNAIL_FORMAT);
}

function getReportImage(source = photo) {
  return context.renditions.getFlattenedImage(source, REPORT_FORMATS.standard);
}

it('stores renditions encrypted', async () => {
  await getThumbnail();
  expect(
    listRenditions().map(([, bytes]) => containsBytes(bytes, 'JFIF')),
  ).toEqual([false, false]);
});

it('reads a cached thumbnail without SQL', async () => {
  const expected = await getThumbnail();
  await context.database.close();
  expect(await getThumbnail()).toEqual(expected);
});

it('returns a cached image while another photo is being decoded', async () => {
  const expected = await getReportImage();
  const other = await addPhoto(context, photo.recordId);
  await new Promise<void>(resolve => {
    jest.spyOn(context.mediaStore, 'readFile').mockImplementation(() => {
      resolve();
      return new Promise(() => {});
    });
    getThumbnail(other);
  });
  expect(await getReportImage()).toEqual(expected);
});

it('reads the original once for concurrent requests', async () => {
  const readFile = jest.spyOn(context.mediaStore, 'readFile');
  await Promise.all([getThumbnail(), getThumbnail(), getReportImage()]);
  expect(readFile).toHaveBeenCalledTimes(1);
});

it.each([
  ['half-written', (bytes: Uint8Array) => bytes.slice(0, bytes.length / 2)],
  ['damaged', (bytes: Uint8Array) => bytes.slice().fill(0, 100, 110)],
])('rebuilds a %s rendition', async (_state, damage) => {
  const expected = await getThumbnail();
  for (const [path, bytes] of listRenditions()) {
    context.services.fileSystem.files.set(path, damage(bytes));
  }
  expect(await getThumbnail()).toEqual(expected);
});

it('removes the renditions that a new mask made outdated', async () => {
  await getThumbnail();
  await getReportImage();
  const oldPaths = listRenditions().map(([path]) => path);
  await getThumbnail(
    await saveAnnotations(context, photo, [buildAnnotation(context)]),
  );
  const keptPaths = listRenditions()
    .map(([path]) => path)
    .filter(path => oldPaths.includes(path));
  expect(keptPaths).toEqual([expect.stringMatching(/\/working$/)]);
});

it('refuses a report image of annotations that have since changed', async () => {
  await getReportImage();
  await saveAnnotations(context, photo, [buildAnnotation(context)]);
  await expect(getReportImage()).rejects.toMatchObject({
    code: 'contentChanged',
  });
});

it('refuses even a cached report image when the annotations are unreadable', async () => {
  await getReportImage();
  await corruptRow(context, 'photoAnnotations', photo.id);
  await expect(getReportImage()).rejects.toMatchObject({
    code: 'annotationsUnreadable',
  });
});

it('returns the image when the disk is full', async () => {
  context.services.setControls({ freeStorage: 'full' });
  expect((await decodeImage(await getThumbnail())).width).toBe(320);
});

it('leaves nothing for a photo that is deleted while it is decoded', async () => {
  const original = await context.mediaStore.readFile(photo.fileId);
  jest.spyOn(context.mediaStore, 'readFile').mockImplementation(async () => {
    await deletePhoto(context, photo);
    return original;
  });
  await getThumbnail();
  expect(listRenditions()).toEqual([]);
});

it('prepares the thumbnail and the report image once it is resumed', async () => {
  context.renditions.prepare(photo);
  context.renditions.resume();
  while (listRenditions().length < 3) {
    await new Promise<void>(resolve => setTimeout(resolve, 10));
  }
  await context.renditions.pause();
  expect(
    listRenditions().map(([path]) => path.match(/(\d+-\d+|working)$/)![0]),
  ).toEqual([
    'working',
    expect.stringMatching(/320-80$/),
    expect.stringMatching(/1400-72$/),
  ]);
});

it('evicts the least recently used images above the cap, but no thumbnail', async () => {
  const { services, database, mediaStore } = context;
  const { length } = await context.renditions.getWorkingImage(photo);
  const cache = new RenditionCache(
    services,
    database,
    mediaStore,
    2.5 * length,
  );
  const second = await addPhoto(context, photo.recordId);
  const third = await addPhoto(context, photo.recordId);
  await cache.getFlattenedImage(second, THUMBNAIL_FORMAT);
  services.clock.advanceTime(1000);
  await cache.getWorkingImage(photo);
  await cache.getWorkingImage(third);
  await cache.pause();
  expect(
    [photo, second, third].map(each =>
      listRenditions(each).map(([path]) => path.endsWith('/working')),
    ),
  ).toEqual([[true], [false], [true]]);
});
