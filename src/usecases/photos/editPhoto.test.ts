import {
  addPhoto,
  addRecord,
  buildAnnotation,
  getRecord,
  markApproved,
} from '../../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../../test/createTestContext';
import { createJpeg } from '../../../test/images';
import type { Photo } from '../../domain/photo';
import {
  findNextUnpairedPhoto,
  getUnpairedPhotos,
} from '../../domain/photoList';
import { REPORT_FORMATS } from '../../imaging/renditionFormats';
import {
  setPhotoCaption,
  deletePhoto,
  movePhoto,
  pairPhoto,
  rotatePhoto,
} from './editPhoto';
import { saveAnnotations } from './saveAnnotations';
import { storeCapturedPhoto } from './storeCapturedPhoto';

let context: TestContext;
let recordId: string;
let first: Photo;
let second: Photo;

beforeEach(async () => {
  context = await createTestContext();
  recordId = (await addRecord(context)).id;
  first = await addPhoto(context, recordId);
  second = await addPhoto(context, recordId);
});

it.each([
  ['rotating', () => rotatePhoto(context, first)],
  ['reordering', () => movePhoto(context, first, 1)],
  ['captioning', () => setPhotoCaption(context, first, 'L2 lug')],
  ['deleting', () => deletePhoto(context, first)],
])('makes the approval stale by %s a photo', async (_name, edit) => {
  await markApproved(context, { kind: 'record', id: recordId });
  await edit();
  expect((await getRecord(context, recordId)).record.approvalStale).toBe(true);
});

it('returns to upright after four rotations', async () => {
  const rotations = [];
  for (let index = 0; index < 4; index++) {
    await rotatePhoto(context, first);
    rotations.push((await getRecord(context, recordId)).photos[0].rotation);
  }
  expect(rotations).toEqual([90, 180, 270, 0]);
});

it('makes the photo that is moved first the cover', async () => {
  await movePhoto(context, second, -1);
  const { record } = await getRecord(context, recordId);
  expect(record.coverPhoto?.id).toBe(second.id);
});

it("keeps the original's hash through five annotate, save and reopen cycles", async () => {
  const { services } = context;
  const hashOriginal = async () =>
    services.crypto.computeSha256(
      await context.mediaStore.readFile(first.fileId),
    );
  const expectedHash = await hashOriginal();
  for (let cycle = 1; cycle <= 5; cycle++) {
    const photo = await saveAnnotations(context, first, [
      buildAnnotation(context, { points: [0, 0, cycle / 10, 0.5] }),
    ]);
    await context.renditions.getFlattenedImage(photo, REPORT_FORMATS.standard);
    context = await createTestContext(services);
  }
  expect(await hashOriginal()).toEqual(expectedHash);
});

it('stores the upright size of a captured photo', async () => {
  const bytes = await createJpeg({ width: 300, height: 400, orientation: 6 });
  expect(
    await storeCapturedPhoto(context, { id: recordId }, bytes),
  ).toMatchObject({ width: 300, height: 400, source: 'camera' });
});

it('refuses the 31st captured photo', async () => {
  const bytes = await createJpeg({ width: 8, height: 8 });
  for (let photoCount = 2; photoCount < 30; photoCount++) {
    await storeCapturedPhoto(context, { id: recordId }, bytes);
  }
  await expect(
    storeCapturedPhoto(context, { id: recordId }, bytes),
  ).rejects.toMatchObject({ code: 'photoLimit', details: { max: 30 } });
});

describe('in a follow-up', () => {
  let photo: Photo;

  beforeEach(async () => {
    const { id } = await addRecord(context, { previousRecordId: recordId });
    photo = await addPhoto(context, id);
  });

  async function getUnpairedIds() {
    const detail = await getRecord(context, photo.recordId);
    return getUnpairedPhotos(detail).map(({ id }) => id);
  }

  it('stops offering an earlier photo once it is paired', async () => {
    await pairPhoto(context, photo, first.id);
    expect(await getUnpairedIds()).toEqual([second.id]);
  });

  it('offers an earlier photo again once it is unpaired', async () => {
    await pairPhoto(context, photo, first.id);
    await pairPhoto(context, photo, null);
    expect(await getUnpairedIds()).toEqual([first.id, second.id]);
  });

  it('advances from the last earlier photo to the first unpaired one', async () => {
    const detail = await getRecord(context, photo.recordId);
    expect(findNextUnpairedPhoto(detail, second)?.id).toBe(first.id);
  });

  it('refuses to pair with a photo of another record', async () => {
    await expect(pairPhoto(context, photo, photo.id)).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});
