import { z } from 'zod';
import { idSchema, requiredTextSchema, textSchema } from './fieldSchemas';

export const businessProfileFieldsSchema = z.object({
  companyName: requiredTextSchema,
  address: textSchema,
  phone: textSchema,
  email: textSchema,
});

export const businessProfileSchema = businessProfileFieldsSchema.extend({
  /** A JPEG without metadata, composited on white. */
  logo: z
    .object({
      fileId: idSchema,
      width: z.int().positive(),
      height: z.int().positive(),
    })
    .nullable(),
});

export type BusinessProfileFields = z.infer<typeof businessProfileFieldsSchema>;
export type BusinessProfile = z.infer<typeof businessProfileSchema>;
