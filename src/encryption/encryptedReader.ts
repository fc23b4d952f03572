import { AppError } from '../domain/errors';
import {
  CHUNK_LENGTH,
  deriveChunkParameters,
  ENCRYPTED_CHUNK_LENGTH,
  HEADER_LENGTH,
  type EncryptedFile,
  type FileServices,
} from './chunkFormat';
import { TAG_LENGTH } from './primitives';

/** A file is authentic only when all of its chunks have been read. */
export interface EncryptedReader {
  plaintextLength: number;
  chunkCount: number;
  readChunk(chunkIndex: number): Promise<Uint8Array>;
}

/**
 * Skips `prefixLength` bytes. A missing, truncated or changed file rejects
 * with AppError `dataUnreadable`; I/O errors pass through unchanged.
 */
export async function openEncryptedReader(
  services: FileServices,
  file: EncryptedFile,
  prefixLength: number = 0,
): Promise<EncryptedReader> {
  const { crypto, fileSystem } = services;
  const createError = (reason: string): AppError =>
    new AppError('dataUnreadable', `File fileId=${file.fileId} ${reason}`);

  const fileSize = await fileSystem.getFileSize(file.path);
  if (fileSize === null) {
    throw createError('does not exist');
  }
  const bodyOffset = prefixLength + HEADER_LENGTH;
  const bodyLength = fileSize - bodyOffset;
  const chunkCount = Math.ceil(bodyLength / ENCRYPTED_CHUNK_LENGTH);
  const finalLength = bodyLength - (chunkCount - 1) * ENCRYPTED_CHUNK_LENGTH;
  if (chunkCount < 1 || finalLength < TAG_LENGTH) {
    throw createError(`is truncated at fileSize=${fileSize}`);
  }

  const header = await fileSystem.readBytes(
    file.path,
    prefixLength,
    HEADER_LENGTH,
  );
  const getParameters = await deriveChunkParameters(services, file, header);

  return {
    plaintextLength: bodyLength - chunkCount * TAG_LENGTH,
    chunkCount,
    async readChunk(chunkIndex) {
      const isFinal = chunkIndex === chunkCount - 1;
      const ciphertext = await fileSystem.readBytes(
        file.path,
        bodyOffset + chunkIndex * ENCRYPTED_CHUNK_LENGTH,
        isFinal ? finalLength : ENCRYPTED_CHUNK_LENGTH,
      );
      try {
        const parameters = getParameters(chunkIndex, isFinal);
        return await crypto.decrypt(parameters, ciphertext);
      } catch {
        throw createError(`fails authentication at chunkIndex=${chunkIndex}`);
      }
    },
  };
}

/** The result owns its whole buffer, as Skia requires on a phone. */
export async function readEncryptedFile(
  services: FileServices,
  file: EncryptedFile,
): Promise<Uint8Array> {
  const reader = await openEncryptedReader(services, file);
  const bytes = new Uint8Array(reader.plaintextLength);
  for (let chunkIndex = 0; chunkIndex < reader.chunkCount; chunkIndex += 1) {
    bytes.set(await reader.readChunk(chunkIndex), chunkIndex * CHUNK_LENGTH);
  }
  return bytes;
}
