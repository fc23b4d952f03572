import type { Measurement } from './measurement';
import type { Photo } from './photo';
import {
  findPairedPhoto,
  findPreviousMeasurement,
  type RecordDetail,
} from './recordDetail';
import type { Signature } from './signature';
import type { VisitParts } from './visitDetail';

// Stored hashes cover these forms: changing one makes existing approvals stale.
// They are arrays so that no object's key order can affect a hash.

/**
 * An approval covers everything. A signature omits what moves on after the
 * visit: the status, the completion of actions and the other signatures.
 */
export type ContentScope = 'approval' | 'signature';

function describePhoto(photo: Photo | null): unknown {
  return photo && [photo.id, photo.rotation, photo.annotationsHash];
}

/** The earlier caption is printed too. An empty one adds no element. */
function describePairedPhoto(photo: Photo | null): unknown {
  return photo?.caption
    ? [describePhoto(photo), photo.caption]
    : describePhoto(photo);
}

function describeMeasurement(measurement: Measurement | null): unknown {
  if (measurement === null) {
    return null;
  }
  const { id, label, valueText, value, unit } = measurement;
  const parsed = value && [
    value.comparator,
    value.number,
    value.fractionDigitCount,
  ];
  return [id, label, valueText, parsed, unit];
}

function describeSignature(signature: Signature): unknown {
  const { id, signerName, role, strokesSvg, signedAt } = signature;
  return [id, signerName, role, strokesSvg, signedAt];
}

export function serializeRecord(
  detail: RecordDetail,
  scope: ContentScope,
): string {
  const { record, previous } = detail;
  const signedContent = [
    record.id,
    record.customerId,
    record.equipmentId,
    record.title,
    record.finding,
    record.severity,
    record.deadline,
    record.createdAt,
    record.previousRecordId,
    previous?.record.title ?? null,
    detail.photos.map(photo => [
      describePhoto(photo),
      photo.caption,
      describePairedPhoto(findPairedPhoto(detail, photo)),
    ]),
    detail.audioNotes.map(({ id, durationSec, transcript }) => [
      id,
      durationSec,
      transcript,
    ]),
    detail.measurements.map(measurement => [
      describeMeasurement(measurement),
      describeMeasurement(findPreviousMeasurement(detail, measurement)),
    ]),
    detail.actions.map(({ id, text, dueDate }) => [id, text, dueDate]),
  ];
  if (scope === 'signature') {
    return JSON.stringify(signedContent);
  }
  return JSON.stringify([
    signedContent,
    record.status,
    detail.actions.map(({ done }) => done),
    detail.signatures.map(describeSignature),
  ]);
}

/** `recordHashes` are the included records' hashes in the same `scope`. */
export function serializeVisit(
  { visitReport, entries, signatures }: VisitParts,
  recordHashes: string[],
  scope: ContentScope,
): string {
  return JSON.stringify([
    visitReport.id,
    visitReport.title,
    visitReport.scope,
    visitReport.limitations,
    entries.map(({ recordId }) => recordId),
    recordHashes,
    scope === 'approval' ? signatures.map(describeSignature) : null,
  ]);
}
