import { createHash } from 'node:crypto';
import fc from 'fast-check';
import {
  addEveryEntity,
  cachePasswordKeys,
  createBackupBytes,
  PASSWORD,
  restoreBackupBytes,
} from '../../test/backups';
import { addRecord } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { readStoredState } from '../../test/storedState';
import {
  CHUNK_LENGTH,
  ENCRYPTED_CHUNK_LENGTH,
  HEADER_LENGTH,
} from '../encryption/chunkFormat';
import { readPlaintextFile } from '../storage/plaintextFiles';
import { storePhoto } from '../usecases/photos/storePhoto';
import { createFrameWriter } from './archiveFrames';
import { ARCHIVE_HEADER_LENGTH, prepareArchive } from './archiveHeader';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 30 };
const BODY_OFFSET = ARCHIVE_HEADER_LENGTH + HEADER_LENGTH;

/** An archive of three chunks, and a device with other data. */
let archive;
let device;
let deviceState;

beforeAll(async () => {
  const source = await createTestContext();
  const { record } = await addEveryEntity(source);
  const photoBytes = source.services.crypto.getRandomBytes(2 * CHUNK_LENGTH);
  await storePhoto(source, { id: record.id }, photoBytes, {
    width: 1,
    height: 1,
    source: 'camera',
    pairedPhotoId: null,
  });
  archive = await createBackupBytes(source);
  device = await createTestContext();
  cachePasswordKeys(device.services.crypto);
  await addRecord(device, { title: 'Only on this device' });
  deviceState = await readStoredState(device);
});

async function expectRefusal(code, bytes, password = PASSWORD) {
  await expect(
    restoreBackupBytes(device, bytes, password),
  ).rejects.toMatchObject({ code });
  device = await createTestContext(device.services);
  expect(await readStoredState(device)).toEqual(deviceState);
}

function rewriteHeaderField(offset, value) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32BE(value, offset);
  bytes.set(createHash('sha256').update(bytes.subarray(0, 88)).digest(), 88);
  return bytes;
}

async function buildArchive(type, entry) {
  const { services } = device;
  const target = await prepareArchive(services, '/cache/crafted', PASSWORD);
  const writer = await createFrameWriter(services, target);
  await writer.writeJsonFrame('manifest', {
    createdAt: '2027-01-01T00:00:00.000Z',
    appVersion: '1.0.0',
    rowCounts: {},
  });
  await writer.writeJsonFrame(type, entry);
  await writer.writeFrame('fileEnd');
  await writer.finish();
  return readPlaintextFile(services, target.stream.path);
}

it('refuses a wrong password', () =>
  expectRefusal('passwordIncorrect', archive, 'wrong password'));

it('refuses a newer format version', () =>
  expectRefusal('backupNewerVersion', rewriteHeaderField(8, 2)));

it('refuses scrypt parameters that need more than 256 MiB', () =>
  expectRefusal('backupUnreadable', rewriteHeaderField(12, 2 ** 19)));

it('refuses any truncation', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(archive.length - 1), length =>
      expectRefusal('backupUnreadable', archive.subarray(0, length)),
    ),
    {
      ...PROPERTY_OPTIONS,
      examples: [
        [0],
        [BODY_OFFSET],
        [BODY_OFFSET + ENCRYPTED_CHUNK_LENGTH],
        [archive.length - 1],
      ],
    },
  ));

it('refuses any bit flip as unreadable, never as a wrong password', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.nat(BODY_OFFSET), fc.nat(archive.length - 1)),
      fc.nat(7),
      (offset, bitIndex) => {
        const bytes = Uint8Array.from(archive);
        // eslint-disable-next-line no-bitwise
        bytes[offset] ^= 2 ** bitIndex;
        return expectRefusal('backupUnreadable', bytes);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 80 },
  ));

it('refuses any swapped, repeated or omitted chunks', () => {
  const getChunk = index =>
    archive
      .subarray(BODY_OFFSET + index * ENCRYPTED_CHUNK_LENGTH)
      .subarray(0, ENCRYPTED_CHUNK_LENGTH);
  const orders = fc
    .array(fc.nat(2), { maxLength: 4 })
    .filter(order => order.join() !== '0,1,2');
  return fc.assert(
    fc.asyncProperty(orders, order =>
      expectRefusal(
        'backupUnreadable',
        Buffer.concat([
          archive.subarray(0, BODY_OFFSET),
          ...order.map(getChunk),
        ]),
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

it('refuses any appended bytes', () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array({ minLength: 1 }), suffix =>
      expectRefusal('backupUnreadable', Buffer.concat([archive, suffix])),
    ),
    PROPERTY_OPTIONS,
  ));

it.each([
  ['a file entry that names a path', 'fileStart', { fileId: '../active' }],
  [
    'a row that names a path',
    'row',
    {
      table: 'photos',
      unreadable: { id: 'a', links: { recordId: null, fileId: '../active' } },
    },
  ],
  [
    'an entitlement row',
    'row',
    { table: 'entitlement', entity: { id: 'current', proActive: true } },
  ],
  [
    'a row with invalid fields',
    'row',
    { table: 'records', entity: { id: 'a' } },
  ],
])('refuses %s', async (_, type, entry) =>
  expectRefusal('backupUnreadable', await buildArchive(type, entry)),
);
