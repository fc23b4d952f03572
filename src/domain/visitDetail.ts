import type { RecordDetail, SubjectChildren } from './recordDetail';
import type { Approval } from './report';
import type { VisitEntry, VisitReport } from './visitReport';

/** The parts of a visit report that an edit can replace. */
export interface VisitParts extends SubjectChildren {
  visitReport: VisitReport;
  entries: VisitEntry[];
}

export interface VisitDetail extends VisitParts {
  kind: 'visit';
  id: string;
  /** The readable records of `entries`, in the same order. */
  records: RecordDetail[];
}

/** A `ReportSubject` with everything that its content hash covers. */
export type SubjectDetail = RecordDetail | VisitDetail;

export function getSubjectEntity(
  detail: SubjectDetail,
): Approval & { id: string; title: string } {
  return detail.kind === 'record' ? detail.record : detail.visitReport;
}

export function getSubjectRecords(detail: SubjectDetail): RecordDetail[] {
  return detail.kind === 'record' ? [detail] : detail.records;
}
