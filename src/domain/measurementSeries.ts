import { sortByPosition } from './lists';
import {
  getSeriesKey,
  type MeasuredValue,
  type Measurement,
} from './measurement';
import type { FieldRecord } from './record';

export interface Reading {
  id: string;
  recordId: string;
  recordTitle: string;
  /** The creation time of the record. */
  measuredAt: string;
  value: MeasuredValue;
}

export interface MeasurementSeries {
  /** The `getSeriesKey` of its readings. */
  id: string;
  /** As spelled in the latest reading. */
  label: string;
  unit: string;
  /** Oldest first, and never empty. */
  readings: Reading[];
}

/** From 0 to 1, with the origin at the earliest time and the lowest value. */
export interface ChartPoint {
  reading: Reading;
  x: number;
  y: number;
}

/**
 * One series per label and unit, in order of first use. `records` are oldest
 * first. A measurement without a value is left out.
 */
export function buildMeasurementSeries(
  records: FieldRecord[],
  measurements: Measurement[],
): MeasurementSeries[] {
  const measurementsByRecordId = new Map<string, Measurement[]>(
    records.map(({ id }) => [id, []]),
  );
  for (const measurement of sortByPosition(measurements)) {
    measurementsByRecordId.get(measurement.recordId)?.push(measurement);
  }

  const seriesByKey = new Map<string, MeasurementSeries>();
  for (const record of records) {
    for (const measurement of measurementsByRecordId.get(record.id) ?? []) {
      const { id, label, unit, value } = measurement;
      if (value === null) {
        continue;
      }
      const key = getSeriesKey(measurement);
      const readings = seriesByKey.get(key)?.readings ?? [];
      readings.push({
        id,
        recordId: record.id,
        recordTitle: record.title,
        measuredAt: record.createdAt,
        value,
      });
      seriesByKey.set(key, {
        id: key,
        label: label.trim(),
        unit: unit.trim(),
        readings,
      });
    }
  }
  return [...seriesByKey.values()];
}

/** Equal values all map to the middle. */
function scaleToUnitRange(values: number[]): number[] {
  const min = Math.min(...values);
  const range = Math.max(...values) - min;
  return values.map(value => (range === 0 ? 0.5 : (value - min) / range));
}

export function getChartPoints(readings: Reading[]): ChartPoint[] {
  const xs = scaleToUnitRange(
    readings.map(({ measuredAt }) => Date.parse(measuredAt)),
  );
  const ys = scaleToUnitRange(readings.map(({ value }) => value.number));
  return readings.map((reading, index) => ({
    reading,
    x: xs[index],
    y: ys[index],
  }));
}
