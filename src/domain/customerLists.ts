import type { Customer } from './customer';
import type { Equipment } from './equipment';
import { canLinkEquipment } from './equipmentLists';
import { isOverdue, type FieldRecord } from './record';
import {
  isReadable,
  isUnreadable,
  type Entity,
  type StoredRow,
} from './storedRow';
import { filterBySearch } from './textSearch';
import type { VisitEntry } from './visitReport';

type CustomerItem = Entity & { customerId: string | null };

/** An unreadable row has one too, because its links are plaintext. */
export function getCustomerId(row: StoredRow<CustomerItem>): string | null {
  return (isReadable(row) ? row : row.links).customerId;
}

/** A null `customerId` selects the unassigned rows. */
export function filterByCustomer<Row extends StoredRow<CustomerItem>>(
  rows: Row[],
  customerId: string | null,
): Row[] {
  return rows.filter(row => getCustomerId(row) === customerId);
}

/** By name in the order of `locale`, with unreadable rows last. */
export function sortCustomers(
  rows: StoredRow<Customer>[],
  locale: string,
): StoredRow<Customer>[] {
  const collator = new Intl.Collator(locale, { numeric: true });
  return [
    ...rows
      .filter(isReadable)
      .sort((first, second) => collator.compare(first.name, second.name)),
    ...rows.filter(isUnreadable),
  ];
}

/** An unreadable row matches no query. */
export function searchCustomers<Row extends StoredRow<Customer>>(
  rows: Row[],
  query: string,
): Row[] {
  return filterBySearch(rows, query, (row: StoredRow<Customer>) =>
    isReadable(row)
      ? [row.name, row.contactName, row.address, row.phone, row.email]
      : [],
  );
}

/** The unassigned records, except those on another customer's equipment. */
export function getAssignableRecords(
  records: StoredRow<FieldRecord>[],
  equipmentById: Map<string, Equipment>,
  customerId: string,
): FieldRecord[] {
  return filterByCustomer(records.filter(isReadable), null).filter(record => {
    const equipment = equipmentById.get(record.equipmentId ?? '');
    return !equipment || canLinkEquipment(equipment, customerId);
  });
}

/**
 * `recordId` and the `candidates` that share a visit report with it, directly
 * or transitively. A visit report's records must have the same customer.
 */
export function getVisitLinkedRecordIds(
  recordId: string,
  candidates: Entity[],
  entries: VisitEntry[],
): string[] {
  const candidateIds = new Set(candidates.map(({ id }) => id));
  const linkedIds = new Set([recordId]);
  const visitReportIds = new Set<string>();
  let previousCount = 0;
  while (linkedIds.size > previousCount) {
    previousCount = linkedIds.size;
    for (const entry of entries) {
      if (linkedIds.has(entry.recordId)) {
        visitReportIds.add(entry.visitReportId);
      }
    }
    for (const entry of entries) {
      if (
        visitReportIds.has(entry.visitReportId) &&
        candidateIds.has(entry.recordId)
      ) {
        linkedIds.add(entry.recordId);
      }
    }
  }
  return [...linkedIds];
}

/** Open includes in progress. `today` is the local calendar date. */
export function countOutstandingRecords(
  rows: StoredRow<FieldRecord>[],
  today: string,
): { openCount: number; overdueCount: number } {
  const records = rows.filter(isReadable);
  return {
    openCount: records.filter(
      ({ status }) => status === 'open' || status === 'in_progress',
    ).length,
    overdueCount: records.filter(record => isOverdue(record, today)).length,
  };
}
