import type { Equipment } from './equipment';
import type { FieldRecord, Status } from './record';
import type { ReportSnapshot, ReportSubject } from './report';
import { isReadable, type StoredRow } from './storedRow';
import type { VisitReport } from './visitReport';

export interface CustomerReports {
  visitReports: VisitReport[];
  snapshots: ReportSnapshot[];
}

export type HistoryEvent = {
  id: string;
  occurredAt: string;
  /** The id of the record, equipment or visit report. */
  subjectId: string;
  subjectTitle: string;
} & (
  | { kind: 'recordCreated' | 'equipmentAdded' | 'visitCreated' }
  | { kind: 'statusChanged'; status: Status }
  | {
      kind: 'reportApproved';
      subjectKind: ReportSubject['kind'];
      reportNumber: string;
      revision: number;
    }
);

function createCreationEvent(
  kind: 'recordCreated' | 'equipmentAdded' | 'visitCreated',
  { id, createdAt }: { id: string; createdAt: string },
  subjectTitle: string,
): HistoryEvent {
  return { kind, id, occurredAt: createdAt, subjectId: id, subjectTitle };
}

/** Omits the first status change: a draft opens automatically. */
function getRecordEvents(record: FieldRecord): HistoryEvent[] {
  return [
    createCreationEvent('recordCreated', record, record.title),
    ...record.statusChanges
      .slice(1)
      .map(({ status, changedAt }, index): HistoryEvent => ({
        kind: 'statusChanged',
        id: `${record.id}/${index}`,
        occurredAt: changedAt,
        subjectId: record.id,
        subjectTitle: record.title,
        status,
      })),
  ];
}

function getApprovalEvents(
  snapshots: ReportSnapshot[],
  subjects: (FieldRecord | VisitReport)[],
): HistoryEvent[] {
  const subjectsById = new Map(subjects.map(subject => [subject.id, subject]));
  return snapshots.flatMap((snapshot): HistoryEvent[] => {
    const { id, recordId, visitReportId, reportNumber, revision } = snapshot;
    const subject = subjectsById.get(recordId ?? visitReportId ?? '');
    if (!subject) {
      return [];
    }
    return [
      {
        kind: 'reportApproved',
        id,
        occurredAt: snapshot.createdAt,
        subjectId: subject.id,
        subjectTitle: subject.title,
        subjectKind: recordId === null ? 'visit' : 'record',
        reportNumber,
        revision,
      },
    ];
  });
}

/** Newest first. At equal times, an event precedes the ones that it follows from. */
export function buildCustomerHistory(
  recordRows: StoredRow<FieldRecord>[],
  equipmentRows: StoredRow<Equipment>[],
  { visitReports, snapshots }: CustomerReports,
): HistoryEvent[] {
  const records = recordRows.filter(isReadable);
  return [
    ...equipmentRows
      .filter(isReadable)
      .map(row => createCreationEvent('equipmentAdded', row, row.name)),
    ...records.flatMap(getRecordEvents),
    ...visitReports.map(row =>
      createCreationEvent('visitCreated', row, row.title),
    ),
    ...getApprovalEvents(snapshots, [...records, ...visitReports]),
  ]
    .map(event => ({ event, time: Date.parse(event.occurredAt) }))
    .reverse()
    .sort((first, second) => second.time - first.time)
    .map(({ event }) => event);
}
