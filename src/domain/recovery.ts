/** Why stored data could not be opened. */
export type RecoveryReason =
  'keyMissing' | 'databaseUnreadable' | 'newerVersion';

export class StorageOpenError extends Error {
  readonly reason: RecoveryReason;

  constructor(reason: RecoveryReason, message: string) {
    super(message);
    this.name = 'StorageOpenError';
    this.reason = reason;
  }
}
