import type { Annotation } from '../../domain/annotation';
import { hasErrorCode } from '../../domain/errors';
import { requireReadable } from '../../domain/storedRow';
import { readAnnotations } from '../../repositories/annotations';
import { tables } from '../../repositories/tables';
import type { AppContext } from '../appContext';

/** Resolves to null when the stored annotations are lost and must be redrawn. */
export function loadAnnotations(
  { database, services }: AppContext,
  photoId: string,
): Promise<Annotation[] | null> {
  return database.read(async reader => {
    const photo = requireReadable(
      await reader.find(tables.photos, photoId),
      `photoId=${photoId}`,
    );
    try {
      return await readAnnotations(services, reader, photo);
    } catch (error) {
      // Both rows come from one read, so a hash mismatch also means damage.
      if (
        hasErrorCode(error, 'annotationsUnreadable') ||
        hasErrorCode(error, 'contentChanged')
      ) {
        return null;
      }
      throw error;
    }
  });
}
