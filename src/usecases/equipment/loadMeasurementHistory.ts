import {
  buildMeasurementSeries,
  type MeasurementSeries,
} from '../../domain/measurementSeries';
import { isReadable } from '../../domain/storedRow';
import { tables } from '../../repositories/tables';
import type { AppContext } from '../appContext';

export function loadMeasurementHistory(
  context: AppContext,
  equipmentId: string,
): Promise<MeasurementSeries[]> {
  return context.database.read(async reader => {
    const records = await reader.select(
      tables.records,
      'WHERE equipmentId = ? ORDER BY sequence',
      [equipmentId],
    );
    const measurements = await reader.select(
      tables.measurements,
      'WHERE recordId IN (SELECT id FROM records WHERE equipmentId = ?)',
      [equipmentId],
    );
    return buildMeasurementSeries(
      records.filter(isReadable),
      measurements.filter(isReadable),
    );
  });
}
