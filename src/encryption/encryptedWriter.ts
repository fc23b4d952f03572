import {
  CHUNK_LENGTH,
  createHeader,
  deriveChunkParameters,
  type EncryptedFile,
  type FileServices,
} from './chunkFormat';
import { concatenateBytes } from './primitives';

export interface EncryptedWriter {
  /** `bytes` must stay unchanged until `finish` resolves. */
  write(bytes: Uint8Array): Promise<void>;
  /** A file is unreadable until this has written its final chunk. */
  finish(): Promise<void>;
}

/** Creates or truncates `file`. `prefix` is written first, unencrypted. */
export async function createEncryptedWriter(
  services: FileServices,
  file: EncryptedFile,
  prefix: Uint8Array = new Uint8Array(0),
): Promise<EncryptedWriter> {
  const { crypto, fileSystem } = services;
  const header = createHeader(services);
  const getParameters = await deriveChunkParameters(services, file, header);
  await fileSystem.writeBytes(file.path, concatenateBytes([prefix, header]));

  let chunkIndex = 0;
  let parts: Uint8Array[] = [];
  let bufferedLength = 0;

  async function writeChunk(isFinal: boolean): Promise<void> {
    const plaintext = parts.length === 1 ? parts[0] : concatenateBytes(parts);
    const parameters = getParameters(chunkIndex, isFinal);
    chunkIndex += 1;
    parts = [];
    bufferedLength = 0;
    const ciphertext = await crypto.encrypt(parameters, plaintext);
    await fileSystem.appendBytes(file.path, ciphertext);
  }

  return {
    async write(bytes) {
      let offset = 0;
      while (offset < bytes.length) {
        // A full chunk waits for more input, because it may be the final one.
        if (bufferedLength === CHUNK_LENGTH) {
          await writeChunk(false);
        }
        const end = offset + CHUNK_LENGTH - bufferedLength;
        const part = bytes.subarray(offset, end);
        parts.push(part);
        bufferedLength += part.length;
        offset += part.length;
      }
    },
    finish: () => writeChunk(true),
  };
}

export async function writeEncryptedFile(
  services: FileServices,
  file: EncryptedFile,
  bytes: Uint8Array,
): Promise<void> {
  const writer = await createEncryptedWriter(services, file);
  await writer.write(bytes);
  await writer.finish();
}
