import { z } from 'zod';
import {
  idSchema,
  positionSchema,
  textSchema,
  timestampSchema,
  titleSchema,
} from './fieldSchemas';
import { approvalSchema } from './report';

/** A visit report's customer is the customer of its records. */
export const visitReportSchema = approvalSchema.extend({
  id: idSchema,
  title: titleSchema,
  scope: textSchema,
  limitations: textSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** Includes one record in one visit report. */
export const visitEntrySchema = z.object({
  id: idSchema,
  visitReportId: idSchema,
  recordId: idSchema,
  position: positionSchema,
});

export type VisitReport = z.infer<typeof visitReportSchema>;
export type VisitEntry = z.infer<typeof visitEntrySchema>;
