/** react-native-quick-crypto over node:crypto, with its native codec helpers. */
export { Buffer } from 'node:buffer';
export {
  createCipheriv,
  createDecipheriv,
  createHash,
  hkdfSync,
  randomBytes,
  scrypt,
} from 'node:crypto';

export function bufferToString(
  buffer: ArrayBuffer,
  encoding: BufferEncoding,
  start?: number,
  end?: number,
): string {
  return Buffer.from(buffer).toString(encoding, start, end);
}

export function stringToBuffer(
  text: string,
  encoding: BufferEncoding,
): ArrayBuffer {
  return new Uint8Array(Buffer.from(text, encoding)).buffer;
}
