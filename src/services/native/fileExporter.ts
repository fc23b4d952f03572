import { AppError } from '../../domain/errors';
import type { ExportResult, FileExporter, OutgoingFile } from '../sharing';
import { isPickerCancellation } from './documentPicker';
import { nativeFileSystem, runWrite } from './fileSystem';
import { toFileUri } from './fileUri';
import { getErrorCode, isDiskFullError } from './nativeErrors';

function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

async function saveFile({
  path,
  mimeType,
}: OutgoingFile): Promise<ExportResult> {
  const { saveDocuments } = await import('@react-native-documents/picker');
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [toFileUri(path)],
      // iOS ignores fileName and shows the source's name.
      fileName: getFileName(path),
      mimeType,
      // By default iOS moves the source.
      copy: true,
    });
    // Android reports a failed copy in the result.
    if (error) {
      throw new Error(error);
    }
    return 'saved';
  } catch (error) {
    if (isPickerCancellation(error)) {
      return 'cancelled';
    }
    throw new AppError(
      isDiskFullError(error) ? 'storageFull' : 'exportFailed',
      `saveDocuments failed with code=${getErrorCode(error)}`,
    );
  }
}

/**
 * The system reads the source only after the user has chosen a location, and
 * by then the preview may have replaced its file. A private copy fixes the
 * bytes at the moment of the tap.
 */
async function savePdfCopy(file: OutgoingFile): Promise<ExportResult> {
  const { default: BlobUtil } = await import('react-native-blob-util');
  const directory = `${nativeFileSystem.cacheDirectory}/export-${Date.now()}`;
  const path = `${directory}/${getFileName(file.path)}`;
  await nativeFileSystem.createDirectory(directory);
  try {
    await runWrite(0, () => BlobUtil.fs.cp(file.path, path));
    return await saveFile({ ...file, path });
  } finally {
    await nativeFileSystem.remove(directory);
  }
}

export const nativeFileExporter: FileExporter = {
  // A backup can take most of the free space, so it is not copied first.
  exportFile: file =>
    file.mimeType === 'application/pdf' ? savePdfCopy(file) : saveFile(file),
};
