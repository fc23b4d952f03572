import { z } from 'zod';
import { idSchema, textSchema, timestampSchema } from './fieldSchemas';

export const audioNoteSchema = z.object({
  id: idSchema,
  recordId: idSchema,
  fileId: idSchema,
  durationSec: z.int().nonnegative(),
  transcript: textSchema,
  createdAt: timestampSchema,
});

export type AudioNote = z.infer<typeof audioNoteSchema>;
