import type { DocumentPickerResponse } from '@react-native-documents/picker';
import { AppError } from '../../domain/errors';
import type { DocumentPicker, PickedFile } from '../pickers';
import { nativeFileSystem } from './fileSystem';
import { toPath } from './fileUri';
import { getErrorCode, isDiskFullError } from './nativeErrors';

/** A provider's own file name may contain path separators. */
const COPY_NAME = 'import.bin';

export function isPickerCancellation(error: unknown): boolean {
  return getErrorCode(error) === 'OPERATION_CANCELED';
}

async function pickDocuments(
  type: 'images' | 'allFiles',
  allowMultiSelection: boolean,
): Promise<DocumentPickerResponse[]> {
  const { pick, types } = await import('@react-native-documents/picker');
  try {
    return await pick({ type: types[type], allowMultiSelection });
  } catch (error) {
    if (isPickerCancellation(error)) {
      return [];
    }
    throw error;
  }
}

/** Each call to `keepLocalCopy` creates a directory of its own. */
async function copyToCache(
  document: DocumentPickerResponse,
): Promise<PickedFile> {
  const { keepLocalCopy } = await import('@react-native-documents/picker');
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  const name = document.name ?? '';
  if (copy.status === 'error') {
    if (isDiskFullError(copy.copyError)) {
      throw new AppError('storageFull', `No space for size=${document.size}`);
    }
    return { name, path: null, release: async () => {} };
  }
  const path = toPath(copy.localUri);
  const directory = path.slice(0, path.lastIndexOf('/'));
  return { name, path, release: () => nativeFileSystem.remove(directory) };
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickImages() {
    const files: PickedFile[] = [];
    try {
      for (const document of await pickDocuments('images', true)) {
        files.push(await copyToCache(document));
      }
      return files;
    } catch (error) {
      await Promise.all(files.map(file => file.release()));
      throw error;
    }
  },

  async pickFile() {
    // The backup's extension has no MIME type to filter by.
    const [document] = await pickDocuments('allFiles', false);
    return document ? copyToCache(document) : null;
  },
};
