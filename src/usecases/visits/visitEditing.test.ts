import {
  addCustomer,
  addPhoto,
  addRecord,
  corruptRow,
  markApproved,
} from '../../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../../test/createTestContext';
import { loadList } from '../lists/loadList';
import { deleteRecord } from '../records/deleteRecord';
import { updateRecord } from '../records/updateRecord';
import { addVisitRecords } from './addVisitRecords';
import { createVisitReport } from './createVisitReport';
import { deleteVisitReport } from './deleteVisitReport';
import { loadVisitParts } from './loadVisitParts';
import { moveVisitEntry } from './moveVisitEntry';
import { removeVisitEntry } from './removeVisitEntry';
import { updateVisitReport } from './updateVisitReport';

let context: TestContext;
/** Oldest first. The visit report includes the second and the third. */
let recordIds: string[];
let visitId: string;

async function addRecords(recordCount: number) {
  const ids = [];
  for (let index = 0; index < recordCount; index++) {
    ids.push((await addRecord(context)).id);
    context.services.clock.advanceTime(60_000);
  }
  return ids;
}

async function getEntries() {
  return (await loadVisitParts(context, visitId)).entries;
}

async function getIncludedIds() {
  return (await getEntries()).map(entry => entry.recordId);
}

async function isStale() {
  return (await loadVisitParts(context, visitId)).visitReport.approvalStale;
}

beforeEach(async () => {
  context = await createTestContext();
  recordIds = await addRecords(3);
  visitId = await createVisitReport(context, 'Site visit', [
    recordIds[2],
    recordIds[1],
  ]);
});

describe('createVisitReport', () => {
  it('orders the records oldest first', async () => {
    expect(await getIncludedIds()).toEqual([recordIds[1], recordIds[2]]);
  });

  it('stores nothing for records of different customers', async () => {
    const { id: customerId } = await addCustomer(context);
    const { id } = await addRecord(context, { customerId });

    await expect(
      createVisitReport(context, 'Mixed', [id, recordIds[0]]),
    ).rejects.toMatchObject({ code: 'mixedCustomers' });
    expect(await loadList(context, 'visitReports')).toHaveLength(1);
  });

  it('rejects an empty selection', async () => {
    await expect(createVisitReport(context, 'Empty', [])).rejects.toMatchObject(
      { code: 'visitEmpty' },
    );
  });
});

describe('addVisitRecords', () => {
  it('appends a record and ignores one that is included', async () => {
    await addVisitRecords(context, visitId, [recordIds[0], recordIds[1]]);

    expect(await getIncludedIds()).toEqual([
      recordIds[1],
      recordIds[2],
      recordIds[0],
    ]);
  });

  it('counts the included records toward the limit', async () => {
    await addVisitRecords(context, visitId, await addRecords(48));

    await expect(
      addVisitRecords(context, visitId, [recordIds[0]]),
    ).rejects.toMatchObject({ code: 'visitRecordLimit' });
  });
});

it('moves an entry', async () => {
  await moveVisitEntry(context, (await getEntries())[1], -1);

  expect(await getIncludedIds()).toEqual([recordIds[2], recordIds[1]]);
});

it('keeps the record of a removed entry', async () => {
  await removeVisitEntry(context, (await getEntries())[0]);

  expect(await getIncludedIds()).toEqual([recordIds[2]]);
  expect(await loadList(context, 'records')).toHaveLength(3);
});

it('deletes an unreadable visit report and keeps its records', async () => {
  await corruptRow(context, 'visitReports', visitId);

  await deleteVisitReport(context, visitId);

  expect(await loadList(context, 'visitReports')).toEqual([]);
  expect(await loadList(context, 'records')).toHaveLength(3);
});

describe('an approved visit report', () => {
  beforeEach(() => markApproved(context, { kind: 'visit', id: visitId }));

  it.each<[string, () => Promise<unknown>]>([
    [
      'an included record changes',
      () => updateRecord(context, { id: recordIds[1] }, { finding: 'Burnt' }),
    ],
    ['an included record gets a photo', () => addPhoto(context, recordIds[1])],
    [
      'an included record is deleted',
      () => deleteRecord(context, recordIds[1]),
    ],
    [
      'its title changes',
      () => updateVisitReport(context, visitId, { title: 'Renamed' }),
    ],
    [
      'its scope changes',
      () => updateVisitReport(context, visitId, { scope: 'All panels' }),
    ],
    [
      'its limitations change',
      () => updateVisitReport(context, visitId, { limitations: 'No access' }),
    ],
    [
      'a record is added',
      () => addVisitRecords(context, visitId, [recordIds[0]]),
    ],
    [
      'a record is moved',
      async () => moveVisitEntry(context, (await getEntries())[0], 1),
    ],
    [
      'a record is removed',
      async () => removeVisitEntry(context, (await getEntries())[0]),
    ],
  ])('becomes stale when %s', async (_, applyChange) => {
    await applyChange();

    expect(await isStale()).toBe(true);
  });

  it('stays current when another record changes', async () => {
    await updateRecord(context, { id: recordIds[0] }, { finding: 'Burnt' });

    expect(await isStale()).toBe(false);
  });
});
