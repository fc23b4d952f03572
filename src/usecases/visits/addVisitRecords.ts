import type { Transaction } from '../../database/Transaction';
import type { RecordDetail } from '../../domain/recordDetail';
import { findVisitError } from '../../domain/visitRules';
import { createId } from '../../encryption/primitives';
import { readRecordDetail } from '../../repositories/recordDetails';
import { readVisitDetail } from '../../repositories/visitDetails';
import type { AppContext } from '../appContext';
import { applyVisitEdit } from './changeVisitReport';

/** Appends the records that are not included yet, oldest first. */
export async function appendVisitRecords(
  context: AppContext,
  transaction: Transaction,
  visitReportId: string,
  recordIds: string[],
): Promise<void> {
  const { records } = await readVisitDetail(transaction, visitReportId);
  const addedRecords: RecordDetail[] = [];
  for (const recordId of new Set(recordIds)) {
    if (!records.some(({ id }) => id === recordId)) {
      addedRecords.push(await readRecordDetail(transaction, recordId));
    }
  }
  const error = findVisitError([...records, ...addedRecords]);
  if (error) {
    throw error;
  }
  addedRecords.sort(
    (first, second) =>
      Date.parse(first.record.createdAt) - Date.parse(second.record.createdAt),
  );
  await applyVisitEdit(context, transaction, visitReportId, ({ entries }) => ({
    entries: [
      ...entries,
      ...addedRecords.map(({ id }, index) => ({
        id: createId(context.services),
        visitReportId,
        recordId: id,
        position: entries.length + index,
      })),
    ],
  }));
}

export function addVisitRecords(
  context: AppContext,
  visitReportId: string,
  recordIds: string[],
): Promise<void> {
  return context.database.write(transaction =>
    appendVisitRecords(context, transaction, visitReportId, recordIds),
  );
}
