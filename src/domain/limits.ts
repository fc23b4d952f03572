import { AppError } from './errors';

/** Lengths are in Unicode code points. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_FINDING_LENGTH = 20_000;
export const MAX_TEXT_LENGTH = 2_000;

export const MAX_IMAGE_BYTE_COUNT = 60_000_000;
export const MAX_IMAGE_PIXEL_COUNT = 52_000_000;
export const MAX_AUDIO_DURATION_MS = 600_000;
export const LOW_STORAGE_BYTE_COUNT = 100_000_000;

/** The maximum item counts, keyed by the error that reports each one. */
export const COUNT_LIMITS = {
  photoLimit: 30,
  annotationLimit: 200,
  measurementLimit: 200,
  actionLimit: 200,
  audioNoteLimit: 50,
  signatureLimit: 10,
  visitRecordLimit: 50,
  visitPhotoLimit: 60,
} as const;

export type CountLimit = keyof typeof COUNT_LIMITS;

export function createLimitError(limit: CountLimit): AppError {
  const max = COUNT_LIMITS[limit];
  return new AppError(limit, `Item count exceeds ${limit}=${max}`, { max });
}

export function assertWithinLimit(limit: CountLimit, itemCount: number): void {
  if (itemCount > COUNT_LIMITS[limit]) {
    throw createLimitError(limit);
  }
}

export function fitsLength(text: string, maxLength: number): boolean {
  // A code point is one or two UTF-16 units, so most texts need no counting.
  return (
    text.length <= maxLength ||
    (text.length <= 2 * maxLength && Array.from(text).length <= maxLength)
  );
}
