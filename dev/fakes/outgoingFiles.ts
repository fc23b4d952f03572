import type { FileSystem } from '../../src/services/fileSystem';
import type { OutgoingFile } from '../../src/services/sharing';
import { getFileName, readWholeFile } from './fileSystemLimits';

export interface DeliveredFile extends OutgoingFile {
  name: string;
  bytes: Uint8Array;
}

/** Reads `file` as another app would: only from the cache directory. */
export async function readOutgoingFile(
  fileSystem: FileSystem,
  file: OutgoingFile,
): Promise<DeliveredFile> {
  if (!file.path.startsWith(`${fileSystem.cacheDirectory}/`)) {
    throw new Error(`File is outside cacheDirectory: path=${file.path}`);
  }
  const bytes = await readWholeFile(fileSystem, file.path);
  return { ...file, name: getFileName(file.path), bytes };
}
