import type { RowReader } from '../database/RowReader';
import { sortByPosition } from '../domain/lists';
import type { RecordDetail } from '../domain/recordDetail';
import type { ReportSubject } from '../domain/report';
import { isReadable, isUnreadable, requireReadable } from '../domain/storedRow';
import type {
  SubjectDetail,
  VisitDetail,
  VisitParts,
} from '../domain/visitDetail';
import { findRecordDetail, readRecordDetail } from './recordDetails';
import { tables } from './tables';

const RELATIONS = {
  visitReports: { table: tables.visitReports, column: 'id' },
  entries: { table: tables.visitEntries, column: 'visitReportId' },
  signatures: { table: tables.signatures, column: 'visitReportId' },
  snapshots: { table: tables.reportSnapshots, column: 'visitReportId' },
};

/** One statement: the included records are not read. */
export async function readVisitParts(
  reader: RowReader,
  visitReportId: string,
): Promise<VisitParts> {
  const { visitReports, ...children } = await reader.selectRelated(
    RELATIONS,
    visitReportId,
  );
  return {
    visitReport: requireReadable(
      visitReports[0],
      `visitReportId=${visitReportId}`,
    ),
    entries: sortByPosition(children.entries.filter(isReadable)),
    signatures: children.signatures.filter(isReadable),
    snapshots: children.snapshots.filter(isReadable),
    unreadableRows: Object.values(children).flat().filter(isUnreadable),
  };
}

export async function readVisitDetail(
  reader: RowReader,
  visitReportId: string,
): Promise<VisitDetail> {
  const parts = await readVisitParts(reader, visitReportId);
  const records: RecordDetail[] = [];
  for (const { recordId } of parts.entries) {
    const detail = await findRecordDetail(reader, recordId);
    if (detail && isReadable(detail)) {
      records.push(detail);
    }
  }
  return { ...parts, kind: 'visit', id: visitReportId, records };
}

export function readSubjectDetail(
  reader: RowReader,
  subject: ReportSubject,
): Promise<SubjectDetail> {
  return subject.kind === 'record'
    ? readRecordDetail(reader, subject.id)
    : readVisitDetail(reader, subject.id);
}
