import { addPhoto, addRecord, getRecord } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { createTestServices } from '../../test/createTestServices';
import { createFaultInjector } from '../../test/faultInjection';
import { writeTemporaryFile } from '../storage/plaintextFiles';
import { openAppContext } from './appContext';
import { loadList } from './lists/loadList';

async function createUsedDevice() {
  const context = await createTestContext();
  const record = await addRecord(context);
  await addPhoto(context, record.id);
  const { services } = context;
  return {
    context,
    services,
    record,
    databaseName: services.sqlDriver.listDatabaseNames()[0],
  };
}

it('starts with no records', async () => {
  expect(await loadList(await createTestContext(), 'records')).toEqual([]);
});

it('keeps records across a restart', async () => {
  const { services, record } = await createUsedDevice();
  const restarted = await createTestContext(services);
  expect((await getRecord(restarted, record.id)).photos).toHaveLength(1);
});

it('reports a missing key instead of creating one', async () => {
  const { services } = await createUsedDevice();
  services.keychainEntries.clear();
  await expect(openAppContext(services)).rejects.toMatchObject({
    reason: 'keyMissing',
  });
  expect(services.keychainEntries.size).toBe(0);
});

it('changes no file when the database is corrupt', async () => {
  const { services, databaseName } = await createUsedDevice();
  services.sqlDriver.corruptDatabase(databaseName);
  const filesBefore = new Map(services.fileSystem.files);
  const removeDatabase = jest.spyOn(services.sqlDriver, 'remove');

  await expect(openAppContext(services)).rejects.toThrow();

  expect(services.fileSystem.files).toEqual(filesBefore);
  expect(removeDatabase).not.toHaveBeenCalled();
});

it('reports an empty database beside existing media', async () => {
  const { services, databaseName } = await createUsedDevice();
  await services.sqlDriver.remove(databaseName);
  await expect(openAppContext(services)).rejects.toMatchObject({
    reason: 'databaseUnreadable',
  });
});

it('reports a database from a newer version', async () => {
  const { context, services } = await createUsedDevice();
  await context.database.reader.execute('PRAGMA user_version = 99');
  await expect(openAppContext(services)).rejects.toMatchObject({
    reason: 'newerVersion',
  });
});

it('opens the existing data when its marker file is lost', async () => {
  const { context, services } = await createUsedDevice();
  await services.fileSystem.remove(`${context.mediaStore.directory}/active`);
  expect(
    await loadList(await createTestContext(services), 'records'),
  ).toHaveLength(1);
});

it('refuses a key that the keychain did not store', async () => {
  const services = await createTestServices();
  services.keyStorage.writeSecret = async () => undefined;
  await expect(openAppContext(services)).rejects.toThrow(
    'Keychain did not store',
  );
});

it('deletes the plaintext files of an earlier process', async () => {
  const { services } = await createUsedDevice();
  const cached = await writeTemporaryFile(
    services,
    'report.pdf',
    Uint8Array.of(1),
  );
  await services.fileSystem.writeBytes('/tmp/picked.jpg', Uint8Array.of(1));
  await createTestContext(services);
  expect(
    [cached.path, '/tmp/picked.jpg'].filter(path =>
      services.fileSystem.files.has(path),
    ),
  ).toEqual([]);
});

it('recovers from a process death at any step of the first start', async () => {
  for (let successCount = 0, hasFailed = true; hasFailed; successCount += 1) {
    const device = await createTestServices();
    const injector = createFaultInjector(device);
    injector.scheduleFault('death', successCount);
    await openAppContext(injector.services).catch(() => undefined);
    hasFailed = injector.hasFailed();

    const restarted = await createTestContext(device);
    await addRecord(restarted);
    expect(device.keychainEntries.size).toBe(1);
  }
});
