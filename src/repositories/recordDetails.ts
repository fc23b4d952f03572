import type { RowReader } from '../database/RowReader';
import { sortByPosition } from '../domain/lists';
import type { RecordDetail } from '../domain/recordDetail';
import {
  isReadable,
  isUnreadable,
  requireReadable,
  type StoredRow,
} from '../domain/storedRow';
import { tables } from './tables';

const RELATIONS = {
  records: { table: tables.records, column: 'id' },
  photos: { table: tables.photos, column: 'recordId' },
  audioNotes: { table: tables.audioNotes, column: 'recordId' },
  measurements: { table: tables.measurements, column: 'recordId' },
  actions: { table: tables.actions, column: 'recordId' },
  signatures: { table: tables.signatures, column: 'recordId' },
  snapshots: { table: tables.reportSnapshots, column: 'recordId' },
  visitEntries: { table: tables.visitEntries, column: 'recordId' },
  followUps: { table: tables.records, column: 'previousRecordId' },
};

async function readPreviousRecord(
  reader: RowReader,
  recordId: string,
): Promise<RecordDetail['previous']> {
  const { records, photos, measurements } = RELATIONS;
  const rows = await reader.selectRelated(
    { records, photos, measurements },
    recordId,
  );
  const [record] = rows.records.filter(isReadable);
  if (!record) {
    return null;
  }
  return {
    record,
    photos: sortByPosition(rows.photos.filter(isReadable)),
    measurements: sortByPosition(rows.measurements.filter(isReadable)),
  };
}

/** One statement, or two for a follow-up. Null when the record is absent. */
export async function findRecordDetail(
  reader: RowReader,
  recordId: string,
): Promise<StoredRow<RecordDetail> | null> {
  const { records, followUps, visitEntries, ...children } =
    await reader.selectRelated(RELATIONS, recordId);
  const [record] = records;
  if (!record || !isReadable(record)) {
    return record ?? null;
  }
  const { previousRecordId } = record;
  return {
    kind: 'record',
    id: record.id,
    record,
    photos: sortByPosition(children.photos.filter(isReadable)),
    audioNotes: children.audioNotes.filter(isReadable),
    measurements: sortByPosition(children.measurements.filter(isReadable)),
    actions: sortByPosition(children.actions.filter(isReadable)),
    signatures: children.signatures.filter(isReadable),
    snapshots: children.snapshots.filter(isReadable),
    unreadableRows: Object.values(children).flat().filter(isUnreadable),
    previous: previousRecordId
      ? await readPreviousRecord(reader, previousRecordId)
      : null,
    followUps: followUps.filter(isReadable),
    visitReportIds: visitEntries
      .filter(isReadable)
      .map(entry => entry.visitReportId),
  };
}

export async function readRecordDetail(
  reader: RowReader,
  recordId: string,
): Promise<RecordDetail> {
  return requireReadable(
    await findRecordDetail(reader, recordId),
    `recordId=${recordId}`,
  );
}
