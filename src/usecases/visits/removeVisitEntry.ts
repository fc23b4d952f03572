import { removeItem } from '../../domain/lists';
import type { VisitEntry } from '../../domain/visitReport';
import type { AppContext } from '../appContext';
import { changeVisitReport } from './changeVisitReport';

/** The record itself is kept. */
export function removeVisitEntry(
  context: AppContext,
  entry: VisitEntry,
): Promise<void> {
  return changeVisitReport(context, entry.visitReportId, ({ entries }) => ({
    entries: removeItem(entries, entry.id),
  }));
}
