import '../../../test/libraryFakes/setupNativeLibraries';
import { createCipheriv, scryptSync } from 'node:crypto';
import { nativeCodec } from './codec';
import { nativeCrypto } from './crypto';

const parameters = {
  key: new Uint8Array(32).fill(1),
  nonce: new Uint8Array(12).fill(2),
  associatedData: Uint8Array.of(9, 3, 4, 9).subarray(1, 3),
};
const plaintext = Uint8Array.of(5, 6, 7);

test('writes the ciphertext followed by the tag', async () => {
  const cipher = createCipheriv(
    'aes-256-gcm',
    parameters.key,
    parameters.nonce,
  );
  cipher.setAAD(Uint8Array.of(3, 4));
  const expected = [
    ...cipher.update(plaintext),
    ...cipher.final(),
    ...cipher.getAuthTag(),
  ];

  expect([...(await nativeCrypto.encrypt(parameters, plaintext))]).toEqual(
    expected,
  );
});

test.each([0, 3])(
  'round-trips %i bytes into a tight plain array',
  async length => {
    const input = plaintext.slice(0, length);

    const output = await nativeCrypto.decrypt(
      parameters,
      await nativeCrypto.encrypt(parameters, input),
    );

    expect(output).toStrictEqual(input);
    expect(output.buffer.byteLength).toBe(length);
  },
);

test('rejects modified ciphertext', async () => {
  const ciphertext = await nativeCrypto.encrypt(parameters, plaintext);
  ciphertext[0] += 1;

  await expect(
    nativeCrypto.decrypt(parameters, ciphertext),
  ).rejects.toBeDefined();
});

test('rejects a truncated tag', async () => {
  const tag = await nativeCrypto.encrypt(parameters, new Uint8Array());

  await expect(
    nativeCrypto.decrypt(parameters, tag.slice(0, 12)),
  ).rejects.toThrow('TAG_LENGTH');
});

test('derives a password key that needs more than the default memory limit', async () => {
  const key = await nativeCrypto.derivePasswordKey(
    plaintext,
    parameters.nonce,
    {
      cost: 2 ** 16,
      blockSize: 8,
      parallelization: 2,
    },
  );

  expect([...key]).toEqual([
    ...scryptSync(plaintext, parameters.nonce, 32, {
      N: 2 ** 16,
      r: 8,
      p: 2,
      maxmem: 2 ** 28,
    }),
  ]);
});

test('encodes only the bytes of a view', () => {
  expect(nativeCodec.toText(parameters.associatedData, 'hex')).toBe('0304');
});
