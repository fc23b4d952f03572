import { Mutex } from 'async-mutex';
import type { DirectoryEntry, FileSystem } from '../../src/services/fileSystem';
import { getFileName, getParentPath } from '../fakes/fileSystemLimits';

/** Chromium, Firefox and Safari have `move`; TypeScript's DOM types lack it. */
interface MovableFileHandle extends FileSystemFileHandle {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
}

async function openDirectory(
  path: string,
  create = false,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, { create });
  }
  return directory;
}

async function openFile(
  path: string,
  create = false,
): Promise<FileSystemFileHandle> {
  const directory = await openDirectory(getParentPath(path));
  return directory.getFileHandle(getFileName(path), { create });
}

async function readFile(path: string): Promise<File> {
  return (await openFile(path)).getFile();
}

async function writeFile(
  path: string,
  bytes: Uint8Array,
  keepExistingData: boolean,
): Promise<void> {
  const handle = await openFile(path, true);
  const position = keepExistingData ? (await handle.getFile()).size : 0;
  const stream = await handle.createWritable({ keepExistingData });
  await stream.write({ type: 'write', position, data: bytes.slice() });
  await stream.close();
}

async function listEntries(path: string): Promise<DirectoryEntry[]> {
  const entries = [];
  for await (const [name, handle] of (await openDirectory(path)).entries()) {
    const file =
      handle instanceof FileSystemFileHandle ? await handle.getFile() : null;
    entries.push({
      name,
      isDirectory: file === null,
      byteCount: file?.size ?? 0,
      modifiedTime: file?.lastModified ?? 0,
    });
  }
  return entries;
}

async function removeEntry(path: string): Promise<void> {
  const directory = await openDirectory(getParentPath(path));
  await directory.removeEntry(getFileName(path), { recursive: true });
}

async function replaceNotFound<Result>(
  operation: Promise<Result>,
  fallback: Result,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') {
      return fallback;
    }
    throw error;
  }
}

export function createOpfsFileSystem(): FileSystem {
  // OPFS locks a file while it is written, and lists the write's swap file.
  const mutex = new Mutex();

  return {
    dataDirectory: '/data',
    cacheDirectory: '/cache',
    temporaryDirectory: '/tmp',
    async createDirectory(path) {
      await openDirectory(path, true);
    },
    listDirectory: path =>
      mutex.runExclusive(() => replaceNotFound(listEntries(path), [])),
    getFileSize: path =>
      mutex.runExclusive(
        async () => (await replaceNotFound(readFile(path), null))?.size ?? null,
      ),
    readBytes: (path, offset, length) =>
      mutex.runExclusive(async () => {
        const range = (await readFile(path)).slice(offset, offset + length);
        return new Uint8Array(await range.arrayBuffer());
      }),
    writeBytes: (path, bytes) =>
      mutex.runExclusive(() => writeFile(path, bytes, false)),
    appendBytes: (path, bytes) =>
      mutex.runExclusive(() => writeFile(path, bytes, true)),
    moveFile: (sourcePath, destinationPath) =>
      mutex.runExclusive(async () => {
        const handle = (await openFile(sourcePath)) as MovableFileHandle;
        await handle.move(
          await openDirectory(getParentPath(destinationPath)),
          getFileName(destinationPath),
        );
      }),
    remove: path =>
      mutex.runExclusive(() => replaceNotFound(removeEntry(path), undefined)),
  };
}
