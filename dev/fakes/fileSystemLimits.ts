import type { FileSystem } from '../../src/services/fileSystem';
import type { DeviceControlStore } from './deviceControls';
import { assertStorageAvailable } from './deviceFakes';

/** Makes `backend` reject the calls that a phone's file system rejects. */
export function enforceFileSystemLimits<Backend extends FileSystem>(
  backend: Backend,
  controls: DeviceControlStore,
): Backend {
  return {
    ...backend,
    async readBytes(path, offset, length) {
      const fileSize = await backend.getFileSize(path);
      if (fileSize === null) {
        throw new Error(`File is absent: path=${path}`);
      }
      if (offset < 0 || length <= 0 || offset + length > fileSize) {
        throw new RangeError(
          `Invalid range: offset=${offset}, length=${length}, fileSize=${fileSize}`,
        );
      }
      return backend.readBytes(path, offset, length);
    },
    async writeBytes(path, bytes) {
      assertStorageAvailable(controls);
      await backend.writeBytes(path, bytes);
    },
    async appendBytes(path, bytes) {
      assertStorageAvailable(controls);
      await backend.appendBytes(path, bytes);
    },
    async moveFile(sourcePath, destinationPath) {
      if ((await backend.getFileSize(destinationPath)) !== null) {
        throw new Error(`File exists: destinationPath=${destinationPath}`);
      }
      await backend.moveFile(sourcePath, destinationPath);
    },
  } satisfies FileSystem;
}

/** Reads a whole file, which may be empty. */
export async function readWholeFile(
  fileSystem: FileSystem,
  path: string,
): Promise<Uint8Array> {
  const fileSize = await fileSystem.getFileSize(path);
  if (fileSize === null) {
    throw new Error(`File is absent: path=${path}`);
  }
  return fileSize === 0
    ? new Uint8Array()
    : fileSystem.readBytes(path, 0, fileSize);
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
