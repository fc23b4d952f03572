import { removeItem } from '../../domain/lists';
import type { ReportSubject } from '../../domain/report';
import type { AppContext } from '../appContext';
import { applySubjectEdit } from '../approval/applySubjectEdit';

export function deleteUnreadableRow(
  context: AppContext,
  subject: ReportSubject,
  rowId: string,
): Promise<void> {
  return context.database.write(transaction =>
    applySubjectEdit(context, transaction, subject, ({ unreadableRows }) => ({
      unreadableRows: removeItem(unreadableRows, rowId),
    })),
  );
}
