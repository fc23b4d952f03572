import {
  addPhoto,
  addRecord,
  addVisitReport,
  buildAnnotation,
  corruptRow,
  grantPro,
} from '../../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../../test/createTestContext';
import {
  createJpeg,
  decodeImage,
  getQuadrantColorNames,
} from '../../../test/images';
import { addBusinessProfile, printReport } from '../../../test/reportBuilders';
import type { Photo } from '../../domain/photo';
import { CHUNK_LENGTH } from '../../encryption/chunkFormat';
import { createId } from '../../encryption/primitives';
import { getMediaPath } from '../../storage/MediaStore';
import { saveAnnotations } from '../photos/saveAnnotations';
import { changeRecord } from '../records/changeRecord';
import { loadPhotoImages, MAX_JPEG_BYTE_COUNT } from './loadReportImages';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function getOriginalPath({ fileId }: Photo) {
  return context.mediaStore.locateFile(getMediaPath(fileId)).path;
}

async function flipMiddleByte(path: string) {
  const { fileSystem } = context.services;
  const byteCount = (await fileSystem.getFileSize(path))!;
  const bytes = (await fileSystem.readBytes(path, 0, byteCount)).slice();
  bytes[Math.floor(byteCount / 2)] += 1;
  await fileSystem.writeBytes(path, bytes);
}

test('prints the notes of numbered points in order', async () => {
  const record = await addRecord(context);
  const buildPoint = (number: number, text: string) =>
    buildAnnotation(context, {
      kind: 'number',
      points: [0.5, 0.5],
      number,
      text,
    });
  await saveAnnotations(context, await addPhoto(context, record.id), [
    buildPoint(4, 'Loose <clamp>'),
    buildPoint(3, ''),
    buildPoint(1, 'Burnt lug'),
  ]);
  expect((await printReport(context, record)).text).toContain(
    'Photo 1 1 Burnt lug 4 Loose &lt;clamp&gt;',
  );
});

test('a follow-up prints the masked earlier photo before the new one', async () => {
  const original = await addRecord(context);
  const earlierPhoto = await addPhoto(context, original.id);
  await saveAnnotations(context, earlierPhoto, [buildAnnotation(context)]);
  const followUp = await addRecord(context, { previousRecordId: original.id });
  const photo = await addPhoto(context, followUp.id);
  await changeRecord(context, { id: followUp.id }, () => ({
    photos: [{ ...photo, pairedPhotoId: earlierPhoto.id }],
  }));
  const { text, jpegs } = await printReport(context, followUp);
  const images = await Promise.all(jpegs.map(decodeImage));
  expect(images.map(image => getQuadrantColorNames(image)[0])).toEqual([
    'black',
    'red',
  ]);
  expect(text).toMatch(/Before · 11 Jan 2027.*After · 11 Jan 2027/);
});

test.each<[string, (photo: Photo) => Promise<void>]>([
  ['row is unreadable', ({ id }) => corruptRow(context, 'photos', id)],
  [
    'annotations are unreadable',
    ({ id }) => corruptRow(context, 'photoAnnotations', id),
  ],
  [
    'file is missing',
    photo => context.services.fileSystem.remove(getOriginalPath(photo)),
  ],
  [
    'file has one changed byte',
    photo => flipMiddleByte(getOriginalPath(photo)),
  ],
])('a cached photo whose %s prints as a gap', async (_, damagePhoto) => {
  const record = await addRecord(context);
  const photo = await addPhoto(context, record.id, {
    trailingBytes: new Uint8Array(3 * CHUNK_LENGTH),
  });
  await addPhoto(context, record.id);
  await printReport(context, record);
  await damagePhoto(photo);

  const { text, jpegs, draft } = await printReport(context, record);
  expect(jpegs).toHaveLength(1);
  expect(text).toContain(
    'This photo is damaged and cannot be printed. Photo 1 Photo 2',
  );
  expect(draft.unreadableCount).toBe(1);
});

test('prints the stored logo', async () => {
  await grantPro(context);
  const bytes = await createJpeg();
  const fileId = await context.mediaStore.addFile(bytes, async (_, id) => id);
  await addBusinessProfile(context, {
    logo: { fileId, width: 400, height: 300 },
  });
  const { html } = await printReport(context, await addRecord(context));
  expect(html).toContain(context.services.codec.toText(bytes, 'base64'));
});

test('warns about a missing logo file', async () => {
  await grantPro(context);
  const logo = { fileId: createId(context.services), width: 4, height: 3 };
  await addBusinessProfile(context, { logo });
  const visit = await addVisitReport(context, [(await addRecord(context)).id]);
  expect((await printReport(context, visit)).draft.unreadableCount).toBe(1);
});

describe('the JPEG budget', () => {
  /** The total size of `photoCount` renditions whose size follows their pixel count. */
  async function getEmbeddedByteCount(
    photoCount: number,
    photoQuality: 'standard' | 'high',
    bytesPerPixel: number,
  ) {
    const photo = await addPhoto(context, (await addRecord(context)).id);
    jest
      .spyOn(context.renditions, 'getFlattenedImage')
      .mockImplementation(
        async (_, { longEdge }) =>
          new Uint8Array(Math.round(0.75 * longEdge ** 2 * bytesPerPixel)),
      );
    const images = await loadPhotoImages(context, {
      photos: Array(photoCount).fill(photo),
      photoQuality,
      reservedByteCount: 0,
      onProgress: () => undefined,
    });
    const { jpegBase64 } = images.get(photo.id)!;
    return (
      photoCount * context.services.codec.toBytes(jpegBase64, 'base64').length
    );
  }

  test('leaves photos that fit at full size', async () => {
    expect(await getEmbeddedByteCount(30, 'standard', 0.1)).toBe(30 * 147_000);
  });

  test('scales 60 High photos down to just under the limit', async () => {
    const byteCount = await getEmbeddedByteCount(60, 'high', 0.3);
    expect(byteCount).toBeLessThanOrEqual(MAX_JPEG_BYTE_COUNT);
    expect(byteCount).toBeGreaterThan(0.75 * MAX_JPEG_BYTE_COUNT);
  });

  test('keeps 40 detailed Standard photos below 10 MB', async () => {
    expect(await getEmbeddedByteCount(40, 'standard', 0.18)).toBeLessThan(
      9_500_000,
    );
  });
});
