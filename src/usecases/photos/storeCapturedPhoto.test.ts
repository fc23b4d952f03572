import {
  addPhoto,
  addRecord,
  buildAnnotation,
  corruptRow,
} from '../../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../../test/createTestContext';
import { createJpeg } from '../../../test/images';
import type { Photo } from '../../domain/photo';
import { changeRecord } from '../records/changeRecord';
import { loadAnnotations } from './loadAnnotations';
import { saveAnnotations } from './saveAnnotations';
import { storeCapturedPhoto } from './storeCapturedPhoto';

let context: TestContext;
let earlierPhoto: Photo;

beforeEach(async () => {
  context = await createTestContext();
  earlierPhoto = await addPhoto(context, (await addRecord(context)).id, {
    width: 400,
    height: 300,
  });
  await saveAnnotations(context, earlierPhoto, [
    buildAnnotation(context, { points: [0, 0, 0.5, 0.25] }),
    buildAnnotation(context, { kind: 'arrow' }),
  ]);
});

async function captureRetakeAnnotations(width: number, height: number) {
  const { id } = await addRecord(context, {
    previousRecordId: earlierPhoto.recordId,
  });
  const bytes = await createJpeg({ width, height });
  const photo = await storeCapturedPhoto(
    context,
    { id },
    bytes,
    earlierPhoto.id,
  );
  return loadAnnotations(context, photo.id);
}

it.each([
  [0, 400, 300, [0, 0, 0.5, 0.25]],
  [90, 300, 400, [1, 0, 0.75, 0.5]],
  [180, 400, 300, [1, 1, 0.5, 0.75]],
  [270, 300, 400, [0, 1, 0.25, 0.5]],
  [0, 300, 400, [1, 0, 0.75, 0.5]],
  [0, 800, 300, [0.25, 0, 0.5, 0.25]],
] as const)(
  'copies only the masks from rotation %i to a retake of %i x %i',
  async (rotation, width, height, points) => {
    await changeRecord(
      context,
      { id: earlierPhoto.recordId },
      ({ photos }) => ({
        photos: [{ ...photos[0], rotation }],
      }),
    );

    expect(await captureRetakeAnnotations(width, height)).toMatchObject([
      { kind: 'mask', points },
    ]);
  },
);

it('stores a retake when the earlier annotations are unreadable', async () => {
  await corruptRow(context, 'photoAnnotations', earlierPhoto.id);

  expect(await captureRetakeAnnotations(400, 300)).toEqual([]);
});
