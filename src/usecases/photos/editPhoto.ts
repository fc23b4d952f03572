import { AppError } from '../../domain/errors';
import {
  moveItem,
  removeItem,
  requireItem,
  updateItem,
} from '../../domain/lists';
import type { Photo, Rotation } from '../../domain/photo';
import type { RecordDetail } from '../../domain/recordDetail';
import type { AppContext } from '../appContext';
import { changeRecord } from '../records/changeRecord';

export type PhotoReference = Pick<Photo, 'id' | 'recordId'>;

function changePhotos(
  context: AppContext,
  recordId: string,
  edit: (stored: RecordDetail) => Photo[],
): Promise<RecordDetail> {
  return changeRecord(context, { id: recordId }, stored => ({
    photos: edit(stored),
  }));
}

export async function setPhotoCaption(
  context: AppContext,
  { id, recordId }: PhotoReference,
  caption: string,
): Promise<void> {
  await changePhotos(context, recordId, ({ photos }) =>
    updateItem(photos, id, { caption }),
  );
}

/** `offset` is relative to the photo's index. */
export async function movePhoto(
  context: AppContext,
  { id, recordId }: PhotoReference,
  offset: number,
): Promise<void> {
  await changePhotos(context, recordId, ({ photos }) =>
    moveItem(photos, id, offset),
  );
}

/** Turns the photo 90° clockwise. Its file and annotations stay unchanged. */
export async function rotatePhoto(
  context: AppContext,
  { id, recordId }: PhotoReference,
): Promise<void> {
  const detail = await changePhotos(context, recordId, ({ photos }) => {
    const rotation = (requireItem(photos, id).rotation + 90) % 360;
    return updateItem(photos, id, { rotation: rotation as Rotation });
  });
  context.renditions.prepare(requireItem(detail.photos, id));
}

/** `pairedPhotoId` is a photo of the previous record, or null to unpair. */
export async function pairPhoto(
  context: AppContext,
  { id, recordId }: PhotoReference,
  pairedPhotoId: string | null,
): Promise<void> {
  await changePhotos(context, recordId, ({ photos, previous }) => {
    if (
      pairedPhotoId !== null &&
      !previous?.photos.some(photo => photo.id === pairedPhotoId)
    ) {
      throw new AppError(
        'notFound',
        `The previous record has no photo with pairedPhotoId=${pairedPhotoId}`,
      );
    }
    return updateItem(photos, id, { pairedPhotoId });
  });
}

export async function deletePhoto(
  context: AppContext,
  { id, recordId }: PhotoReference,
): Promise<void> {
  await changePhotos(context, recordId, ({ photos }) => removeItem(photos, id));
}
