import {
  addCustomer,
  addEquipment,
  addRecord,
  addVisitReport,
  buildNewTarget,
  corruptRow,
  getRecord,
  markApproved,
} from '../../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../../test/createTestContext';
import { loadList } from '../lists/loadList';
import { createEquipment } from './createEquipment';
import { deleteEquipment } from './deleteEquipment';
import { linkEquipment } from './linkEquipment';
import { updateEquipment } from './updateEquipment';

const FIELDS = {
  customerId: null,
  name: 'Boiler 1',
  type: '',
  manufacturer: '',
  model: '',
  serial: '',
  locationText: '',
  notes: '',
};

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function getRecordFields(id: string) {
  return (await getRecord(context, id)).record;
}

describe('createEquipment', () => {
  it('stores a new record with the link to the new equipment', async () => {
    const target = buildNewTarget(context);

    const { id } = await createEquipment(context, FIELDS, target);

    expect(await getRecordFields(target.id)).toMatchObject({ equipmentId: id });
  });

  it('rejects a blank name', async () => {
    await expect(
      createEquipment(context, { ...FIELDS, name: ' ' }),
    ).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it('stores nothing when the record no longer exists', async () => {
    const { id } = buildNewTarget(context);

    await expect(
      createEquipment(context, FIELDS, { id }),
    ).rejects.toMatchObject({ code: 'notFound' });
    expect(await loadList(context, 'equipment')).toEqual([]);
  });
});

describe('updateEquipment', () => {
  it('replaces the changed fields only', async () => {
    const { id, name } = await addEquipment(context);

    await updateEquipment(context, id, { serial: '22-10871' });

    expect(await loadList(context, 'equipment')).toMatchObject([
      { name, serial: '22-10871' },
    ]);
  });

  it('assigns its unassigned records to its new customer', async () => {
    const { id: customerId } = await addCustomer(context);
    const { id: equipmentId } = await addEquipment(context);
    const { id } = await addRecord(context, { equipmentId });

    await updateEquipment(context, equipmentId, { customerId });

    expect(await getRecordFields(id)).toMatchObject({
      customerId,
      equipmentId,
    });
  });

  it("unlinks the previous customer's records", async () => {
    const { id: customerId } = await addCustomer(context);
    const { id: equipmentId } = await addEquipment(context, { customerId });
    const { id } = await addRecord(context, { customerId, equipmentId });

    await updateEquipment(context, equipmentId, {
      customerId: (await addCustomer(context)).id,
    });

    expect(await getRecordFields(id)).toMatchObject({
      customerId,
      equipmentId: null,
    });
  });

  it('keeps its records linked when it loses its customer', async () => {
    const { id: customerId } = await addCustomer(context);
    const { id: equipmentId } = await addEquipment(context, { customerId });
    const { id } = await addRecord(context, { customerId, equipmentId });

    await updateEquipment(context, equipmentId, { customerId: null });

    expect(await getRecordFields(id)).toMatchObject({
      customerId,
      equipmentId,
    });
  });
});

describe('linkEquipment', () => {
  it("assigns the equipment's customer to a record without one", async () => {
    const { id: customerId } = await addCustomer(context);
    const equipment = await addEquipment(context, { customerId });
    const { id } = await addRecord(context);

    await linkEquipment(context, { id }, equipment.id);

    expect(await getRecordFields(id)).toMatchObject({ customerId });
  });

  it("keeps the record's customer for unassigned equipment", async () => {
    const { id: customerId } = await addCustomer(context);
    const { id: equipmentId } = await addEquipment(context);
    const { id } = await addRecord(context, { customerId });

    await linkEquipment(context, { id }, equipmentId);

    expect(await getRecordFields(id)).toMatchObject({
      customerId,
      equipmentId,
    });
  });

  it("rejects another customer's equipment", async () => {
    const equipment = await addEquipment(context, {
      customerId: (await addCustomer(context)).id,
    });
    const { id } = await addRecord(context, {
      customerId: (await addCustomer(context)).id,
    });

    await expect(
      linkEquipment(context, { id }, equipment.id),
    ).rejects.toMatchObject({ code: 'invalidInput' });
  });
});

describe('deleteEquipment', () => {
  it('keeps its records and their customer', async () => {
    const { id: customerId } = await addCustomer(context);
    const { id: equipmentId } = await addEquipment(context, { customerId });
    const { id } = await addRecord(context, { customerId, equipmentId });

    await deleteEquipment(context, equipmentId);

    expect(await getRecordFields(id)).toMatchObject({
      customerId,
      equipmentId: null,
    });
  });

  it('makes the approval of a linked record stale', async () => {
    const { id: equipmentId } = await addEquipment(context);
    const record = await addRecord(context, { equipmentId });
    await markApproved(context, record);

    await deleteEquipment(context, equipmentId);

    expect((await getRecordFields(record.id)).approvalStale).toBe(true);
  });

  it('makes a visit report with a linked record stale', async () => {
    const { id: equipmentId } = await addEquipment(context);
    const { id } = await addRecord(context, { equipmentId });
    await markApproved(context, await addVisitReport(context, [id]));

    await deleteEquipment(context, equipmentId);

    expect(await loadList(context, 'visitReports')).toMatchObject([
      { approvalStale: true },
    ]);
  });

  it('deletes unreadable equipment that has an unreadable record', async () => {
    const { id: equipmentId } = await addEquipment(context);
    const { id } = await addRecord(context, { equipmentId });
    await corruptRow(context, 'equipment', equipmentId);
    await corruptRow(context, 'records', id);

    await deleteEquipment(context, equipmentId);

    expect(await loadList(context, 'equipment')).toEqual([]);
  });
});
