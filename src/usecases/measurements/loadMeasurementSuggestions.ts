import type { MeasurementSuggestion } from '../../domain/measurementSuggestions';
import { isReadable } from '../../domain/storedRow';
import { tables } from '../../repositories/tables';
import type { AppContext } from '../appContext';

/** Labels are encrypted, so the cost is bounded by reading only recent rows. */
export const SUGGESTION_ROW_LIMIT = 200;

/** The labels and units in records other than `recordId`, newest first. */
export async function loadMeasurementSuggestions(
  context: AppContext,
  recordId: string,
): Promise<MeasurementSuggestion[]> {
  const rows = await context.database.reader.select(
    tables.measurements,
    'WHERE recordId != ? ORDER BY sequence DESC LIMIT ?',
    [recordId, SUGGESTION_ROW_LIMIT],
  );
  return rows
    .filter(isReadable)
    .map(({ label, unit }) => ({ label: label.trim(), unit: unit.trim() }));
}
