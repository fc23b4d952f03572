import {
  addEquipment,
  addRecord,
  corruptRow,
  getRecord,
} from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { isReadable } from '../domain/storedRow';
import { tables } from '../repositories/tables';
import { loadList } from '../usecases/lists/loadList';

it('rolls back every statement of a failed transaction', async () => {
  const context = await createTestContext();
  const equipment = await addEquipment(context);
  const write = context.database.write(async transaction => {
    await transaction.remove(tables.equipment, equipment.id);
    throw new Error('Interrupted');
  });
  await expect(write).rejects.toThrow('Interrupted');
  expect(await loadList(context, 'equipment')).toEqual([equipment]);
});

it('keeps a concurrent read out of an open transaction', async () => {
  const context = await createTestContext();
  const equipment = await addEquipment(context);
  let concurrentRead;
  const write = context.database.write(async transaction => {
    await transaction.remove(tables.equipment, equipment.id);
    concurrentRead = loadList(context, 'equipment');
    await new Promise(resolve => setImmediate(resolve));
    throw new Error('Interrupted');
  });
  await write.catch(() => undefined);
  expect(await concurrentRead).toEqual([equipment]);
});

it('refuses an entity that its schema rejects', async () => {
  const context = await createTestContext();
  await expect(addEquipment(context, { name: ' ' })).rejects.toMatchObject({
    code: 'invalidInput',
  });
});

it('stores SQL syntax as text', async () => {
  const context = await createTestContext();
  const title = "'); DROP TABLE records; --";
  const { id } = await addRecord(context, { title });
  expect((await getRecord(context, id)).record.title).toBe(title);
});

it('returns an unreadable row in its own position', async () => {
  const context = await createTestContext();
  await addRecord(context);
  const damaged = await addRecord(context);
  await addRecord(context);
  await corruptRow(context, 'records', damaged.id);
  expect((await loadList(context, 'records')).map(isReadable)).toEqual([
    true,
    false,
    true,
  ]);
});

it('does not decrypt a payload that was copied from another row', async () => {
  const context = await createTestContext();
  const source = await addEquipment(context);
  const destination = await addEquipment(context);
  await context.database.reader.execute(
    'UPDATE equipment SET payload = (SELECT payload FROM equipment WHERE id = ?) WHERE id = ?',
    [source.id, destination.id],
  );
  expect((await loadList(context, 'equipment')).map(isReadable)).toEqual([
    false,
    true,
  ]);
});
