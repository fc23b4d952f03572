import type { VisitParts } from '../../domain/visitDetail';
import { readVisitParts } from '../../repositories/visitDetails';
import type { AppContext } from '../appContext';

export function loadVisitParts(
  context: AppContext,
  visitReportId: string,
): Promise<VisitParts> {
  return readVisitParts(context.database.reader, visitReportId);
}
