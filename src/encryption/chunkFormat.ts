import type { Services } from '../services';
import type { GcmParameters } from '../services/cryptoProvider';
import { concatenateBytes, NONCE_LENGTH, TAG_LENGTH } from './primitives';

export type FileServices = Pick<Services, 'crypto' | 'codec' | 'fileSystem'>;

export interface EncryptedFile {
  path: string;
  key: Uint8Array;
  /** Authenticated with every chunk, so that files cannot be exchanged. */
  fileId: string;
}

/** "FMK" and the format version. */
const MAGIC = Uint8Array.of(0x46, 0x4d, 0x4b, 1);
const SALT_LENGTH = 32;

export const HEADER_LENGTH = MAGIC.length + SALT_LENGTH;
export const CHUNK_LENGTH = 1024 * 1024;
export const ENCRYPTED_CHUNK_LENGTH = CHUNK_LENGTH + TAG_LENGTH;

export type ChunkParameterFactory = (
  chunkIndex: number,
  isFinal: boolean,
) => GcmParameters;

export function createHeader({ crypto }: FileServices): Uint8Array {
  return concatenateBytes([MAGIC, crypto.getRandomBytes(SALT_LENGTH)]);
}

/**
 * The whole `header` is associated data, so a changed magic or version fails
 * authentication like any other change.
 */
export async function deriveChunkParameters(
  { crypto, codec }: FileServices,
  file: EncryptedFile,
  header: Uint8Array,
): Promise<ChunkParameterFactory> {
  const key = await crypto.deriveSubkey(
    file.key,
    header.subarray(MAGIC.length),
    codec.toBytes('findmark file key v1', 'utf8'),
  );
  const associatedData = concatenateBytes([
    header,
    codec.toBytes(file.fileId, 'utf8'),
  ]);
  return (chunkIndex, isFinal) => {
    const nonce = new Uint8Array(NONCE_LENGTH);
    new DataView(nonce.buffer).setUint32(NONCE_LENGTH - 5, chunkIndex);
    nonce[NONCE_LENGTH - 1] = isFinal ? 1 : 0;
    return { key, nonce, associatedData };
  };
}
