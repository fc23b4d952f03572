import { AppError } from '../../domain/errors';
import { removeItem } from '../../domain/lists';
import type { ReportSnapshot, ReportSubject } from '../../domain/report';
import type { AppContext } from '../appContext';
import { applySubjectEdit } from '../approval/applySubjectEdit';

export function loadRevisionBytes(
  context: AppContext,
  snapshot: ReportSnapshot,
): Promise<Uint8Array> {
  return context.mediaStore.readFile(snapshot.fileId);
}

/** The latest revision stays: it carries the approval and the revision number. */
export function deleteRevision(
  context: AppContext,
  subject: ReportSubject,
  snapshotId: string,
): Promise<void> {
  return context.database.write(transaction =>
    applySubjectEdit(context, transaction, subject, ({ snapshots }) => {
      if (snapshots.at(-1)?.id === snapshotId) {
        throw new AppError(
          'invalidInput',
          `snapshotId=${snapshotId} is the latest revision`,
        );
      }
      return { snapshots: removeItem(snapshots, snapshotId) };
    }),
  );
}
