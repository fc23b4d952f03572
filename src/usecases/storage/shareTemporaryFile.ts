import type { Services } from '../../services';
import type { TemporaryFile } from '../../storage/plaintextFiles';

/** The receiver may read `file` later, so it stays until the next startup. */
export async function shareTemporaryFile(
  { shareSheet }: Services,
  file: TemporaryFile,
  mimeType: string,
): Promise<void> {
  try {
    await shareSheet.shareFile({ path: file.path, mimeType });
  } catch (error) {
    await file.release();
    throw error;
  }
}
