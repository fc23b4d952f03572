import type { AudioNote } from './audioNote';
import { getSeriesKey, type Measurement } from './measurement';
import type { Photo } from './photo';
import type { RecommendedAction } from './recommendedAction';
import type { FieldRecord, RecordSeed } from './record';
import { NO_APPROVAL, type ReportSnapshot } from './report';
import type { Signature } from './signature';
import type { UnreadableRow } from './storedRow';

/** The children that records and visit reports share, oldest first. */
export interface SubjectChildren {
  signatures: Signature[];
  snapshots: ReportSnapshot[];
  /** Child rows of any table that do not decrypt. */
  unreadableRows: UnreadableRow[];
}

/** The parts of a record that an edit can replace. Lists are in order. */
export interface RecordParts extends SubjectChildren {
  record: FieldRecord;
  photos: Photo[];
  audioNotes: AudioNote[];
  measurements: Measurement[];
  actions: RecommendedAction[];
}

type PreviousRecord = Pick<RecordParts, 'record' | 'photos' | 'measurements'>;

export interface RecordDetail extends RecordParts {
  kind: 'record';
  id: string;
  /** In a follow-up: the record that it follows, when that is readable. */
  previous: PreviousRecord | null;
  followUps: FieldRecord[];
  visitReportIds: string[];
}

export function createRecordDetail(
  id: string,
  seed: RecordSeed,
  createdAt: string,
): RecordDetail {
  return {
    kind: 'record',
    id,
    record: {
      ...seed,
      ...NO_APPROVAL,
      id,
      previousRecordId: null,
      finding: '',
      status: 'draft',
      statusChanges: [],
      deadline: null,
      photoCount: 0,
      coverPhoto: null,
      createdAt,
      updatedAt: createdAt,
    },
    photos: [],
    audioNotes: [],
    measurements: [],
    actions: [],
    signatures: [],
    snapshots: [],
    unreadableRows: [],
    previous: null,
    followUps: [],
    visitReportIds: [],
  };
}

/** The earlier photo that `photo` is compared with, if it still exists. */
export function findPairedPhoto(
  { previous }: RecordDetail,
  photo: Photo,
): Photo | null {
  return previous?.photos.find(({ id }) => id === photo.pairedPhotoId) ?? null;
}

/**
 * The earlier reading of `measurement`. Readings that share a label and a unit
 * are matched in order: the second with the second.
 */
export function findPreviousMeasurement(
  { previous, measurements }: RecordDetail,
  measurement: Measurement,
): Measurement | null {
  if (previous === null) {
    return null;
  }
  const seriesKey = getSeriesKey(measurement);
  const isInSeries = (each: Measurement): boolean =>
    getSeriesKey(each) === seriesKey;
  const seriesIndex = measurements
    .filter(isInSeries)
    .findIndex(({ id }) => id === measurement.id);
  const match = previous.measurements.filter(isInSeries)[seriesIndex];
  return match?.value ? match : null;
}
