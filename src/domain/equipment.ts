import { z } from 'zod';
import {
  idSchema,
  requiredTextSchema,
  textSchema,
  timestampSchema,
} from './fieldSchemas';

export const equipmentFieldsSchema = z.object({
  customerId: idSchema.nullable(),
  name: requiredTextSchema,
  type: textSchema,
  manufacturer: textSchema,
  model: textSchema,
  serial: textSchema,
  locationText: textSchema,
  /** Private: never printed. */
  notes: textSchema,
});

export const equipmentSchema = equipmentFieldsSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type EquipmentFields = z.infer<typeof equipmentFieldsSchema>;
export type Equipment = z.infer<typeof equipmentSchema>;
