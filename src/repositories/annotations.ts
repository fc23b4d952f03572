import type { RowReader } from '../database/RowReader';
import { serializeAnnotations, type Annotation } from '../domain/annotation';
import { AppError, hasErrorCode } from '../domain/errors';
import type { PhotoImage } from '../domain/photo';
import { isReadable } from '../domain/storedRow';
import { hashText, type CryptoServices } from '../encryption/primitives';
import { tables } from './tables';

export function hashAnnotations(
  services: CryptoServices,
  annotations: Annotation[],
): Promise<string> {
  return hashText(services, serializeAnnotations(annotations));
}

/**
 * Resolves only to the annotations that `photo.annotationsHash` names. A
 * missing row is never treated as "no annotations", which would drop masks.
 */
export async function readAnnotations(
  services: CryptoServices,
  reader: RowReader,
  photo: PhotoImage,
): Promise<Annotation[]> {
  const row = await reader.find(tables.photoAnnotations, photo.id);
  if (row === null || !isReadable(row)) {
    throw new AppError(
      'annotationsUnreadable',
      `Annotations of photoId=${photo.id} are missing or unreadable`,
    );
  }
  if (
    (await hashAnnotations(services, row.annotations)) !== photo.annotationsHash
  ) {
    throw new AppError(
      'contentChanged',
      `Annotations of photoId=${photo.id} do not match annotationsHash`,
    );
  }
  return row.annotations;
}

/** Null when damaged. `photo` must come from the same read or transaction. */
export async function findAnnotations(
  services: CryptoServices,
  reader: RowReader,
  photo: PhotoImage,
): Promise<Annotation[] | null> {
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
}
