import type { FieldRecord } from './record';
import {
  assignDateSections,
  getTodayRecordIds,
  RECORD_PAGE_SIZE,
} from './recordSections';
import type { UnreadableRow } from './storedRow';

const TODAY = '2027-03-20';

/** `localTime` has no offset, so it is in the device's time zone. */
function buildRecord(localTime: string) {
  const createdAt = new Date(localTime).toISOString();
  return { id: localTime, createdAt } as FieldRecord;
}

const records = [
  '2027-03-20T23:59',
  '2027-03-20T00:00',
  '2027-03-19T23:59',
  '2027-03-18T23:59',
].map(buildRecord);
const unreadable = { id: 'unreadable', isUnreadable: true } as UnreadableRow;

function getHeadings(rows: Parameters<typeof assignDateSections>[0]) {
  return assignDateSections(rows, 1, TODAY).map(row =>
    row.startsSection ? row.section : null,
  );
}

describe('assignDateSections', () => {
  it('starts a section at each local midnight', () => {
    expect(getHeadings(records)).toEqual([
      'today',
      null,
      'yesterday',
      'earlier',
    ]);
  });

  it('starts no section for an unreadable row', () => {
    expect(
      getHeadings([unreadable, records[0], unreadable, records[1]]),
    ).toEqual(['today', null, null, null]);
  });

  it('derives only the requested pages', () => {
    const rows = Array(3 * RECORD_PAGE_SIZE).fill(records[0]);

    expect(assignDateSections(rows, 2, TODAY)).toHaveLength(
      2 * RECORD_PAGE_SIZE,
    );
  });
});

describe('getTodayRecordIds', () => {
  it('omits drafts', () => {
    const rows: FieldRecord[] = [
      { ...records[0], status: 'draft' },
      { ...records[1], status: 'open' },
    ];

    expect(getTodayRecordIds(rows, TODAY)).toEqual([records[1].id]);
  });

  it('covers the local day from its first minute to its last', () => {
    const rows = [buildRecord('2027-03-21T00:00'), unreadable, ...records];

    expect(getTodayRecordIds(rows, TODAY)).toEqual([
      '2027-03-20T23:59',
      '2027-03-20T00:00',
    ]);
  });
});
