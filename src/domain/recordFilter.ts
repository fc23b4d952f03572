import type { Equipment } from './equipment';
import {
  isOverdue,
  type FieldRecord,
  type Severity,
  type Status,
} from './record';
import { findChangedIndexes } from './rowReplacement';
import { isReadable, type StoredRow } from './storedRow';
import { createSearchText } from './textSearch';

/** An empty list accepts every value. */
export interface RecordFilter {
  statuses: Status[];
  severities: Severity[];
  isOverdueOnly: boolean;
}

export const NO_FILTER: RecordFilter = {
  statuses: [],
  severities: [],
  isOverdueOnly: false,
};

export function isFilterActive(filter: RecordFilter): boolean {
  return (
    filter.statuses.length > 0 ||
    filter.severities.length > 0 ||
    filter.isOverdueOnly
  );
}

/** An unreadable row matches no active filter. */
export function filterRecords(
  records: StoredRow<FieldRecord>[],
  filter: RecordFilter,
  today: string,
): StoredRow<FieldRecord>[] {
  if (!isFilterActive(filter)) {
    return records;
  }
  const { statuses, severities, isOverdueOnly } = filter;
  return records.filter(
    record =>
      isReadable(record) &&
      (statuses.length === 0 || statuses.includes(record.status)) &&
      (severities.length === 0 || severities.includes(record.severity)) &&
      (!isOverdueOnly || isOverdue(record, today)),
  );
}

/**
 * Returns a function that counts the overdue records of a list. It evaluates
 * only the rows that differ from its previous list, so an autosave costs one.
 */
export function createOverdueCounter(
  today: string,
): (records: StoredRow<FieldRecord>[]) => number {
  let counted = { records: [] as StoredRow<FieldRecord>[], overdueCount: 0 };
  const countRow = (row: StoredRow<FieldRecord> | undefined): number =>
    row && isReadable(row) && isOverdue(row, today) ? 1 : 0;

  return records => {
    const previousRecords = counted.records;
    let { overdueCount } = counted;
    for (const index of findChangedIndexes(previousRecords, records)) {
      overdueCount +=
        countRow(records[index]) - countRow(previousRecords[index]);
    }
    counted = { records, overdueCount };
    return overdueCount;
  };
}

/**
 * Returns a function that gives a record's search text: its title and its
 * equipment. It is memoized per row, so a commit normalizes one record only.
 */
export function createSearchTextGetter(
  equipmentById: Map<string, Equipment>,
): (record: StoredRow<FieldRecord>) => string {
  const searchTexts = new WeakMap<FieldRecord, string>();
  return record => {
    if (!isReadable(record)) {
      return '';
    }
    let searchText = searchTexts.get(record);
    if (searchText === undefined) {
      const equipment = equipmentById.get(record.equipmentId ?? '');
      const equipmentFields = equipment
        ? [equipment.name, equipment.serial, equipment.locationText]
        : [];
      searchText = createSearchText([record.title, ...equipmentFields]);
      searchTexts.set(record, searchText);
    }
    return searchText;
  };
}

/** An unreadable row is included too, because its links are plaintext. */
export function getEquipmentRecords(
  records: StoredRow<FieldRecord>[],
  equipmentId: string,
): StoredRow<FieldRecord>[] {
  return records.filter(
    row => (isReadable(row) ? row : row.links).equipmentId === equipmentId,
  );
}
