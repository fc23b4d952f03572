import { AppError } from './errors';
import { COUNT_LIMITS, createLimitError } from './limits';
import type { Photo } from './photo';
import { findPairedPhoto, type RecordDetail } from './recordDetail';

/** In print order. A follow-up also prints the earlier photo of each pair. */
export function getPrintedPhotos(records: RecordDetail[]): Photo[] {
  return records.flatMap(detail =>
    detail.photos.flatMap(photo => {
      const pairedPhoto = findPairedPhoto(detail, photo);
      return pairedPhoto ? [pairedPhoto, photo] : [photo];
    }),
  );
}

/**
 * The reason why `records` cannot form one visit report, or null. "No customer"
 * counts as a customer, so that no record prints under another one's name.
 */
export function findVisitError(records: RecordDetail[]): AppError | null {
  if (records.length === 0) {
    return new AppError('visitEmpty', 'A visit report needs recordCount > 0');
  }
  if (records.length > COUNT_LIMITS.visitRecordLimit) {
    return createLimitError('visitRecordLimit');
  }
  if (new Set(records.map(({ record }) => record.customerId)).size > 1) {
    return new AppError('mixedCustomers', 'Records differ in customerId');
  }
  if (getPrintedPhotos(records).length > COUNT_LIMITS.visitPhotoLimit) {
    return createLimitError('visitPhotoLimit');
  }
  return null;
}
