import type { Language } from '../../domain/languages';
import { moveItem, removeItem, updateItem } from '../../domain/lists';
import type { Measurement } from '../../domain/measurement';
import { parseMeasuredValue } from '../../domain/parseMeasuredValue';
import type { RecordTarget } from '../../domain/record';
import type { RecordDetail } from '../../domain/recordDetail';
import { createId } from '../../encryption/primitives';
import type { AppContext } from '../appContext';
import { changeRecord } from '../records/changeRecord';

export type MeasurementInput = Pick<
  Measurement,
  'label' | 'valueText' | 'inputLanguage' | 'unit'
>;

type MeasurementKey = Pick<Measurement, 'id' | 'recordId'>;

/** Appends an empty measurement and resolves to its id. */
export async function addMeasurement(
  context: AppContext,
  target: RecordTarget,
  inputLanguage: Language,
): Promise<string> {
  const id = createId(context.services);
  await changeRecord(context, target, ({ measurements }) => ({
    measurements: [
      ...measurements,
      {
        id,
        recordId: target.id,
        label: '',
        valueText: '',
        inputLanguage,
        value: null,
        unit: '',
        position: measurements.length,
      },
    ],
  }));
  return id;
}

/** Stores the text as typed, and a value only when it is valid and has a unit. */
export function updateMeasurement(
  context: AppContext,
  { id, recordId }: MeasurementKey,
  { label, valueText, inputLanguage, unit }: MeasurementInput,
): Promise<RecordDetail> {
  const parsed = parseMeasuredValue(valueText, inputLanguage);
  const value =
    parsed.status === 'valid' && unit.trim() !== '' ? parsed.value : null;
  return changeRecord(context, { id: recordId }, ({ measurements }) => ({
    measurements: updateItem(measurements, id, {
      label,
      valueText,
      inputLanguage,
      unit,
      value,
    }),
  }));
}

export function moveMeasurement(
  context: AppContext,
  { id, recordId }: MeasurementKey,
  offset: number,
): Promise<RecordDetail> {
  return changeRecord(context, { id: recordId }, ({ measurements }) => ({
    measurements: moveItem(measurements, id, offset),
  }));
}

export function deleteMeasurement(
  context: AppContext,
  { id, recordId }: MeasurementKey,
): Promise<RecordDetail> {
  return changeRecord(context, { id: recordId }, ({ measurements }) => ({
    measurements: removeItem(measurements, id),
  }));
}
