import { moveItem } from '../../domain/lists';
import type { VisitEntry } from '../../domain/visitReport';
import type { AppContext } from '../appContext';
import { changeVisitReport } from './changeVisitReport';

export function moveVisitEntry(
  context: AppContext,
  entry: VisitEntry,
  offset: number,
): Promise<void> {
  return changeVisitReport(context, entry.visitReportId, ({ entries }) => ({
    entries: moveItem(entries, entry.id, offset),
  }));
}
