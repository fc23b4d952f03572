import { z } from 'zod';
import {
  hashSchema,
  idSchema,
  requiredTextSchema,
  timestampSchema,
} from './fieldSchemas';

export const SIGNER_ROLES = ['technician', 'customer'] as const;

/** The coordinate space of `strokesSvg`. */
export const SIGNATURE_VIEW_BOX = { width: 600, height: 300 } as const;

/** Keeps a signature's row far below Android's 2 MB read limit. */
const MAX_STROKES_LENGTH = 200_000;

export const signatureFieldsSchema = z.object({
  signerName: requiredTextSchema,
  role: z.enum(SIGNER_ROLES),
  /** SVG path data with absolute M, L and Q commands. */
  strokesSvg: z
    .string()
    .max(MAX_STROKES_LENGTH)
    .regex(/^M[MLQ\d .-]+$/),
});

/** Exactly one of `recordId` and `visitReportId` is set. */
export const signatureSchema = signatureFieldsSchema.extend({
  id: idSchema,
  recordId: idSchema.nullable(),
  visitReportId: idSchema.nullable(),
  signedContentHash: hashSchema,
  signedAt: timestampSchema,
});

export type SignatureFields = z.infer<typeof signatureFieldsSchema>;
export type Signature = z.infer<typeof signatureSchema>;
