import type { Photo } from '../../domain/photo';
import type { RecordTarget } from '../../domain/record';
import { createId } from '../../encryption/primitives';
import { hashAnnotations } from '../../repositories/annotations';
import { tables } from '../../repositories/tables';
import { getTimestamp, type AppContext } from '../appContext';
import { applyRecordEdit } from '../records/changeRecord';

export type NewPhoto = Pick<
  Photo,
  'width' | 'height' | 'source' | 'pairedPhotoId'
>;

/** Encrypts `bytes` unchanged and appends the photo. It decodes nothing. */
export function storePhoto(
  context: AppContext,
  target: RecordTarget,
  bytes: Uint8Array,
  fields: NewPhoto,
): Promise<Photo> {
  return context.mediaStore.addFile(bytes, async (transaction, fileId) => {
    const id = createId(context.services);
    const annotationsHash = await hashAnnotations(context.services, []);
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
      annotations: [],
    });
    return photos[photos.length - 1];
  });
}
