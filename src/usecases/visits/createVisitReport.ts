import { NO_APPROVAL } from '../../domain/report';
import { createId } from '../../encryption/primitives';
import { tables } from '../../repositories/tables';
import { getTimestamp, type AppContext } from '../appContext';
import { appendVisitRecords } from './addVisitRecords';

/** Resolves to the new id. Stores nothing when the records cannot be combined. */
export function createVisitReport(
  context: AppContext,
  title: string,
  recordIds: string[],
): Promise<string> {
  const id = createId(context.services);
  const now = getTimestamp(context);
  return context.database.write(async transaction => {
    await transaction.insert(tables.visitReports, {
      ...NO_APPROVAL,
      id,
      title,
      scope: '',
      limitations: '',
      createdAt: now,
      updatedAt: now,
    });
    await appendVisitRecords(context, transaction, id, recordIds);
    return id;
  });
}
