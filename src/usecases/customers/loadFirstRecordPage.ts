import { tables } from '../../repositories/tables';
import type { AppContext } from '../appContext';
import type { ListRows } from '../lists/loadList';

/** Several screens of cards, shown until the full list has loaded. */
export const FIRST_PAGE_SIZE = 20;

/** Newest first. The index on `customerId` is already in `sequence` order. */
export function loadFirstRecordPage(
  context: AppContext,
  customerId: string,
): Promise<ListRows<'records'>> {
  return context.database.reader.select(
    tables.records,
    'WHERE customerId = ? ORDER BY sequence DESC LIMIT ?',
    [customerId, FIRST_PAGE_SIZE],
  );
}
