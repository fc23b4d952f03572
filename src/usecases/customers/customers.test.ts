import {
  addCustomer,
  addEquipment,
  addRecord,
  addVisitReport,
  corruptRow,
  getRecord,
  grantPro,
  markApproved,
} from '../../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../../test/createTestContext';
import { buildCustomerHistory } from '../../domain/customerHistory';
import {
  filterByCustomer,
  getVisitLinkedRecordIds,
} from '../../domain/customerLists';
import { loadAccess } from '../billing/loadAccess';
import { refreshEntitlement } from '../billing/refreshEntitlement';
import { loadList } from '../lists/loadList';
import { updateRecord } from '../records/updateRecord';
import { loadVisitEntries } from '../visits/loadVisitEntries';
import { assignEquipment } from './assignEquipment';
import { assignRecords } from './assignRecords';
import { createCustomer } from './createCustomer';
import { countCustomerLinks, deleteCustomer } from './deleteCustomer';
import { loadCustomerReports } from './loadCustomerReports';
import { FIRST_PAGE_SIZE, loadFirstRecordPage } from './loadFirstRecordPage';
import { updateCustomer } from './updateCustomer';

const FIELDS = {
  kind: 'household',
  name: 'Mill Lane 12',
  contactName: '',
  address: '',
  phone: '',
  email: '',
  notes: '',
} as const;

let context: TestContext;
let customerId: string;

async function getRecordRow(recordId: string) {
  return (await getRecord(context, recordId)).record;
}

beforeEach(async () => {
  context = await createTestContext();
  await grantPro(context);
  customerId = (await createCustomer(context, FIELDS)).id;
});

it('rejects a blank name', async () => {
  await expect(
    createCustomer(context, { ...FIELDS, name: ' ' }),
  ).rejects.toMatchObject({
    code: 'invalidInput',
  });
});

describe('after a refund', () => {
  beforeEach(() => {
    context.services.billing.setMode('refund');
    return refreshEntitlement(context);
  });

  it('refuses a new customer', async () => {
    await expect(createCustomer(context, FIELDS)).rejects.toMatchObject({
      code: 'proRequired',
    });
  });

  it('keeps existing customers readable and editable', async () => {
    await updateCustomer(context, customerId, { phone: '555 0199' });
    expect(await loadAccess(context)).toEqual({
      isPro: false,
      showsCustomers: true,
    });
    expect(await loadList(context, 'customers')).toMatchObject([
      { ...FIELDS, phone: '555 0199' },
    ]);
  });
});

describe('deleting', () => {
  it('counts only the links of that customer', async () => {
    await addEquipment(context, { customerId });
    await addRecord(context, { customerId });
    await addRecord(context, { customerId });
    await addRecord(context);
    expect(await countCustomerLinks(context, customerId)).toEqual({
      recordCount: 2,
      equipmentCount: 1,
    });
  });

  it('keeps and unlinks the records and equipment', async () => {
    const { id: equipmentId } = await addEquipment(context, { customerId });
    const { id } = await addRecord(context, { customerId, equipmentId });
    await deleteCustomer(context, customerId);
    expect(await getRecordRow(id)).toMatchObject({
      customerId: null,
      equipmentId,
    });
    expect(await loadList(context, 'equipment')).toMatchObject([
      { customerId: null },
    ]);
  });

  it('makes the approvals stale', async () => {
    const record = await addRecord(context, { customerId });
    await markApproved(context, record);
    await deleteCustomer(context, customerId);
    expect((await getRecordRow(record.id)).approvalStale).toBe(true);
  });

  it('deletes an unreadable customer that has an unreadable record', async () => {
    const { id } = await addRecord(context, { customerId });
    await corruptRow(context, 'records', id);
    await corruptRow(context, 'customers', customerId);
    await deleteCustomer(context, customerId);
    expect(await loadList(context, 'customers')).toEqual([]);
  });
});

describe('assigning', () => {
  it('links the candidates of overlapping visit reports', async () => {
    const first = await addRecord(context);
    const second = await addRecord(context);
    const third = await addRecord(context);
    const unrelated = await addRecord(context);
    const nonCandidate = await addRecord(context);
    await addVisitReport(context, [third.id, second.id, nonCandidate.id]);
    await addVisitReport(context, [second.id, first.id]);
    await addVisitReport(context, [unrelated.id]);
    expect(
      getVisitLinkedRecordIds(
        first.id,
        [first, second, third, unrelated],
        await loadVisitEntries(context),
      ),
    ).toEqual([first.id, second.id, third.id]);
  });

  it('assigns unowned equipment with its last unassigned record', async () => {
    const { id: equipmentId } = await addEquipment(context);
    const first = await addRecord(context, { equipmentId });
    const second = await addRecord(context, { equipmentId });
    await assignRecords(context, customerId, [first.id]);
    expect(await loadList(context, 'equipment')).toMatchObject([
      { customerId: null },
    ]);
    await assignRecords(context, customerId, [second.id]);
    expect(await loadList(context, 'equipment')).toMatchObject([
      { customerId },
    ]);
  });

  it('keeps the equipment link of an assigned record', async () => {
    const { id: equipmentId } = await addEquipment(context);
    const { id } = await addRecord(context, { equipmentId });
    await assignRecords(context, customerId, [id]);
    expect(await getRecordRow(id)).toMatchObject({ customerId, equipmentId });
  });

  it("assigns no record when one is on another customer's equipment", async () => {
    const owner = await addCustomer(context);
    const equipment = await addEquipment(context, { customerId: owner.id });
    const first = await addRecord(context);
    const second = await addRecord(context, { equipmentId: equipment.id });
    await expect(
      assignRecords(context, customerId, [first.id, second.id]),
    ).rejects.toMatchObject({
      code: 'invalidInput',
    });
    expect((await getRecordRow(first.id)).customerId).toBeNull();
  });

  it('assigns the unassigned records with their equipment', async () => {
    const { id: equipmentId } = await addEquipment(context);
    const { id } = await addRecord(context, { equipmentId });
    await assignEquipment(context, customerId, [equipmentId]);
    expect(await getRecordRow(id)).toMatchObject({ customerId, equipmentId });
  });

  it("unlinks another customer's record from the assigned equipment", async () => {
    const other = await addCustomer(context);
    const { id: equipmentId } = await addEquipment(context);
    const { id } = await addRecord(context, {
      equipmentId,
      customerId: other.id,
    });
    await assignEquipment(context, customerId, [equipmentId]);
    expect(await getRecordRow(id)).toMatchObject({
      customerId: other.id,
      equipmentId: null,
    });
  });
});

describe('the workspace', () => {
  it("starts with one page of the customer's newest records", async () => {
    const recordIds = [];
    for (let index = 0; index <= FIRST_PAGE_SIZE; index++) {
      recordIds.unshift((await addRecord(context, { customerId })).id);
    }
    await addRecord(context);
    const firstPage = await loadFirstRecordPage(context, customerId);
    expect(firstPage.map(({ id }) => id)).toEqual(
      recordIds.slice(0, FIRST_PAGE_SIZE),
    );
  });

  it("lists the customer's history newest first", async () => {
    const advanceClock = () => context.services.clock.advanceTime(60_000);
    await addEquipment(context, { customerId });
    const record = await addRecord(context, {
      customerId,
      finding: 'Loose clamp',
    });
    await markApproved(context, record);
    advanceClock();
    await updateRecord(context, { id: record.id }, { status: 'resolved' });
    advanceClock();
    await markApproved(context, await addVisitReport(context, [record.id]));
    const unrelated = await addRecord(context);
    await markApproved(context, await addVisitReport(context, [unrelated.id]));

    const history = buildCustomerHistory(
      filterByCustomer(await loadList(context, 'records'), customerId),
      filterByCustomer(await loadList(context, 'equipment'), customerId),
      await loadCustomerReports(context, customerId),
    );
    expect(history).toMatchObject([
      { kind: 'reportApproved', subjectKind: 'visit' },
      { kind: 'visitCreated', subjectTitle: 'Annual inspection' },
      { kind: 'statusChanged', status: 'resolved' },
      { kind: 'reportApproved', subjectKind: 'record', subjectId: record.id },
      { kind: 'recordCreated', subjectTitle: 'Panel B inspection' },
      { kind: 'equipmentAdded', subjectTitle: 'Distribution board B' },
    ]);
  });
});
