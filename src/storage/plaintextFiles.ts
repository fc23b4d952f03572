import { AppError } from '../domain/errors';
import { CHUNK_LENGTH } from '../encryption/chunkFormat';
import { createId } from '../encryption/primitives';
import type { Services } from '../services';

/** A plaintext file for a system component that cannot read from memory. */
export interface TemporaryFile {
  path: string;
  /** Never rejects: startup deletes what remains. */
  release(): Promise<void>;
}

/** Reserves a path ending in `fileName`, which must be a single segment. */
export async function reserveTemporaryFile(
  services: Services,
  fileName: string,
): Promise<TemporaryFile> {
  const { fileSystem } = services;
  const directory = `${fileSystem.cacheDirectory}/${createId(services)}`;
  await fileSystem.createDirectory(directory);
  return {
    path: `${directory}/${fileName}`,
    release: () => fileSystem.remove(directory).catch(() => undefined),
  };
}

export async function writeTemporaryFile(
  services: Services,
  fileName: string,
  bytes: Uint8Array,
): Promise<TemporaryFile> {
  const { fileSystem } = services;
  const file = await reserveTemporaryFile(services, fileName);
  try {
    // Chunks bound the base64 string that each native call carries.
    await fileSystem.writeBytes(file.path, bytes.subarray(0, CHUNK_LENGTH));
    for (
      let start = CHUNK_LENGTH;
      start < bytes.length;
      start += CHUNK_LENGTH
    ) {
      const chunk = bytes.subarray(start, start + CHUNK_LENGTH);
      await fileSystem.appendBytes(file.path, chunk);
    }
    return file;
  } catch (error) {
    await file.release();
    throw error;
  }
}

/** The result owns its whole buffer, as Skia requires on a phone. */
export async function readPlaintextFile(
  { fileSystem }: Services,
  path: string,
): Promise<Uint8Array> {
  const byteCount = await fileSystem.getFileSize(path);
  if (byteCount === null) {
    throw new AppError('fileUnavailable', 'Plaintext file does not exist');
  }
  const bytes = new Uint8Array(byteCount);
  for (let start = 0; start < byteCount; start += CHUNK_LENGTH) {
    const length = Math.min(CHUNK_LENGTH, byteCount - start);
    bytes.set(await fileSystem.readBytes(path, start, length), start);
  }
  return bytes;
}

/** The system owns some entries, so one failure does not stop the others. */
export async function clearTemporaryFiles({
  fileSystem,
}: Services): Promise<void> {
  const { cacheDirectory, temporaryDirectory } = fileSystem;
  for (const directory of new Set([cacheDirectory, temporaryDirectory])) {
    const entries = await fileSystem.listDirectory(directory);
    await Promise.allSettled(
      entries.map(({ name }) => fileSystem.remove(`${directory}/${name}`)),
    );
  }
}
