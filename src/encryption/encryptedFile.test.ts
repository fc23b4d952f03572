import fc from 'fast-check';
import { createTestServices } from '../../test/createTestServices';
import {
  CHUNK_LENGTH,
  ENCRYPTED_CHUNK_LENGTH,
  HEADER_LENGTH,
} from './chunkFormat';
import { readEncryptedFile } from './encryptedReader';
import { createEncryptedWriter, writeEncryptedFile } from './encryptedWriter';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };
const UNREADABLE = { code: 'dataUnreadable' };

async function writeSample(byteCount) {
  const services = await createTestServices();
  const file = {
    path: '/cache/sample',
    key: services.crypto.getRandomBytes(32),
    fileId: 'first',
  };
  const plaintext = services.crypto.getRandomBytes(byteCount);
  await writeEncryptedFile(services, file, plaintext);
  const stored = services.fileSystem.files.get(file.path);
  const readReplaced = (...parts) => {
    services.fileSystem.files.set(file.path, Buffer.concat(parts));
    return readEncryptedFile(services, file);
  };
  const getChunk = index =>
    stored
      .subarray(HEADER_LENGTH + index * ENCRYPTED_CHUNK_LENGTH)
      .subarray(0, ENCRYPTED_CHUNK_LENGTH);
  return {
    services,
    file,
    plaintext,
    stored,
    header: stored.subarray(0, HEADER_LENGTH),
    getChunk,
    readReplaced,
  };
}

it.each([
  0,
  1,
  CHUNK_LENGTH - 1,
  CHUNK_LENGTH,
  CHUNK_LENGTH + 1,
  2 * CHUNK_LENGTH,
  2 * CHUNK_LENGTH + 1,
])('round-trips %i bytes', async byteCount => {
  const { services, file, plaintext } = await writeSample(byteCount);
  expect(
    Buffer.compare(await readEncryptedFile(services, file), plaintext),
  ).toBe(0);
});

it('round-trips however the input is split into writes', async () => {
  const { services, file, plaintext } = await writeSample(2 * CHUNK_LENGTH + 5);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(plaintext.length)), async offsets => {
      const writer = await createEncryptedWriter(services, file);
      const boundaries = [
        0,
        ...offsets.sort((a, b) => a - b),
        plaintext.length,
      ];
      for (let index = 1; index < boundaries.length; index += 1) {
        await writer.write(
          plaintext.subarray(boundaries[index - 1], boundaries[index]),
        );
      }
      await writer.finish();
      expect(
        Buffer.compare(await readEncryptedFile(services, file), plaintext),
      ).toBe(0);
    }),
    PROPERTY_OPTIONS,
  );
});

it('rejects any truncation', async () => {
  const { stored, readReplaced } = await writeSample(2 * CHUNK_LENGTH + 5);
  const boundaries = [0, 1, 2].map(index => [
    HEADER_LENGTH + index * ENCRYPTED_CHUNK_LENGTH,
  ]);
  await fc.assert(
    fc.asyncProperty(fc.nat(stored.length - 1), length =>
      expect(readReplaced(stored.subarray(0, length))).rejects.toMatchObject(
        UNREADABLE,
      ),
    ),
    { ...PROPERTY_OPTIONS, examples: boundaries },
  );
});

it('rejects a flip of any bit', async () => {
  const { stored, readReplaced } = await writeSample(8);
  for (let bitIndex = 0; bitIndex < stored.length * 8; bitIndex += 1) {
    const changed = Uint8Array.from(stored);
    // eslint-disable-next-line no-bitwise
    changed[Math.floor(bitIndex / 8)] ^= 2 ** (bitIndex % 8);
    await expect(readReplaced(changed)).rejects.toMatchObject(UNREADABLE);
  }
});

it('rejects any swapped, repeated or omitted chunks', async () => {
  const { header, getChunk, readReplaced } = await writeSample(
    3 * CHUNK_LENGTH,
  );
  const orders = fc
    .array(fc.nat(2), { maxLength: 4 })
    .filter(order => order.join() !== '0,1,2');
  await fc.assert(
    fc.asyncProperty(orders, order =>
      expect(
        readReplaced(header, ...order.map(getChunk)),
      ).rejects.toMatchObject(UNREADABLE),
    ),
    PROPERTY_OPTIONS,
  );
});

it.each([10, CHUNK_LENGTH])(
  'rejects any bytes appended to a file of %i bytes',
  async byteCount => {
    const { stored, readReplaced } = await writeSample(byteCount);
    await fc.assert(
      fc.asyncProperty(
        fc.uint8Array({ minLength: 1, maxLength: 40, size: 'max' }),
        suffix =>
          expect(readReplaced(stored, suffix)).rejects.toMatchObject(
            UNREADABLE,
          ),
      ),
      PROPERTY_OPTIONS,
    );
  },
);

it('rejects a file that is read under another id', async () => {
  const { services, file } = await writeSample(10);
  await expect(
    readEncryptedFile(services, { ...file, fileId: 'second' }),
  ).rejects.toMatchObject(UNREADABLE);
});
