import { z } from 'zod';
import { hashSchema, idSchema, timestampSchema } from './fieldSchemas';
import { LANGUAGES } from './languages';

/** What a report is about, and what signatures and snapshots belong to. */
export interface ReportSubject {
  kind: 'record' | 'visit';
  id: string;
}

export const reportOptionsSchema = z.object({
  language: z.enum(LANGUAGES),
  paperSize: z.enum(['a4', 'letter']),
  photoQuality: z.enum(['standard', 'high']),
  photosPerRow: z.literal([1, 2]),
});

/** The fields that records and visit reports share. */
export const approvalSchema = z.object({
  /** Such as `2027-0042`. Assigned at the first preview. */
  reportNumber: z.string().nullable(),
  approvedAt: timestampSchema.nullable(),
  approvalStale: z.boolean(),
});

/** An approved PDF. Exactly one of `recordId` and `visitReportId` is set. */
export const reportSnapshotSchema = z.object({
  id: idSchema,
  recordId: idSchema.nullable(),
  visitReportId: idSchema.nullable(),
  fileId: idSchema,
  contentHash: hashSchema,
  /** Covers the printed customer, equipment and company details. */
  referenceDataHash: hashSchema,
  businessProfileIncluded: z.boolean(),
  reportNumber: z.string(),
  revision: z.int().positive(),
  options: reportOptionsSchema,
  pageCount: z.int().positive(),
  byteCount: z.int().positive(),
  createdAt: timestampSchema,
});

/** The last report number assigned in the year whose digits are `id`. */
export const reportCounterSchema = z.object({
  id: z.string().regex(/^\d{4}$/),
  lastNumber: z.int().nonnegative(),
});

export type ReportOptions = z.infer<typeof reportOptionsSchema>;
export type Approval = z.infer<typeof approvalSchema>;
export type ReportSnapshot = z.infer<typeof reportSnapshotSchema>;
export type ReportCounter = z.infer<typeof reportCounterSchema>;

export const NO_APPROVAL: Approval = {
  reportNumber: null,
  approvedAt: null,
  approvalStale: false,
};

export function isApprovalCurrent(approval: Approval): boolean {
  return approval.approvedAt !== null && !approval.approvalStale;
}

/** The link columns of a signature or a snapshot that belongs to `subject`. */
export function getSubjectLinks(
  subject: ReportSubject,
): Pick<ReportSnapshot, 'recordId' | 'visitReportId'> {
  return subject.kind === 'record'
    ? { recordId: subject.id, visitReportId: null }
    : { recordId: null, visitReportId: subject.id };
}
