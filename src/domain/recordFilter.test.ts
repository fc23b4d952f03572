import fc from 'fast-check';
import type { Equipment } from './equipment';
import type { FieldRecord } from './record';
import {
  createOverdueCounter,
  createSearchTextGetter,
  filterRecords,
  getEquipmentRecords,
  NO_FILTER,
  type RecordFilter,
} from './recordFilter';
import type { UnreadableRow } from './storedRow';

const TODAY = '2027-03-20';

function buildRecord(id: string, fields: Partial<FieldRecord>) {
  const defaults = { severity: 'low', status: 'open', deadline: null };
  return { id, ...defaults, ...fields } as FieldRecord;
}

const overdue = buildRecord('overdue', {
  severity: 'high',
  deadline: '2027-03-19',
});
const dueToday = buildRecord('dueToday', { deadline: TODAY });
const resolved = buildRecord('resolved', {
  severity: 'high',
  status: 'resolved',
  deadline: '2027-03-01',
});
const unreadable: UnreadableRow = {
  id: 'unreadable',
  isUnreadable: true,
  tableName: 'records',
  links: { equipmentId: 'board' },
};
const records = [overdue, unreadable, dueToday, resolved];

function applyFilter(filter: Partial<RecordFilter>) {
  return filterRecords(records, { ...NO_FILTER, ...filter }, TODAY);
}

describe('filterRecords', () => {
  it('keeps an unreadable row in its position without a filter', () => {
    expect(applyFilter({})).toEqual(records);
  });

  it('accepts any of the chosen statuses', () => {
    expect(applyFilter({ statuses: ['closed', 'resolved'] })).toEqual([
      resolved,
    ]);
  });

  it('requires both the status and the severity', () => {
    expect(applyFilter({ statuses: ['open'], severities: ['high'] })).toEqual([
      overdue,
    ]);
  });

  it('excludes completed records and those due today from overdue', () => {
    expect(applyFilter({ isOverdueOnly: true })).toEqual([overdue]);
  });
});

describe('createOverdueCounter', () => {
  it('equals a full count after any sequence of lists', () => {
    fc.assert(
      fc.property(fc.array(fc.array(fc.constantFrom(...records))), lists => {
        const countOverdue = createOverdueCounter(TODAY);
        expect(lists.map(countOverdue)).toEqual(
          lists.map(list => list.filter(row => row === overdue).length),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('createSearchTextGetter', () => {
  it("covers the title and the equipment's name, serial and location", () => {
    const equipment = {
      name: 'Board B',
      serial: '22-10871',
      locationText: 'Basement',
      notes: 'Private',
    } as Equipment;
    const getSearchText = createSearchTextGetter(
      new Map([['board', equipment]]),
    );
    const record = buildRecord('record', {
      title: 'Load test',
      finding: 'Warm',
      equipmentId: 'board',
    });

    expect(getSearchText(record)).toBe('load test board b 22-10871 basement');
  });
});

describe('getEquipmentRecords', () => {
  it('finds an unreadable row by its link', () => {
    expect(getEquipmentRecords(records, 'board')).toEqual([unreadable]);
  });
});
