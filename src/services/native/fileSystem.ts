import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  TemporaryDirectoryPath,
  appendFile,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readDir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { AppError } from '../../domain/errors';
import type { FileSystem } from '../fileSystem';
import { nativeCodec } from './codec';
import { isDiskFullError } from './nativeErrors';

/** File systems refuse writes before their free space reaches zero. */
const RESERVED_BYTE_COUNT = 20_000_000;

/**
 * The free space is checked as well as the error, because iOS reports every
 * failed write as ENOENT or in the user's language.
 */
export async function runWrite<Result>(
  byteCount: number,
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const isDiskFull =
      isDiskFullError(error) ||
      (await getFSInfo()).freeSpace < byteCount + RESERVED_BYTE_COUNT;
    throw isDiskFull
      ? new AppError('storageFull', `No space for byteCount=${byteCount}`)
      : error;
  }
}

export const nativeFileSystem: FileSystem = {
  dataDirectory: `${DocumentDirectoryPath}/data`,
  cacheDirectory: CachesDirectoryPath,
  // The iOS value ends in a slash.
  temporaryDirectory: TemporaryDirectoryPath.replace(/\/$/, ''),

  createDirectory: path =>
    runWrite(0, () => mkdir(path, { NSURLIsExcludedFromBackupKey: true })),

  async listDirectory(path) {
    const entries = (await exists(path)) ? await readDir(path) : [];
    return entries.map(entry => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      byteCount: entry.size,
      modifiedTime: entry.mtime?.getTime() ?? 0,
    }));
  },

  getFileSize: async path =>
    (await exists(path)) ? (await stat(path)).size : null,

  readBytes: async (path, offset, length) =>
    nativeCodec.toBytes(await read(path, length, offset, 'base64'), 'base64'),

  writeBytes: (path, bytes) =>
    runWrite(bytes.length, () =>
      writeFile(path, nativeCodec.toText(bytes, 'base64'), 'base64'),
    ),

  appendBytes: (path, bytes) =>
    runWrite(bytes.length, () =>
      appendFile(path, nativeCodec.toText(bytes, 'base64'), 'base64'),
    ),

  moveFile: (sourcePath, destinationPath) =>
    runWrite(0, () => moveFile(sourcePath, destinationPath)),

  async remove(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },
};
