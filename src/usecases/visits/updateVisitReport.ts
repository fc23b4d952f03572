import type { VisitReport } from '../../domain/visitReport';
import type { AppContext } from '../appContext';
import { changeVisitReport } from './changeVisitReport';

export type VisitFields = Pick<VisitReport, 'title' | 'scope' | 'limitations'>;

export function updateVisitReport(
  context: AppContext,
  visitReportId: string,
  changes: Partial<VisitFields>,
): Promise<void> {
  return changeVisitReport(context, visitReportId, ({ visitReport }) => ({
    visitReport: { ...visitReport, ...changes },
  }));
}
