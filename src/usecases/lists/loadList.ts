import type { Table } from '../../database/table';
import type { Customer } from '../../domain/customer';
import type { Equipment } from '../../domain/equipment';
import type { FieldRecord } from '../../domain/record';
import type { StoredRow } from '../../domain/storedRow';
import type { VisitReport } from '../../domain/visitReport';
import { tables } from '../../repositories/tables';
import type { AppContext } from '../appContext';

interface ListEntities {
  records: FieldRecord;
  equipment: Equipment;
  customers: Customer;
  visitReports: VisitReport;
}

export type ListName = keyof ListEntities;
export type ListRows<Name extends ListName> = StoredRow<ListEntities[Name]>[];

const LIST_TABLES: { [Name in ListName]: Table<ListEntities[Name]> } = tables;

/** Newest first. Without `maxRowCount`, the whole table in one statement. */
export function loadList<Name extends ListName>(
  context: AppContext,
  name: Name,
  maxRowCount?: number,
): Promise<ListRows<Name>> {
  // SQLite treats a negative LIMIT as no limit.
  return context.database.reader.select(
    LIST_TABLES[name],
    'ORDER BY sequence DESC LIMIT ?',
    [maxRowCount ?? -1],
  );
}
