import { z } from 'zod';
import { fitsLength, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from './limits';

/** Ids become file names, so nothing but a UUID is accepted. */
export const idSchema = z.uuid();
/** A UTC instant as `Date.toISOString` writes it. */
export const timestampSchema = z.iso.datetime();
/** `YYYY-MM-DD`, with no time zone. */
export const calendarDateSchema = z.iso.date();
export const hashSchema = z.string().regex(/^[0-9a-f]{64}$/);
export const positionSchema = z.int().nonnegative();

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().refine(text => fitsLength(text, maxLength), 'tooLong');
}

function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine(
    text => text.trim() !== '',
    'required',
  );
}

/** Optional text is stored as an empty string. */
export const textSchema = createTextSchema(MAX_TEXT_LENGTH);
export const requiredTextSchema = createRequiredTextSchema(MAX_TEXT_LENGTH);
export const titleSchema = createRequiredTextSchema(MAX_TITLE_LENGTH);
