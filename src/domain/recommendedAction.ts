import { z } from 'zod';
import {
  calendarDateSchema,
  idSchema,
  positionSchema,
  textSchema,
} from './fieldSchemas';

export const recommendedActionSchema = z.object({
  id: idSchema,
  recordId: idSchema,
  text: textSchema,
  dueDate: calendarDateSchema.nullable(),
  done: z.boolean(),
  position: positionSchema,
});

export type RecommendedAction = z.infer<typeof recommendedActionSchema>;
