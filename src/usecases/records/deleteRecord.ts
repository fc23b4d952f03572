import { isReadable } from '../../domain/storedRow';
import { ChildRowWriter } from '../../repositories/childRows';
import { tables } from '../../repositories/tables';
import type { AppContext } from '../appContext';
import { invalidateVisitReports } from '../approval/invalidateApprovals';
import { applyRecordEdit } from './changeRecord';

/** Works on an unreadable record too. Follow-ups are unlinked and kept. */
export function deleteRecord(
  context: AppContext,
  recordId: string,
): Promise<void> {
  return context.database.write(async transaction => {
    const { followUps, visitEntries } = await transaction.selectRelated(
      {
        followUps: { table: tables.records, column: 'previousRecordId' },
        visitEntries: { table: tables.visitEntries, column: 'recordId' },
      },
      recordId,
    );
    for (const { id } of followUps.filter(isReadable)) {
      await applyRecordEdit(
        context,
        transaction,
        { id },
        ({ record, photos }) => ({
          record: { ...record, previousRecordId: null },
          photos: photos.map(photo => ({ ...photo, pairedPhotoId: null })),
        }),
      );
    }
    await invalidateVisitReports(
      transaction,
      visitEntries.filter(isReadable).map(entry => entry.visitReportId),
    );
    await new ChildRowWriter(transaction, context.mediaStore).removeSubject({
      kind: 'record',
      id: recordId,
    });
  });
}
