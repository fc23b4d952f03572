import {
  addEveryEntity,
  createBackupBytes,
  IGNORED_PROGRESS,
  PASSWORD,
  restoreBackupBytes,
} from '../../../test/backups';
import {
  addEquipment,
  addRecord,
  corruptRow,
  getRecord,
  grantPro,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { containsBytes } from '../../../test/images';
import { readStoredState } from '../../../test/storedState';
import { readAnnotations } from '../../repositories/annotations';
import { isProActive } from '../../repositories/singletons';
import { tables } from '../../repositories/tables';
import { getMediaPath } from '../../storage/MediaStore';
import { writeTemporaryFile } from '../../storage/plaintextFiles';
import { requireCurrentApproval } from '../approval/requireCurrentApproval';
import { loadList } from '../lists/loadList';
import { loadSettings } from '../settings/loadSettings';
import { createBackup } from './createBackup';
import { deleteAllData } from './deleteAllData';
import { openBackup } from './openBackup';
import { restoreBackup } from './restoreBackup';
import { saveBackup } from './saveBackup';

async function createFilledContext() {
  const context = await createTestContext();
  return { context, ...(await addEveryEntity(context)) };
}

async function moveToNewDevice(source, destination) {
  const context = destination ?? (await createTestContext());
  await restoreBackupBytes(context, await createBackupBytes(source));
  return createTestContext(context.services);
}

const listCacheFiles = ({ services }) =>
  [...services.fileSystem.files.keys()].filter(path =>
    path.startsWith('/cache'),
  );

describe('restore', () => {
  it('reproduces every entity and file under a new device key', async () => {
    const { context } = await createFilledContext();
    const expected = await readStoredState(context);
    expected.rows.settings[0].lastBackupAt = context.services.clock
      .now()
      .toISOString();
    expect(await readStoredState(await moveToNewDevice(context))).toEqual(
      expected,
    );
  });

  it('reproduces a table of several pages in order', async () => {
    const context = await createTestContext();
    for (let index = 0; index < 401; index += 1) {
      await addEquipment(context, { name: `Pump ${index}` });
    }
    expect(await loadList(await moveToNewDevice(context), 'equipment')).toEqual(
      await loadList(context, 'equipment'),
    );
  });

  it('keeps approvals current', async () => {
    const { context, record, visit } = await createFilledContext();
    const restored = await moveToNewDevice(context);
    await expect(
      Promise.all(
        [record, visit].map(subject =>
          requireCurrentApproval(restored, subject),
        ),
      ),
    ).resolves.toHaveLength(2);
  });

  it('does not grant Pro', async () => {
    const source = await createTestContext();
    await grantPro(source);
    expect(
      await isProActive((await moveToNewDevice(source)).database.reader),
    ).toBe(false);
  });

  it('does not remove Pro', async () => {
    const destination = await createTestContext();
    await grantPro(destination);
    const restored = await moveToNewDevice(
      await createTestContext(),
      destination,
    );
    expect(await isProActive(restored.database.reader)).toBe(true);
  });

  it.each([
    [7, 41],
    [50, 50],
  ])(
    'with a report counter of %i on the device keeps %i',
    async (lastNumber, expected) => {
      const { context } = await createFilledContext();
      const destination = await createTestContext();
      await destination.database.write(transaction =>
        transaction.insert(tables.reportCounters, { id: '2027', lastNumber }),
      );
      const restored = await moveToNewDevice(context, destination);
      expect(
        (await restored.database.reader.find(tables.reportCounters, '2027'))
          .lastNumber,
      ).toBe(expected);
    },
  );

  it('keeps a photo with unreadable annotations unprintable', async () => {
    const { context, record, photo } = await createFilledContext();
    await corruptRow(context, 'photoAnnotations', photo.id);
    const restored = await moveToNewDevice(context);
    const [restoredPhoto] = (await getRecord(restored, record.id)).photos;
    await expect(
      readAnnotations(
        restored.services,
        restored.database.reader,
        restoredPhoto,
      ),
    ).rejects.toMatchObject({ code: 'annotationsUnreadable' });
  });

  it('accepts the password in another Unicode form', async () => {
    const context = await createTestContext();
    const bytes = await createBackupBytes(
      context,
      'Schlüssel１'.normalize('NFD'),
    );
    await expect(
      restoreBackupBytes(context, bytes, 'Schlüssel1'),
    ).resolves.toBeUndefined();
  });

  it('changes nothing when it is cancelled', async () => {
    const { context } = await createFilledContext();
    const { services } = context;
    const file = await writeTemporaryFile(
      services,
      'backup',
      await createBackupBytes(context),
    );
    await addRecord(context, { title: 'After the backup' });
    const expected = await readStoredState(context);
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };

    const restore = restoreBackup(
      services,
      context,
      await openBackup(services, file.path, PASSWORD),
      options,
    );

    await expect(restore).rejects.toMatchObject({ code: 'cancelled' });
    expect(await readStoredState(await createTestContext(services))).toEqual(
      expected,
    );
  });
});

describe('create backup', () => {
  it('writes no plaintext', async () => {
    const { context } = await createFilledContext();
    const bytes = await createBackupBytes(context);
    expect(
      ['Panel B', 'JFIF', '%PDF', 'Harbour'].filter(text =>
        containsBytes(bytes, text),
      ),
    ).toEqual([]);
  });

  it('refuses a password of 7 characters', async () => {
    await expect(
      createBackupBytes(await createTestContext(), '1234567'),
    ).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it('refuses to start without enough free storage', async () => {
    const { context } = await createFilledContext();
    context.services.storageInfo.getFreeByteCount = async () => 1000;
    await expect(createBackupBytes(context)).rejects.toMatchObject({
      code: 'storageFull',
    });
  });

  it('names a corrupt photo', async () => {
    const { context, photo } = await createFilledContext();
    context.services.fileSystem.files
      .get(context.mediaStore.locateFile(getMediaPath(photo.fileId)).path)
      .fill(0, 50, 60);
    const { damagedFiles } = await createBackup(
      context,
      PASSWORD,
      IGNORED_PROGRESS,
    );
    expect(damagedFiles).toEqual([
      { kind: 'photo', title: 'Panel B inspection', photoNumber: 1 },
    ]);
  });

  it('keeps every file but a corrupt one', async () => {
    const { context, photo } = await createFilledContext();
    const { files } = await readStoredState(context);
    delete files[photo.fileId];
    context.services.fileSystem.files
      .get(context.mediaStore.locateFile(getMediaPath(photo.fileId)).path)
      .fill(0, 50, 60);
    expect(
      (await readStoredState(await moveToNewDevice(context))).files,
    ).toEqual(files);
  });

  it('fails when the written archive does not read back', async () => {
    const { context } = await createFilledContext();
    const { fileSystem } = context.services;
    const { appendBytes } = fileSystem;
    fileSystem.appendBytes = (path, bytes) =>
      appendBytes(path, bytes.subarray(1));
    await expect(createBackupBytes(context)).rejects.toMatchObject({
      code: 'backupUnreadable',
    });
  });

  it('leaves no file when it is cancelled', async () => {
    const { context } = await createFilledContext();
    const controller = new AbortController();
    const backup = createBackup(context, PASSWORD, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    await expect(backup).rejects.toMatchObject({ code: 'cancelled' });
    expect(listCacheFiles(context)).toEqual([]);
  });

  it.each([
    ['saved', true],
    ['cancelled', false],
  ])('after a %s export sets lastBackupAt: %s', async (result, expected) => {
    const context = await createTestContext();
    context.services.fileExporter.result = result;
    await saveBackup(
      context,
      await createBackup(context, PASSWORD, IGNORED_PROGRESS),
    );
    expect((await loadSettings(context)).lastBackupAt !== null).toBe(expected);
  });
});

describe('delete all data', () => {
  it('removes the rows, the files, the temporary files and the key', async () => {
    const { context } = await createFilledContext();
    const { services } = context;
    await writeTemporaryFile(services, 'shared.pdf', Uint8Array.of(1));
    const [oldKey] = services.keychainEntries.values();

    await deleteAllData(services, context);
    const restarted = await createTestContext(services);

    expect(await readStoredState(restarted)).toEqual(
      await readStoredState(await createTestContext()),
    );
    expect([...services.fileSystem.files.keys()]).toEqual([
      `${restarted.mediaStore.directory}/active`,
    ]);
    expect([...services.keychainEntries.values()]).not.toContain(oldKey);
    expect(services.sqlDriver.listDatabaseNames()).toHaveLength(1);
  });

  it('works when the database is corrupt', async () => {
    const {
      context: { services },
    } = await createFilledContext();
    services.sqlDriver.corruptDatabase(
      services.sqlDriver.listDatabaseNames()[0],
    );
    await deleteAllData(services, null);
    expect(
      (await loadSettings(await createTestContext(services))).firstRunCompleted,
    ).toBe(false);
  });

  it('keeps Pro', async () => {
    const context = await createTestContext();
    await grantPro(context);
    await deleteAllData(context.services, context);
    expect(
      await isProActive(
        (await createTestContext(context.services)).database.reader,
      ),
    ).toBe(true);
  });
});
