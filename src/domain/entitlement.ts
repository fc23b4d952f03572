import { z } from 'zod';
import { timestampSchema } from './fieldSchemas';

export const entitlementSchema = z.object({
  proActive: z.boolean(),
  productId: z.string(),
  purchaseToken: z.string(),
  verifiedAt: timestampSchema,
  /** When a successful store query first lacked the purchase. */
  notListedSince: timestampSchema.nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
