import { ChildRowWriter } from '../../repositories/childRows';
import type { AppContext } from '../appContext';

/** Works on an unreadable visit report too. Its records are kept. */
export function deleteVisitReport(
  context: AppContext,
  visitReportId: string,
): Promise<void> {
  return context.database.write(transaction =>
    new ChildRowWriter(transaction, context.mediaStore).removeSubject({
      kind: 'visit',
      id: visitReportId,
    }),
  );
}
