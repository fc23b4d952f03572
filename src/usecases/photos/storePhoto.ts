import type { RowReader } from '../../database/RowReader';
import type { Annotation } from '../../domain/annotation';
import type { Photo } from '../../domain/photo';
import type { RecordTarget } from '../../domain/record';
import { mapCornersToRetake } from '../../domain/retakeGeometry';
import { isReadable } from '../../domain/storedRow';
import { createId } from '../../encryption/primitives';
import {
  findAnnotations,
  hashAnnotations,
} from '../../repositories/annotations';
import { tables } from '../../repositories/tables';
import { getTimestamp, type AppContext } from '../appContext';
import { applyRecordEdit } from '../records/changeRecord';

export type NewPhoto = Pick<
  Photo,
  'width' | 'height' | 'source' | 'pairedPhotoId'
>;

/** A retake starts with the earlier photo's masks, if those are readable. */
async function copyPairedMasks(
  { services }: AppContext,
  reader: RowReader,
  photo: NewPhoto,
): Promise<Annotation[]> {
  if (photo.pairedPhotoId === null) {
    return [];
  }
  const earlierPhoto = await reader.find(tables.photos, photo.pairedPhotoId);
  if (earlierPhoto === null || !isReadable(earlierPhoto)) {
    return [];
  }
  const annotations = await findAnnotations(services, reader, earlierPhoto);
  return (annotations ?? [])
    .filter(({ kind }) => kind === 'mask')
    .map(mask => ({
      ...mask,
      id: createId(services),
      points: mapCornersToRetake(mask.points, earlierPhoto, photo),
    }));
}

/** Encrypts `bytes` unchanged and appends the photo. It decodes nothing. */
export function storePhoto(
  context: AppContext,
  target: RecordTarget,
  bytes: Uint8Array,
  fields: NewPhoto,
): Promise<Photo> {
  return context.mediaStore.addFile(bytes, async (transaction, fileId) => {
    const id = createId(context.services);
    const annotations = await copyPairedMasks(context, transaction, fields);
    const annotationsHash = await hashAnnotations(
      context.services,
      annotations,
    );
    const { photos } = await applyRecordEdit(
      context,
      transaction,
      target,
      stored => ({
        photos: [
          ...stored.photos,
          {
            ...fields,
            id,
            recordId: target.id,
            fileId,
            rotation: 0,
            annotationsHash,
            position: stored.photos.length,
            caption: '',
            createdAt: getTimestamp(context),
          },
        ],
      }),
    );
    await transaction.insert(tables.photoAnnotations, {
      id,
      photoId: id,
      annotations,
    });
    return photos[photos.length - 1];
  });
}
