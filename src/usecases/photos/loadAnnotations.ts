import type { Annotation } from '../../domain/annotation';
import { requireReadable } from '../../domain/storedRow';
import { findAnnotations } from '../../repositories/annotations';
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
    return findAnnotations(services, reader, photo);
  });
}
