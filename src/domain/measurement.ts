import { z } from 'zod';
import { idSchema, positionSchema, textSchema } from './fieldSchemas';
import { LANGUAGES } from './languages';

export const measuredValueSchema = z.object({
  comparator: z.enum(['<', '>']).nullable(),
  number: z.number(),
  /** The typed precision: 2 for `0.50`. */
  fractionDigitCount: z.int().nonnegative(),
});

export const measurementSchema = z.object({
  id: idSchema,
  recordId: idSchema,
  label: textSchema,
  /** Exactly as typed, valid or not. */
  valueText: textSchema,
  inputLanguage: z.enum(LANGUAGES),
  /** Null while `valueText` is invalid or ambiguous, or `unit` is empty. */
  value: measuredValueSchema.nullable(),
  unit: textSchema,
  position: positionSchema,
});

export type MeasuredValue = z.infer<typeof measuredValueSchema>;
export type Measurement = z.infer<typeof measurementSchema>;

/** Measurements with equal keys are readings of the same quantity. */
export function getSeriesKey({
  label,
  unit,
}: Pick<Measurement, 'label' | 'unit'>): string {
  // A unit keeps its case: mΩ and MΩ differ. NFKC merges the two µ and Ω forms.
  return `${label.trim().toLowerCase()}\n${unit.trim()}`.normalize('NFKC');
}

/** "> 0.50", with the typed precision and without the unit. */
export function formatMeasuredValue(
  { comparator, number, fractionDigitCount }: MeasuredValue,
  formatDecimal: (value: number, fractionDigitCount: number) => string,
  comparatorSeparator = ' ',
): string {
  const digits = formatDecimal(number, fractionDigitCount);
  return comparator ? comparator + comparatorSeparator + digits : digits;
}
