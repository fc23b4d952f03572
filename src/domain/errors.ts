/** Each code has a user-facing message under the `errors` translation key. */
export type ErrorCode =
  | 'actionLimit'
  | 'annotationLimit'
  | 'annotationsUnreadable'
  | 'approvalRequired'
  | 'audioNoteLimit'
  | 'backupNewerVersion'
  | 'backupUnreadable'
  | 'billingUnavailable'
  | 'cancelled'
  | 'contentChanged'
  | 'dataUnreadable'
  | 'exportFailed'
  | 'fileUnavailable'
  | 'heicUnsupported'
  | 'imageCorrupt'
  | 'imageEmpty'
  | 'imageFileTooLarge'
  | 'imageTooManyPixels'
  | 'imageUnsupported'
  | 'invalidInput'
  | 'measurementInvalid'
  | 'measurementLimit'
  | 'mixedCustomers'
  | 'notFound'
  | 'offline'
  | 'passwordIncorrect'
  | 'photoLimit'
  | 'proRequired'
  | 'rendererUnavailable'
  | 'reportFailed'
  | 'saveFailed'
  | 'signatureLimit'
  | 'storageFull'
  | 'timeout'
  | 'visitEmpty'
  | 'visitPhotoLimit'
  | 'visitRecordLimit';

export type ErrorDetails = Record<string, string | number>;

/**
 * A failure that the interface can explain. `message` is for developers and
 * holds no user content; `details` fills the translated message.
 */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}
