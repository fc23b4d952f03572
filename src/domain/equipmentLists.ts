import type { Equipment } from './equipment';
import { isReadable, type StoredRow } from './storedRow';
import { filterBySearch } from './textSearch';

export function indexEquipment(
  rows: StoredRow<Equipment>[],
): Map<string, Equipment> {
  return new Map(rows.filter(isReadable).map(row => [row.id, row]));
}

/** An unreadable row matches no query. */
export function searchEquipment<Row extends StoredRow<Equipment>>(
  rows: Row[],
  query: string,
): Row[] {
  return filterBySearch(rows, query, (row: StoredRow<Equipment>) =>
    isReadable(row)
      ? [
          row.name,
          row.type,
          row.manufacturer,
          row.model,
          row.serial,
          row.locationText,
        ]
      : [],
  );
}

/** A customer's record excludes the equipment of other customers. */
export function canLinkEquipment(
  equipment: Equipment,
  recordCustomerId: string | null,
): boolean {
  return (
    recordCustomerId === null ||
    equipment.customerId === null ||
    equipment.customerId === recordCustomerId
  );
}
