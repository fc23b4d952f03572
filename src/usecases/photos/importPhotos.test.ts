import { Skia } from '@shopify/react-native-skia';
import {
  addPhoto,
  addRecord,
  buildNewTarget,
  getRecord,
} from '../../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../../test/createTestContext';
import {
  createBmp,
  createGif,
  createHeicHeader,
  createOpaquePng,
  createWebp,
} from '../../../test/imageFormats';
import {
  COLORS,
  createJpeg,
  createPng,
  decodeImage,
  getColorName,
  getQuadrantColorNames,
} from '../../../test/images';
import { importFiles, importImage } from '../../../test/importFiles';
import { updateRecord } from '../records/updateRecord';

const SIZE = { width: 40, height: 32 };
const HEIC_BYTES = createHeicHeader({ width: 400, height: 300 });
let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});
afterEach(() => jest.restoreAllMocks());

async function createFiles(fileCount: number) {
  const bytes = await createJpeg(SIZE);
  return Array.from({ length: fileCount }, (_, index) => ({
    name: `${index}.jpg`,
    bytes,
  }));
}

function listPickedCopies() {
  const paths = [...context.services.fileSystem.files.keys()];
  return paths.filter(path => path.startsWith('/tmp/'));
}

it('adds the valid files and names the empty one', async () => {
  const [first, second] = await createFiles(2);
  const broken = { name: 'broken.png', bytes: new Uint8Array() };
  const target = buildNewTarget(context);
  const result = await importFiles(context, target, [first, broken, second]);
  expect(result).toMatchObject({
    addedCount: 2,
    failures: [{ fileName: 'broken.png', error: { code: 'imageEmpty' } }],
  });
  expect((await getRecord(context, target.id)).photos).toHaveLength(2);
});

it('names a file that the system could not deliver', async () => {
  const { failures } = await importFiles(context, buildNewTarget(context), [
    { name: 'cloud.jpg', bytes: null },
  ]);
  expect(failures).toMatchObject([{ error: { code: 'fileUnavailable' } }]);
});

it('recognizes PNG bytes under a JPEG name', async () => {
  const photo = await importImage(context, await createPng(), 'PANEL.JPG');
  const image = await decodeImage(
    await context.renditions.getWorkingImage(photo),
  );
  expect(getQuadrantColorNames(image)).toEqual([
    'red',
    'green',
    'blue',
    'yellow',
  ]);
});

it('converts HEIC bytes under a JPEG name', async () => {
  const jpeg = await createJpeg();
  context.services.imageConverter.convertHeicToJpeg = async () => jpeg;
  const photo = await importImage(context, HEIC_BYTES, 'panel.jpg');
  expect(await context.mediaStore.readFile(photo.fileId)).toEqual(jpeg);
});

it('refuses HEIC on a device without a decoder', async () => {
  await expect(importImage(context, HEIC_BYTES)).rejects.toMatchObject({
    code: 'heicUnsupported',
  });
});

it.each([
  ['WebP', () => createWebp(SIZE, 80)],
  ['GIF', async () => createGif({ width: 4, height: 4 })],
  ['BMP', async () => createBmp(SIZE)],
])('stores a %s file unchanged', async (_format, createImage) => {
  const bytes = await createImage();
  const photo = await importImage(context, bytes);
  expect(await context.mediaStore.readFile(photo.fileId)).toEqual(bytes);
});

it('puts transparent areas on white', async () => {
  const bytes = await createPng({
    background: COLORS.transparent,
    blocks: [{ x: 0, y: 0, width: 200, height: 150, fill: COLORS.red }],
  });
  const photo = await importImage(context, bytes);
  const image = await decodeImage(
    await context.renditions.getWorkingImage(photo),
  );
  expect(getQuadrantColorNames(image)).toEqual([
    'red',
    'white',
    'white',
    'white',
  ]);
});

it('averages detail that is finer than the working image', async () => {
  const blocks = Array.from({ length: 3500 }, (_, index) => ({
    ...{ x: index * 2, y: 0, width: 1, height: 64 },
    fill: COLORS.black,
  }));
  const photo = await importImage(
    context,
    await createPng({
      width: 7000,
      height: 64,
      background: COLORS.white,
      blocks,
    }),
  );
  const image = await decodeImage(
    await context.renditions.getWorkingImage(photo),
  );
  const colorNames = Array.from({ length: image.width }, (_, x) =>
    getColorName(image.getPixel(x, 8)),
  );
  expect(new Set(colorNames)).toEqual(new Set(['gray']));
});

it('refuses a truncated JPEG', async () => {
  const bytes = await createJpeg({ background: { noiseSeed: 1 } });
  await expect(
    importImage(context, bytes.slice(0, bytes.length / 2)),
  ).rejects.toMatchObject({ code: 'imageCorrupt' });
});

it('refuses a PNG of which no row decodes', async () => {
  const bytes = await createPng({ background: { noiseSeed: 1 } });
  await expect(
    importImage(context, bytes.fill(0xff, 100, 2000)),
  ).rejects.toMatchObject({ code: 'imageCorrupt' });
});

it('refuses an opaque PNG of which only the first rows decode', async () => {
  const bytes = await createOpaquePng({ width: 400, height: 300 });
  const offset = Math.round(bytes.length / 2);
  await expect(
    importImage(context, bytes.fill(0xff, offset, offset + 2000)),
  ).rejects.toMatchObject({ code: 'imageCorrupt' });
});

it('adds what fits within 30 photos and counts the rest', async () => {
  const { id } = await addRecord(context);
  for (let index = 0; index < 28; index++) {
    await addPhoto(context, id, SIZE);
  }
  const result = await importFiles(context, { id }, await createFiles(5));
  expect(result).toEqual({ addedCount: 2, omittedCount: 3, failures: [] });
});

it('keeps the finished photos when it is cancelled', async () => {
  const controller = new AbortController();
  const target = buildNewTarget(context);
  await importFiles(context, target, await createFiles(5), {
    signal: controller.signal,
    onProgress: finishedCount => finishedCount === 1 && controller.abort(),
  });
  expect((await getRecord(context, target.id)).photos).toHaveLength(2);
});

it('releases failed, added and unprocessed copies', async () => {
  const controller = new AbortController();
  const files = [
    { name: 'a.txt', bytes: Buffer.from('text') },
    ...(await createFiles(3)),
  ];
  await importFiles(context, buildNewTarget(context), files, {
    signal: controller.signal,
    onProgress: finishedCount => finishedCount === 1 && controller.abort(),
  });
  expect(listPickedCopies()).toEqual([]);
});

it('decodes each photo once, and holds one decoded image at a time', async () => {
  const files = await createFiles(30);
  const decode = Skia.Image.MakeImageFromEncoded.bind(Skia.Image);
  const openCounts: number[] = [];
  let openCount = 0;
  jest.spyOn(Skia.Image, 'MakeImageFromEncoded').mockImplementation(data => {
    const image = decode(data)!;
    const dispose = image.dispose.bind(image);
    openCounts.push(++openCount);
    image.dispose = () => {
      openCount--;
      dispose();
    };
    return image;
  });
  const target = buildNewTarget(context);
  await importFiles(context, target, files);
  for (const photo of (await getRecord(context, target.id)).photos) {
    await context.renditions.getWorkingImage(photo);
  }
  expect(openCounts).toEqual(files.map(() => 1));
});

it('keeps the text and three photos when the process dies during the fourth', async () => {
  const { fileSystem } = context.services;
  const target = buildNewTarget(context);
  await updateRecord(context, target, { finding: 'L2 lug burnt' });
  await importFiles(context, target, await createFiles(3));
  const fourthFile = await createFiles(1);
  await new Promise<void>(resolve => {
    jest.spyOn(fileSystem, 'appendBytes').mockImplementationOnce(() => {
      resolve();
      return new Promise(() => {});
    });
    importFiles(context, target, fourthFile);
  });

  const restarted = await createTestContext(context.services);
  const { record, photos } = await getRecord(restarted, target.id);
  const mediaPaths = [...fileSystem.files.keys()].filter(path =>
    path.includes('/media/'),
  );
  expect(record.finding).toBe('L2 lug burnt');
  expect(photos).toHaveLength(3);
  expect(mediaPaths).toHaveLength(3);
});
