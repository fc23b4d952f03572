import {
  createDecipheriv,
  createHash,
  hkdfSync,
  scryptSync,
} from 'node:crypto';
import { readFileSync } from 'node:fs';
import { dirname } from 'node:path/posix';
import { requireCurrentApproval } from '../src/usecases/approval/requireCurrentApproval';
import { PASSWORD, restoreBackupBytes } from './backups';
import { createTestContext } from './createTestContext';
import { createTestServices } from './createTestServices';
import device from './fixtures/version1/device.json';
import expectedState from './fixtures/version1/expectedState.json';
import { readStoredState } from './storedState';

// The fixtures hold `addEveryEntity` as format version 1 stored it. They are
// never regenerated: every later release must open them.

const readFixture = name =>
  readFileSync(`${__dirname}/fixtures/version1/${name}`);

async function openStoredFixture() {
  const services = await createTestServices();
  services.sqlDriver.writeDatabaseBytes(
    device.databaseName,
    readFixture('database.sqlite'),
  );
  Object.entries(device.keychain).forEach(([name, secret]) =>
    services.keychainEntries.set(name, secret),
  );
  for (const [path, base64] of Object.entries(device.files)) {
    await services.fileSystem.createDirectory(dirname(path));
    await services.fileSystem.writeBytes(path, Buffer.from(base64, 'base64'));
  }
  return createTestContext(services);
}

it('opens every row and file of version 1 storage', async () => {
  expect(await readStoredState(await openStoredFixture())).toEqual(
    expectedState,
  );
});

it('keeps version 1 approvals current', async () => {
  const context = await openStoredFixture();
  const { records, visitReports } = expectedState.rows;
  const subjects = [
    { kind: 'record', id: records[0].id },
    { kind: 'visit', id: visitReports[0].id },
  ];
  await expect(
    Promise.all(
      subjects.map(subject => requireCurrentApproval(context, subject)),
    ),
  ).resolves.toHaveLength(2);
});

it('restores every row and file of a version 1 backup', async () => {
  const context = await createTestContext();
  await restoreBackupBytes(context, readFixture('backup.findmark'));
  const { rows, files } = expectedState;
  const settings = [
    { ...rows.settings[0], lastBackupAt: '2027-01-11T09:00:00.000Z' },
  ];
  expect(
    await readStoredState(await createTestContext(context.services)),
  ).toEqual({ rows: { ...rows, settings }, files });
});

describe('a reader that uses only the format documents', () => {
  const deriveKey = (key, salt, info) =>
    Buffer.from(hkdfSync('sha256', key, salt, info, 32));
  const deviceKey = Buffer.from(Object.values(device.keychain)[0], 'base64');

  function decryptGcm(key, nonce, associatedData, bytes) {
    const decipher = createDecipheriv('aes-256-gcm', key, nonce)
      .setAAD(associatedData)
      .setAuthTag(bytes.subarray(-16));
    return Buffer.concat([
      decipher.update(bytes.subarray(0, -16)),
      decipher.final(),
    ]);
  }

  /** Every fixture file has one chunk: index 0, final. */
  function decryptStream(key, fileId, bytes) {
    const fileKey = deriveKey(
      key,
      bytes.subarray(4, 36),
      'findmark file key v1',
    );
    const nonce = Buffer.concat([Buffer.alloc(11), Buffer.of(1)]);
    return decryptGcm(
      fileKey,
      nonce,
      Buffer.concat([bytes.subarray(0, 36), Buffer.from(fileId)]),
      bytes.subarray(36),
    );
  }

  it('decrypts a row', async () => {
    const { database } = await openStoredFixture();
    const [{ id, payload }] = await database.reader.execute(
      'SELECT id, payload FROM customers',
    );
    const bytes = Buffer.from(payload, 'base64');
    const rowKey = deriveKey(
      deviceKey,
      Buffer.alloc(32),
      'findmark row key v1',
    );
    const fields = JSON.parse(
      decryptGcm(
        rowKey,
        bytes.subarray(0, 12),
        Buffer.from(`customers/${id}`),
        bytes.subarray(12),
      ),
    );
    expect({ id, ...fields }).toEqual(expectedState.rows.customers[0]);
  });

  it('decrypts a photo', () => {
    const { fileId } = expectedState.rows.photos[0];
    const [, base64] = Object.entries(device.files).find(([path]) =>
      path.endsWith(`media/${fileId}`),
    );
    const photo = decryptStream(
      deviceKey,
      `media/${fileId}`,
      Buffer.from(base64, 'base64'),
    );
    expect(createHash('sha256').update(photo).digest('hex')).toBe(
      expectedState.files[fileId],
    );
  });

  it('decrypts the manifest of a backup', () => {
    const bytes = readFixture('backup.findmark');
    const [N, r, p] = [12, 16, 20].map(offset => bytes.readUInt32BE(offset));
    const key = scryptSync(PASSWORD, bytes.subarray(24, 56), 32, {
      N,
      r,
      p,
      maxmem: 2 ** 28,
    });
    const frames = decryptStream(
      key,
      bytes.toString('hex', 88, 120),
      bytes.subarray(120),
    );
    const manifest = JSON.parse(frames.subarray(5, 5 + frames.readUInt32BE(1)));
    expect([frames[0], manifest.rowCounts.records]).toEqual([1, 2]);
  });
});
