import type { Transaction } from '../../database/Transaction';
import { serializeVisit } from '../../domain/canonicalContent';
import { assertWithinLimit } from '../../domain/limits';
import { assignPositions } from '../../domain/lists';
import type { VisitParts } from '../../domain/visitDetail';
import { ChildRowWriter } from '../../repositories/childRows';
import { tables } from '../../repositories/tables';
import { readVisitParts } from '../../repositories/visitDetails';
import { getTimestamp, type AppContext } from '../appContext';

/** Returns the parts to replace. It must not mutate `stored`. */
export type VisitEdit = (
  stored: VisitParts,
) => Partial<VisitParts> | Promise<Partial<VisitParts>>;

/** The only way to change a visit report or its children. */
export async function applyVisitEdit(
  context: AppContext,
  transaction: Transaction,
  visitReportId: string,
  edit: VisitEdit,
): Promise<void> {
  const stored = await readVisitParts(transaction, visitReportId);
  const edited = { ...stored, ...(await edit(stored)) };
  assertWithinLimit('visitRecordLimit', edited.entries.length);
  assertWithinLimit('signatureLimit', edited.signatures.length);

  // The records' hashes are left out: this edit cannot change them.
  const hasContentChanged =
    serializeVisit(edited, [], 'approval') !==
    serializeVisit(stored, [], 'approval');
  const { visitReport } = edited;
  await transaction.update(
    tables.visitReports,
    hasContentChanged
      ? {
          ...visitReport,
          updatedAt: getTimestamp(context),
          approvalStale: visitReport.approvedAt !== null,
        }
      : visitReport,
  );
  const writer = new ChildRowWriter(transaction, context.mediaStore);
  await writer.writeDifference(
    tables.visitEntries,
    stored.entries,
    assignPositions(edited.entries),
  );
  await writer.writeSubjectChildren(stored, edited);
}

/** `applyVisitEdit` in a transaction of its own. */
export function changeVisitReport(
  context: AppContext,
  visitReportId: string,
  edit: VisitEdit,
): Promise<void> {
  return context.database.write(transaction =>
    applyVisitEdit(context, transaction, visitReportId, edit),
  );
}
