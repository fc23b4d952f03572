import { scryptAsync } from '@noble/hashes/scrypt.js';
import type { ByteCodec } from '../../src/services/byteCodec';
import type {
  CryptoProvider,
  GcmParameters,
} from '../../src/services/cryptoProvider';

const KEY_BYTE_COUNT = 32;

/** WebCrypto's types exclude SharedArrayBuffer, which the app never uses. */
function asBufferSource(bytes: Uint8Array): BufferSource {
  return bytes as Uint8Array<ArrayBuffer>;
}

async function runGcm(
  operation: 'encrypt' | 'decrypt',
  { key, nonce, associatedData }: GcmParameters,
  input: Uint8Array,
): Promise<Uint8Array> {
  const cryptoKey = await crypto.subtle.importKey(
    'raw',
    asBufferSource(key),
    'AES-GCM',
    false,
    [operation],
  );
  const algorithm = {
    name: 'AES-GCM',
    iv: asBufferSource(nonce),
    additionalData: asBufferSource(associatedData),
  };
  return new Uint8Array(
    await crypto.subtle[operation](algorithm, cryptoKey, asBufferSource(input)),
  );
}

export const webCrypto: CryptoProvider = {
  getRandomBytes: byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
  encrypt: (parameters, plaintext) => runGcm('encrypt', parameters, plaintext),
  decrypt: (parameters, ciphertext) =>
    runGcm('decrypt', parameters, ciphertext),
  computeSha256: async bytes =>
    new Uint8Array(
      await crypto.subtle.digest('SHA-256', asBufferSource(bytes)),
    ),
  async deriveSubkey(key, salt, info) {
    const cryptoKey = await crypto.subtle.importKey(
      'raw',
      asBufferSource(key),
      'HKDF',
      false,
      ['deriveBits'],
    );
    const algorithm = {
      name: 'HKDF',
      hash: 'SHA-256',
      salt: asBufferSource(salt),
      info: asBufferSource(info),
    };
    return new Uint8Array(
      await crypto.subtle.deriveBits(algorithm, cryptoKey, KEY_BYTE_COUNT * 8),
    );
  },
  derivePasswordKey: (password, salt, parameters) =>
    scryptAsync(password, salt, {
      N: parameters.cost,
      r: parameters.blockSize,
      p: parameters.parallelization,
      dkLen: KEY_BYTE_COUNT,
    }),
};

/** These need Chromium 140. TypeScript 5.9 does not declare them. */
declare global {
  interface Uint8Array {
    toBase64(): string;
    toHex(): string;
  }
  interface Uint8ArrayConstructor {
    fromBase64(text: string): Uint8Array;
    fromHex(text: string): Uint8Array;
  }
}

export const webCodec: ByteCodec = {
  toBytes(text, encoding) {
    switch (encoding) {
      case 'utf8':
        return new TextEncoder().encode(text);
      case 'base64':
        return Uint8Array.fromBase64(text);
      case 'hex':
        return Uint8Array.fromHex(text);
    }
  },
  toText(bytes, encoding) {
    switch (encoding) {
      case 'utf8':
        return new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
      case 'base64':
        return bytes.toBase64();
      case 'hex':
        return bytes.toHex();
    }
  },
};
