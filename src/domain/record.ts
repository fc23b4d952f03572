import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
  titleSchema,
} from './fieldSchemas';
import { MAX_FINDING_LENGTH } from './limits';
import { photoImageSchema } from './photo';
import { approvalSchema } from './report';

export const SEVERITIES = [
  'info',
  'low',
  'medium',
  'high',
  'critical',
] as const;

export const STATUSES = [
  'draft',
  'open',
  'in_progress',
  'resolved',
  'closed',
] as const;

export const recordSchema = approvalSchema.extend({
  id: idSchema,
  customerId: idSchema.nullable(),
  equipmentId: idSchema.nullable(),
  /** In a follow-up: the record that it follows. */
  previousRecordId: idSchema.nullable(),
  title: titleSchema,
  finding: createTextSchema(MAX_FINDING_LENGTH),
  severity: z.enum(SEVERITIES),
  status: z.enum(STATUSES),
  /** Oldest first. */
  statusChanges: z.array(
    z.object({ status: z.enum(STATUSES), changedAt: timestampSchema }),
  ),
  deadline: calendarDateSchema.nullable(),
  /** Copied from the photo rows, so that a list reads one row per record. */
  photoCount: z.int().nonnegative(),
  coverPhoto: photoImageSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type FieldRecord = z.infer<typeof recordSchema>;
export type Severity = FieldRecord['severity'];
export type Status = FieldRecord['status'];

/** The values that a record starts with. */
export type RecordSeed = Pick<
  FieldRecord,
  'title' | 'severity' | 'customerId' | 'equipmentId'
>;

/**
 * The record that an edit applies to. A new record is stored by its first
 * edit, from `seed`; without `seed` the record must exist.
 */
export interface RecordTarget {
  id: string;
  seed?: RecordSeed;
}

const NEXT_STATUSES: Record<Status, readonly Status[]> = {
  draft: [],
  open: ['in_progress', 'resolved', 'closed'],
  in_progress: ['open', 'resolved', 'closed'],
  resolved: ['open', 'in_progress', 'closed'],
  closed: ['open'],
};

/** The statuses that a user can choose. A draft opens only automatically. */
export function getNextStatuses(status: Status): readonly Status[] {
  return NEXT_STATUSES[status];
}

function isCompleted(status: Status): boolean {
  return status === 'resolved' || status === 'closed';
}

/** `today` is the local calendar date. */
export function isOverdue(
  { deadline, status }: Pick<FieldRecord, 'deadline' | 'status'>,
  today: string,
): boolean {
  return deadline !== null && deadline < today && !isCompleted(status);
}
