import {
  addCustomer,
  addEquipment,
  addPhoto,
  addRecord,
  buildMeasurement,
  buildNewTarget,
  getRecord,
  markApproved,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { addAction, updateAction } from '../actions/editActions';
import { changeRecord } from './changeRecord';
import { createFollowUp, createNextRecord } from './createLinkedRecords';
import { loadRecordDetail } from './loadRecordDetail';

const COPIED_MEASUREMENT = {
  label: 'Loop',
  unit: 'mΩ',
  valueText: '',
  value: null,
};

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function addSourceRecord() {
  const { id: customerId } = await addCustomer(context);
  const { id: equipmentId } = await addEquipment(context, { customerId });
  const { id } = await addRecord(context, {
    customerId,
    equipmentId,
    finding: 'Burnt',
  });
  await addPhoto(context, id);
  await changeRecord(context, { id }, () => ({
    measurements: [
      buildMeasurement(context, id, { label: 'Loop', unit: 'mΩ' }),
    ],
  }));
  for (const input of [
    { text: 'Isolate', done: true },
    { text: 'Replace', dueDate: '2027-03-19' },
  ]) {
    const actionId = await addAction(context, { id });
    await updateAction(context, { id: actionId, recordId: id }, input);
  }
  return getRecord(context, id);
}

it('starts the next record with only the customer, labels and units', async () => {
  const source = await addSourceRecord();
  const { id } = await createNextRecord(
    context,
    source.id,
    buildNewTarget(context),
  );
  expect(await getRecord(context, id)).toMatchObject({
    record: {
      customerId: source.record.customerId,
      equipmentId: null,
      previousRecordId: null,
      finding: '',
    },
    measurements: [COPIED_MEASUREMENT],
    photos: [],
    actions: [],
  });
});

it('leaves the next record unstored when there are no measurements', async () => {
  const { id: customerId } = await addCustomer(context);
  const source = await addRecord(context, { customerId });
  const target = await createNextRecord(
    context,
    source.id,
    buildNewTarget(context),
  );
  expect(target.seed.customerId).toBe(customerId);
  expect(await loadRecordDetail(context, target.id)).toBeNull();
});

it('gives a follow-up the links, unfinished actions, labels and units', async () => {
  const original = await addSourceRecord();
  const { customerId, equipmentId } = original.record;
  const { id } = await createFollowUp(
    context,
    original.id,
    buildNewTarget(context),
  );
  expect(await getRecord(context, id)).toMatchObject({
    record: {
      customerId,
      equipmentId,
      previousRecordId: original.id,
      finding: '',
    },
    measurements: [COPIED_MEASUREMENT],
    actions: [
      { text: 'Replace', dueDate: '2027-03-19', done: false, position: 0 },
    ],
    photos: [],
  });
});

it('keeps the original approved when it gains a follow-up', async () => {
  const original = await addSourceRecord();
  await markApproved(context, original);
  const { id } = await createFollowUp(
    context,
    original.id,
    buildNewTarget(context),
  );
  expect(await getRecord(context, original.id)).toMatchObject({
    record: { approvalStale: false },
    followUps: [{ id }],
  });
});
