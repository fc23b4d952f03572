import uuid from 'react-native-uuid';
import type { Services } from '../services';

export type CryptoServices = Pick<Services, 'crypto' | 'codec'>;

export const KEY_LENGTH = 32;
export const NONCE_LENGTH = 12;
export const TAG_LENGTH = 16;

/** react-native-uuid would use Math.random without the `random` option. */
export function createId({ crypto }: Pick<Services, 'crypto'>): string {
  return uuid.v4({ random: Array.from(crypto.getRandomBytes(16)) });
}

/** The SHA-256 of `text` in UTF-8, as lowercase hexadecimal. */
export async function hashText(
  { crypto, codec }: CryptoServices,
  text: string,
): Promise<string> {
  const digest = await crypto.computeSha256(codec.toBytes(text, 'utf8'));
  return codec.toText(digest, 'hex');
}

/** The result owns its whole buffer, as Skia requires on a phone. */
export function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const result = new Uint8Array(
    parts.reduce((byteCount, part) => byteCount + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}
