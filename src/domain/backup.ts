import { z } from 'zod';
import { createTextSchema, timestampSchema } from './fieldSchemas';
import { MAX_TEXT_LENGTH } from './limits';
import type { FieldRecord } from './record';
import type { Settings } from './settings';
import { isReadable, type StoredRow } from './storedRow';

export const MIN_PASSWORD_LENGTH = 8;
const REMINDER_DAY_COUNT = 14;
const DAY_MS = 86_400_000;

/** Keyboards differ in how they compose accents and in character width. */
export function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export const backupPasswordSchema = createTextSchema(MAX_TEXT_LENGTH).refine(
  password =>
    Array.from(normalizePassword(password)).length >= MIN_PASSWORD_LENGTH,
  'tooShort',
);

export const backupFormSchema = z
  .object({ password: backupPasswordSchema, confirmation: z.string() })
  .refine(
    ({ password, confirmation }) =>
      normalizePassword(password) === normalizePassword(confirmation),
    { path: ['confirmation'], message: 'mismatch' },
  );

export const backupManifestSchema = z.object({
  createdAt: timestampSchema,
  appVersion: z.string(),
  /** By table name. */
  rowCounts: z.record(z.string(), z.int().nonnegative()),
});

export type BackupManifest = z.infer<typeof backupManifestSchema>;

/** A file that could not be read and is therefore not in the backup. */
export interface DamagedFile {
  kind: 'photo' | 'audioNote' | 'report' | 'logo';
  /** Of the record or visit report, when that is readable. */
  title: string | null;
  /** A photo's number in its record, when that is readable. */
  photoNumber: number | null;
}

/** `records` is newest first. Dismissing postpones by the same period. */
export function isBackupReminderDue(
  { lastBackupAt, backupReminderDismissedAt }: Settings,
  records: StoredRow<FieldRecord>[],
  now: Date,
): boolean {
  const threshold = new Date(
    now.getTime() - REMINDER_DAY_COUNT * DAY_MS,
  ).toISOString();
  const isRecent = (instant: string | null): boolean =>
    instant !== null && instant > threshold;
  if (isRecent(lastBackupAt) || isRecent(backupReminderDismissedAt)) {
    return false;
  }
  if (lastBackupAt !== null) {
    return records.some(
      record => isReadable(record) && record.updatedAt > lastBackupAt,
    );
  }
  const oldestRecord = records.at(-1);
  return (
    oldestRecord !== undefined &&
    !(isReadable(oldestRecord) && isRecent(oldestRecord.createdAt))
  );
}
