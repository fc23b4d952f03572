import {
  addCustomer,
  addEquipment,
  addPhoto,
  addRecord,
  getRecord,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { STATUSES } from '../../domain/record';
import { changeRecordCustomer } from './changeRecordCustomer';
import { updateRecord } from './updateRecord';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

it.each([
  ['draft', []],
  ['open', ['in_progress', 'resolved', 'closed']],
  ['in_progress', ['open', 'resolved', 'closed']],
  ['resolved', ['open', 'in_progress', 'closed']],
  ['closed', ['open']],
])('moves from %s only to %j', async (status, expectedStatuses) => {
  const reachedStatuses = [];
  for (const nextStatus of STATUSES.filter(each => each !== status)) {
    const { id } = await addRecord(context, { status });
    await updateRecord(context, { id }, { status: nextStatus }).catch(
      () => null,
    );
    reachedStatuses.push((await getRecord(context, id)).record.status);
  }
  expect(reachedStatuses.filter(each => each !== status)).toEqual(
    expectedStatuses,
  );
});

it.each([
  [
    'a finding',
    id => updateRecord(context, { id }, { finding: 'Burnt' }),
    'open',
  ],
  ['a photo', id => addPhoto(context, id), 'open'],
  [
    'white space',
    id => updateRecord(context, { id }, { finding: ' \n' }),
    'draft',
  ],
])('after %s a draft has the right status', async (_, edit, expectedStatus) => {
  const { id } = await addRecord(context);
  await edit(id);
  expect((await getRecord(context, id)).record.status).toBe(expectedStatus);
});

it('stores each status change with its time', async () => {
  const { id } = await addRecord(context, { finding: 'Burnt' });
  context.services.clock.setTime('2027-01-12T10:00:00.000Z');
  const { record } = await updateRecord(
    context,
    { id },
    { status: 'resolved' },
  );
  expect(record.statusChanges).toEqual([
    { status: 'open', changedAt: '2027-01-11T09:00:00.000Z' },
    { status: 'resolved', changedAt: '2027-01-12T10:00:00.000Z' },
  ]);
});

it.each([
  ['first', 'second', false],
  ['first', 'none', false],
  ['second', 'second', true],
  ['none', 'second', true],
])(
  'with equipment of customer %s, choosing customer %s keeps the link: %s',
  async (owner, choice, isLinkKept) => {
    const customerIds = {
      first: (await addCustomer(context)).id,
      second: (await addCustomer(context)).id,
      none: null,
    };
    const equipment = await addEquipment(context, {
      customerId: customerIds[owner],
    });
    const { id } = await addRecord(context, {
      customerId: customerIds.first,
      equipmentId: equipment.id,
    });
    const { record } = await changeRecordCustomer(
      context,
      { id },
      customerIds[choice],
    );
    expect(record).toMatchObject({
      customerId: customerIds[choice],
      equipmentId: isLinkKept ? equipment.id : null,
    });
  },
);
