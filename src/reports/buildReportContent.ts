import type { TableName } from '../database/table';
import type { Photo } from '../domain/photo';
import {
  findPairedPhoto,
  findPreviousMeasurement,
  type RecordDetail,
  type SubjectChildren,
} from '../domain/recordDetail';
import { isMeasurementBlank } from '../domain/reportRules';
import {
  getSubjectEntity,
  type SubjectDetail,
  type VisitDetail,
} from '../domain/visitDetail';
import type { ReferenceData } from './referenceData';
import type {
  PhotoContent,
  PhotoImageContent,
  RecordContent,
  ReportContent,
  ReportIdentity,
  ReportImage,
  SectionContent,
  SignatureContent,
  VisitContent,
} from './reportContent';

export interface ReportInput {
  detail: SubjectDetail;
  referenceData: ReferenceData;
  identity: ReportIdentity;
  /** The hashes in the `signature` scope, by record or visit report id. */
  signedContentHashes: Map<string, string>;
  /** By photo id. An unreadable photo has no entry. */
  photoImages: Map<string, PhotoImageContent>;
  logo: ReportImage | null;
}

const UNREADABLE_PHOTO: PhotoContent = {
  image: null,
  caption: '',
  createdAt: null,
  before: null,
};

function countUnreadableRows(
  { unreadableRows }: SubjectChildren,
  tableName: TableName,
): number {
  return unreadableRows.filter(row => row.tableName === tableName).length;
}

function buildSignatures(
  input: ReportInput,
  detail: SubjectDetail,
): SectionContent<SignatureContent> {
  const currentHash = input.signedContentHashes.get(detail.id);
  return {
    items: detail.signatures.map(signature => ({
      ...signature,
      isOutdated: signature.signedContentHash !== currentHash,
    })),
    unreadableCount: countUnreadableRows(detail, 'signatures'),
  };
}

function buildPhotos(input: ReportInput, detail: RecordDetail): PhotoContent[] {
  const buildPhoto = (photo: Photo, before: Photo | null): PhotoContent => ({
    image: input.photoImages.get(photo.id) ?? null,
    caption: photo.caption.trim(),
    createdAt: photo.createdAt,
    before: before && buildPhoto(before, null),
  });
  const photos: PhotoContent[] = [];
  let unreadableCount = countUnreadableRows(detail, 'photos');
  for (const photo of detail.photos) {
    // An unreadable row has no position, but leaves a gap in the others'.
    while (unreadableCount > 0 && photos.length < photo.position) {
      photos.push(UNREADABLE_PHOTO);
      unreadableCount -= 1;
    }
    photos.push(buildPhoto(photo, findPairedPhoto(detail, photo)));
  }
  return photos.concat(Array(unreadableCount).fill(UNREADABLE_PHOTO));
}

function buildRecord(input: ReportInput, detail: RecordDetail): RecordContent {
  const { record, previous } = detail;
  return {
    record,
    equipment: record.equipmentId
      ? input.referenceData.equipmentById[record.equipmentId]
      : null,
    previousRecord: record.previousRecordId
      ? (previous?.record ?? 'unreadable')
      : null,
    measurements: {
      items: detail.measurements
        .filter(measurement => !isMeasurementBlank(measurement))
        .map(measurement => ({
          ...measurement,
          previousValue:
            findPreviousMeasurement(detail, measurement)?.value ?? null,
        })),
      unreadableCount: countUnreadableRows(detail, 'measurements'),
    },
    actions: {
      items: detail.actions.filter(({ text }) => text.trim() !== ''),
      unreadableCount: countUnreadableRows(detail, 'actions'),
    },
    audioNotes: {
      items: detail.audioNotes,
      unreadableCount: countUnreadableRows(detail, 'audioNotes'),
    },
    photos: buildPhotos(input, detail),
    signatures: buildSignatures(input, detail),
  };
}

function buildVisit(input: ReportInput, detail: VisitDetail): VisitContent {
  const records = detail.entries.map(({ recordId }) => {
    const record = detail.records.find(({ id }) => id === recordId);
    return record ? buildRecord(input, record) : null;
  });
  return {
    scope: detail.visitReport.scope,
    limitations: detail.visitReport.limitations,
    records: records.concat(
      Array(countUnreadableRows(detail, 'visitEntries')).fill(null),
    ),
    signatures: buildSignatures(input, detail),
  };
}

function countRecordGaps(content: RecordContent | null): number {
  if (content === null) {
    return 1;
  }
  const { measurements, actions, audioNotes, signatures, photos } = content;
  return (
    measurements.unreadableCount +
    actions.unreadableCount +
    audioNotes.unreadableCount +
    signatures.unreadableCount +
    photos.filter(({ image }) => image === null).length +
    photos.filter(({ before }) => before?.image === null).length +
    Number(content.equipment === 'unreadable') +
    Number(content.previousRecord === 'unreadable')
  );
}

function countBodyGaps(body: ReportContent['body']): number {
  return body.kind === 'record'
    ? countRecordGaps(body)
    : body.records.reduce(
        (gapCount, record) => gapCount + countRecordGaps(record),
        body.signatures.unreadableCount,
      );
}

export function buildReportContent(input: ReportInput): ReportContent {
  const { detail, logo } = input;
  const { company, customer } = input.referenceData;
  const body: ReportContent['body'] =
    detail.kind === 'record'
      ? { kind: 'record', ...buildRecord(input, detail) }
      : { kind: 'visit', ...buildVisit(input, detail) };
  return {
    ...input.identity,
    title: getSubjectEntity(detail).title,
    company: company && { ...company, logo },
    customer,
    body,
    unreadableCount:
      countBodyGaps(body) +
      Number(customer === 'unreadable') +
      Number(Boolean(company?.logo) && logo === null),
  };
}
