import { getRemainingPhotoCount } from '../../domain/photoList';
import type { RecordTarget } from '../../domain/record';
import type { PickedFile } from '../../services/pickers';
import type { AppContext } from '../appContext';
import { loadRecordDetail } from '../records/loadRecordDetail';
import { readPickedImage } from './readPickedImage';
import { storePhoto } from './storePhoto';

export interface ImportOptions {
  /** Stops before the next file. Photos that were added stay. */
  signal?: AbortSignal;
  /** Called before each file with the number of files finished. */
  onProgress?(finishedCount: number): void;
}

export interface ImportResult {
  addedCount: number;
  /** Files that did not fit within the photo limit. */
  omittedCount: number;
  failures: { fileName: string; error: unknown }[];
}

async function importPhoto(
  context: AppContext,
  target: RecordTarget,
  file: PickedFile,
): Promise<void> {
  const { bytes } = await readPickedImage(context.services, file);
  const photo = await context.renditions.importOriginal(bytes, size =>
    storePhoto(context, target, bytes, {
      ...size,
      source: 'import',
      pairedPhotoId: null,
    }),
  );
  context.renditions.prepare(photo);
}

/** Commits each photo on its own, and releases every file in `files`. */
export async function importPhotos(
  context: AppContext,
  target: RecordTarget,
  files: PickedFile[],
  { signal, onProgress }: ImportOptions = {},
): Promise<ImportResult> {
  const result: ImportResult = { addedCount: 0, omittedCount: 0, failures: [] };
  // Background renditions would delay the import.
  await context.renditions.pause();
  try {
    const detail = await loadRecordDetail(context, target.id);
    const maxCount = getRemainingPhotoCount(detail?.photos ?? []);
    for (const [index, file] of files.entries()) {
      if (signal?.aborted) {
        break;
      }
      if (result.addedCount === maxCount) {
        result.omittedCount = files.length - index;
        break;
      }
      onProgress?.(index);
      try {
        await importPhoto(context, target, file);
        result.addedCount += 1;
      } catch (error) {
        result.failures.push({ fileName: file.name, error });
      }
    }
    return result;
  } finally {
    // Startup deletes a copy that could not be released.
    await Promise.allSettled(files.map(file => file.release()));
    context.renditions.resume();
  }
}
