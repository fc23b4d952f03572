import { assertWithinLimit } from './limits';
import { assignPositions } from './lists';
import { getPhotoImage } from './photo';
import type { RecordDetail } from './recordDetail';

/**
 * Completes an edit that turned `stored` into `edited`: checks the limits and
 * sets the positions, the list fields, the automatic status and its history.
 */
export function deriveRecordFields(
  stored: RecordDetail,
  edited: RecordDetail,
  changedAt: string,
): RecordDetail {
  const { record, photos } = edited;
  assertWithinLimit('photoLimit', photos.length);
  assertWithinLimit('audioNoteLimit', edited.audioNotes.length);
  assertWithinLimit('measurementLimit', edited.measurements.length);
  assertWithinLimit('actionLimit', edited.actions.length);
  assertWithinLimit('signatureLimit', edited.signatures.length);

  const hasObservation = record.finding.trim() !== '' || photos.length > 0;
  const status =
    record.status === 'draft' && hasObservation ? 'open' : record.status;

  return {
    ...edited,
    record: {
      ...record,
      status,
      statusChanges:
        status === stored.record.status
          ? record.statusChanges
          : [...record.statusChanges, { status, changedAt }],
      photoCount: photos.length,
      coverPhoto: photos.length > 0 ? getPhotoImage(photos[0]) : null,
    },
    photos: assignPositions(photos),
    measurements: assignPositions(edited.measurements),
    actions: assignPositions(edited.actions),
  };
}
