import type { FileSystem } from '../../src/services/fileSystem';
import type { PickedFile } from '../../src/services/pickers';

export interface SourceFile {
  name: string;
  /** Null simulates a file that the system could not deliver. */
  bytes: Uint8Array | null;
}

/** Resolves to the new file's path. */
export async function writeTemporaryFile(
  fileSystem: FileSystem,
  bytes: Uint8Array,
  extension: string,
): Promise<string> {
  const fileName = `${Math.random().toString(36).slice(2)}.${extension}`;
  const path = `${fileSystem.temporaryDirectory}/${fileName}`;
  await fileSystem.createDirectory(fileSystem.temporaryDirectory);
  await fileSystem.writeBytes(path, bytes);
  return path;
}

/** Makes the plaintext local copy that a system picker delivers. */
export async function copyPickedFile(
  fileSystem: FileSystem,
  { name, bytes }: SourceFile,
): Promise<PickedFile> {
  const path = bytes && (await writeTemporaryFile(fileSystem, bytes, 'picked'));
  return {
    name,
    path,
    async release() {
      if (path) {
        await fileSystem.remove(path);
      }
    },
  };
}
