import type { Table } from '../../database/table';
import type { Transaction } from '../../database/Transaction';
import { serializeRecord } from '../../domain/canonicalContent';
import type { RecordDetail } from '../../domain/recordDetail';
import { isApprovalCurrent, type Approval } from '../../domain/report';
import { isReadable, type Entity } from '../../domain/storedRow';
import { readRecordDetail } from '../../repositories/recordDetails';
import { tables } from '../../repositories/tables';

async function markApprovalStale<Value extends Approval & Entity>(
  transaction: Transaction,
  table: Table<Value>,
  id: string,
): Promise<void> {
  const row = await transaction.find(table, id);
  if (row && isReadable(row) && isApprovalCurrent(row)) {
    await transaction.update(table, { ...row, approvalStale: true });
  }
}

export async function invalidateVisitReports(
  transaction: Transaction,
  visitReportIds: string[],
): Promise<void> {
  for (const id of visitReportIds) {
    await markApprovalStale(transaction, tables.visitReports, id);
  }
}

/**
 * Call after the edit of `stored` is written. A follow-up becomes stale only
 * when the edit touched something that the follow-up prints.
 */
export async function invalidateFollowUps(
  transaction: Transaction,
  stored: RecordDetail,
): Promise<void> {
  for (const { id } of stored.followUps) {
    const followUp = await readRecordDetail(transaction, id);
    const contentBefore = serializeRecord(
      { ...followUp, previous: stored },
      'approval',
    );
    if (contentBefore !== serializeRecord(followUp, 'approval')) {
      await markApprovalStale(transaction, tables.records, id);
      await invalidateVisitReports(transaction, followUp.visitReportIds);
    }
  }
}
