import { getFileName, getParentPath } from '../dev/fakes/fileSystemLimits';
import type { Clock } from '../src/services/device';
import type { FileSystem } from '../src/services/fileSystem';
import { toUint8Array } from './nodeCrypto';

export interface MemoryFileSystem extends FileSystem {
  /** Every file's bytes by path. Tests may read, corrupt and delete them. */
  readonly files: Map<string, Uint8Array>;
}

export function createMemoryFileSystem(clock: Clock): MemoryFileSystem {
  const files = new Map<string, Uint8Array>();
  const modifiedTimes = new Map<string, number>();
  const directories = new Set(['/cache', '/tmp']);

  function getBytes(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) {
      throw new Error(`File is absent: path=${path}`);
    }
    return bytes;
  }

  function setBytes(path: string, bytes: Uint8Array): void {
    if (!directories.has(getParentPath(path))) {
      throw new Error(`Parent directory is absent: path=${path}`);
    }
    if (directories.has(path)) {
      throw new Error(`Path is a directory: path=${path}`);
    }
    files.set(path, bytes);
    modifiedTimes.set(path, clock.now().getTime());
  }

  return {
    files,
    dataDirectory: '/data',
    cacheDirectory: '/cache',
    temporaryDirectory: '/tmp',
    async createDirectory(path) {
      for (let current = path; current; current = getParentPath(current)) {
        directories.add(current);
      }
    },
    listDirectory: async path =>
      [...directories, ...files.keys()]
        .filter(entryPath => getParentPath(entryPath) === path)
        .map(entryPath => ({
          name: getFileName(entryPath),
          isDirectory: directories.has(entryPath),
          byteCount: files.get(entryPath)?.length ?? 0,
          modifiedTime: modifiedTimes.get(entryPath) ?? 0,
        })),
    getFileSize: async path => files.get(path)?.length ?? null,
    readBytes: async (path, offset, length) =>
      new Uint8Array(getBytes(path).subarray(offset, offset + length)),
    writeBytes: async (path, bytes) => setBytes(path, new Uint8Array(bytes)),
    async appendBytes(path, bytes) {
      const existingBytes = files.get(path) ?? new Uint8Array();
      setBytes(path, toUint8Array(Buffer.concat([existingBytes, bytes])));
    },
    async moveFile(sourcePath, destinationPath) {
      setBytes(destinationPath, getBytes(sourcePath));
      files.delete(sourcePath);
    },
    async remove(path) {
      for (const entryPath of [...directories, ...files.keys()]) {
        if (entryPath === path || entryPath.startsWith(`${path}/`)) {
          directories.delete(entryPath);
          files.delete(entryPath);
        }
      }
    },
  };
}
