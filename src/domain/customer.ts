import { z } from 'zod';
import {
  idSchema,
  requiredTextSchema,
  textSchema,
  timestampSchema,
} from './fieldSchemas';

export const CUSTOMER_KINDS = ['company', 'household'] as const;

export const customerFieldsSchema = z.object({
  kind: z.enum(CUSTOMER_KINDS),
  name: requiredTextSchema,
  contactName: textSchema,
  address: textSchema,
  phone: textSchema,
  email: textSchema,
  /** Private: never printed. */
  notes: textSchema,
});

export const customerSchema = customerFieldsSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type CustomerFields = z.infer<typeof customerFieldsSchema>;
export type Customer = z.infer<typeof customerSchema>;
