import type { ReportSubject } from '../../domain/report';
import type { SubjectDetail } from '../../domain/visitDetail';
import { readSubjectDetail } from '../../repositories/visitDetails';
import type { AppContext } from '../appContext';

export function loadSubjectDetail(
  context: AppContext,
  subject: ReportSubject,
): Promise<SubjectDetail> {
  return context.database.read(reader => readSubjectDetail(reader, subject));
}
