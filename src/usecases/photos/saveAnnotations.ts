import type { Annotation } from '../../domain/annotation';
import { assertWithinLimit } from '../../domain/limits';
import { requireItem, updateItem } from '../../domain/lists';
import type { Photo } from '../../domain/photo';
import { hashAnnotations } from '../../repositories/annotations';
import { tables } from '../../repositories/tables';
import type { AppContext } from '../appContext';
import { applyRecordEdit } from '../records/changeRecord';

/** Replaces the photo's annotations. The original file is not touched. */
export async function saveAnnotations(
  context: AppContext,
  { id, recordId }: Pick<Photo, 'id' | 'recordId'>,
  annotations: Annotation[],
): Promise<Photo> {
  assertWithinLimit('annotationLimit', annotations.length);
  const annotationsHash = await hashAnnotations(context.services, annotations);
  const { photos } = await context.database.write(async transaction => {
    const detail = await applyRecordEdit(
      context,
      transaction,
      { id: recordId },
      stored => ({
        photos: updateItem(stored.photos, id, { annotationsHash }),
      }),
    );
    await transaction.replace(tables.photoAnnotations, {
      id,
      photoId: id,
      annotations,
    });
    return detail;
  });
  const photo = requireItem(photos, id);
  context.renditions.prepare(photo);
  return photo;
}
