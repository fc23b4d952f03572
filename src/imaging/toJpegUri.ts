import type { ByteCodec } from '../services/byteCodec';

/** For display from memory, so that no plaintext file is written. */
export function toJpegUri(codec: ByteCodec, bytes: Uint8Array): string {
  return `data:image/jpeg;base64,${codec.toText(bytes, 'base64')}`;
}
