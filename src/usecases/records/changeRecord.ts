import type { Transaction } from '../../database/Transaction';
import { serializeRecord } from '../../domain/canonicalContent';
import { deriveRecordFields } from '../../domain/deriveRecordFields';
import type { RecordTarget } from '../../domain/record';
import {
  createRecordDetail,
  type RecordDetail,
  type RecordParts,
} from '../../domain/recordDetail';
import { requireReadable } from '../../domain/storedRow';
import { ChildRowWriter } from '../../repositories/childRows';
import { findRecordDetail } from '../../repositories/recordDetails';
import { tables } from '../../repositories/tables';
import { getTimestamp, type AppContext } from '../appContext';
import {
  invalidateFollowUps,
  invalidateVisitReports,
} from '../approval/invalidateApprovals';

/** Returns the parts to replace. It must not mutate `stored`. */
export type RecordEdit = (
  stored: RecordDetail,
) => Partial<RecordParts> | Promise<Partial<RecordParts>>;

/**
 * The only way to change a record or its children. It writes the rows that
 * differ and, when the content changed, makes every dependent approval stale
 * in the same transaction.
 */
export async function applyRecordEdit(
  context: AppContext,
  transaction: Transaction,
  target: RecordTarget,
  edit: RecordEdit,
): Promise<RecordDetail> {
  const now = getTimestamp(context);
  const row = await findRecordDetail(transaction, target.id);
  const stored =
    row === null && target.seed
      ? createRecordDetail(target.id, target.seed, now)
      : requireReadable(row, `recordId=${target.id}`);

  const edited = deriveRecordFields(
    stored,
    { ...stored, ...(await edit(stored)) },
    now,
  );
  const hasContentChanged =
    serializeRecord(edited, 'approval') !== serializeRecord(stored, 'approval');
  const record = hasContentChanged
    ? {
        ...edited.record,
        updatedAt: now,
        approvalStale: edited.record.approvedAt !== null,
      }
    : edited.record;

  if (row === null) {
    await transaction.insert(tables.records, record);
  } else {
    await transaction.update(tables.records, record);
  }
  const writer = new ChildRowWriter(transaction, context.mediaStore);
  await writer.writeDifference(tables.photos, stored.photos, edited.photos);
  await writer.writeDifference(
    tables.audioNotes,
    stored.audioNotes,
    edited.audioNotes,
  );
  await writer.writeDifference(
    tables.measurements,
    stored.measurements,
    edited.measurements,
  );
  await writer.writeDifference(tables.actions, stored.actions, edited.actions);
  await writer.writeSubjectChildren(stored, edited);

  if (hasContentChanged) {
    await invalidateVisitReports(transaction, stored.visitReportIds);
    await invalidateFollowUps(transaction, stored);
  }
  return { ...edited, record };
}

/** `applyRecordEdit` in a transaction of its own. */
export function changeRecord(
  context: AppContext,
  target: RecordTarget,
  edit: RecordEdit,
): Promise<RecordDetail> {
  return context.database.write(transaction =>
    applyRecordEdit(context, transaction, target, edit),
  );
}
