import {
  createCipheriv,
  createDecipheriv,
  createHash,
  hkdfSync,
  randomBytes,
  scryptSync,
} from 'node:crypto';
import type { ByteCodec } from '../src/services/byteCodec';
import type { CryptoProvider } from '../src/services/cryptoProvider';

const TAG_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;

/** Jest's `toEqual` distinguishes a Buffer from a Uint8Array. */
export function toUint8Array(bytes: Uint8Array): Uint8Array {
  return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function toBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function createNodeCodec(): ByteCodec {
  return {
    toBytes: (text, encoding) => toUint8Array(Buffer.from(text, encoding)),
    toText: (bytes, encoding) => toBuffer(bytes).toString(encoding),
  };
}

export function createNodeCrypto(): CryptoProvider {
  return {
    getRandomBytes: byteCount => toUint8Array(randomBytes(byteCount)),
    async encrypt({ key, nonce, associatedData }, plaintext) {
      const cipher = createCipheriv('aes-256-gcm', key, nonce);
      cipher.setAAD(associatedData);
      return toUint8Array(
        Buffer.concat([
          cipher.update(plaintext),
          cipher.final(),
          cipher.getAuthTag(),
        ]),
      );
    },
    async decrypt({ key, nonce, associatedData }, ciphertext) {
      const decipher = createDecipheriv('aes-256-gcm', key, nonce, {
        authTagLength: TAG_BYTE_COUNT,
      });
      decipher.setAAD(associatedData);
      decipher.setAuthTag(ciphertext.subarray(-TAG_BYTE_COUNT));
      const plaintext = decipher.update(
        ciphertext.subarray(0, -TAG_BYTE_COUNT),
      );
      decipher.final();
      return toUint8Array(plaintext);
    },
    computeSha256: async bytes =>
      toUint8Array(createHash('sha256').update(bytes).digest()),
    deriveSubkey: async (key, salt, info) =>
      new Uint8Array(hkdfSync('sha256', key, salt, info, KEY_BYTE_COUNT)),
    derivePasswordKey: async (password, salt, parameters) =>
      toUint8Array(
        scryptSync(password, salt, KEY_BYTE_COUNT, {
          ...parameters,
          maxmem: 512 * 1024 * 1024,
        }),
      ),
  };
}
