import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  createHash,
  hkdfSync,
  randomBytes,
  scrypt,
} from 'react-native-quick-crypto';
import type { CryptoProvider } from '../cryptoProvider';

const CIPHER = 'aes-256-gcm';
const TAG_LENGTH = 16;
const KEY_LENGTH = 32;

/**
 * Results are copied into plain arrays: `Buffer.slice` does not copy, and Skia
 * reads the whole backing buffer of a view.
 */
export const nativeCrypto: CryptoProvider = {
  getRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),

  async encrypt({ key, nonce, associatedData }, plaintext) {
    const cipher = createCipheriv(CIPHER, key, nonce);
    cipher.setAAD(Buffer.from(associatedData));
    const result = new Uint8Array(plaintext.length + TAG_LENGTH);
    result.set(cipher.update(plaintext));
    cipher.final();
    result.set(cipher.getAuthTag(), plaintext.length);
    return result;
  },

  async decrypt({ key, nonce, associatedData }, ciphertext) {
    // The library accepts a truncated tag.
    if (ciphertext.length < TAG_LENGTH) {
      throw new Error(
        `ciphertext.length=${ciphertext.length} is below TAG_LENGTH=${TAG_LENGTH}`,
      );
    }
    const decipher = createDecipheriv(CIPHER, key, nonce);
    decipher.setAAD(Buffer.from(associatedData));
    decipher.setAuthTag(Buffer.from(ciphertext.subarray(-TAG_LENGTH)));
    const plaintext = decipher.update(ciphertext.subarray(0, -TAG_LENGTH));
    decipher.final();
    return new Uint8Array(plaintext);
  },

  computeSha256: async bytes =>
    new Uint8Array(createHash('sha256').update(bytes).digest()),

  deriveSubkey: async (key, salt, info) =>
    new Uint8Array(hkdfSync('sha256', key, salt, info, KEY_LENGTH)),

  derivePasswordKey(password, salt, { cost, blockSize, parallelization }) {
    const options = {
      N: cost,
      r: blockSize,
      p: parallelization,
      // Twice the requirement. The default of 32 MiB is below it.
      maxmem: 256 * blockSize * (cost + parallelization),
    };
    return new Promise((resolve, reject) => {
      scrypt(password, salt, KEY_LENGTH, options, (error, key) =>
        key ? resolve(new Uint8Array(key)) : reject(error),
      );
    });
  },
};
