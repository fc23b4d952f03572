import type { Measurement } from '../../domain/measurement';
import type { RecordTarget } from '../../domain/record';
import { createId } from '../../encryption/primitives';
import { readRecordDetail } from '../../repositories/recordDetails';
import type { AppContext } from '../appContext';
import { applyRecordEdit } from './changeRecord';

function copyWithoutValues(
  context: AppContext,
  measurements: Measurement[],
  recordId: string,
): Measurement[] {
  return measurements
    .filter(({ label, unit }) => `${label}${unit}`.trim() !== '')
    .map(measurement => ({
      ...measurement,
      id: createId(context.services),
      recordId,
      valueText: '',
      value: null,
    }));
}

/**
 * Returns `target` with the source's customer. The new record is stored at
 * once only when there are measurement labels and units to copy into it.
 */
export function createNextRecord(
  context: AppContext,
  sourceId: string,
  { id, seed }: Required<RecordTarget>,
): Promise<RecordTarget> {
  return context.database.write(async transaction => {
    const source = await readRecordDetail(transaction, sourceId);
    const { customerId } = source.record;
    const target = { id, seed: { ...seed, customerId } };
    const measurements = copyWithoutValues(context, source.measurements, id);
    if (measurements.length > 0) {
      await applyRecordEdit(context, transaction, target, () => ({
        measurements,
      }));
    }
    return target;
  });
}

/**
 * Stores `target` as a follow-up, with the original's customer, equipment,
 * unfinished actions and measurement labels and units.
 */
export function createFollowUp(
  context: AppContext,
  originalId: string,
  target: Required<RecordTarget>,
): Promise<RecordTarget> {
  return context.database.write(async transaction => {
    const original = await readRecordDetail(transaction, originalId);
    await applyRecordEdit(context, transaction, target, ({ record }) => ({
      record: {
        ...record,
        previousRecordId: originalId,
        customerId: original.record.customerId,
        equipmentId: original.record.equipmentId,
      },
      measurements: copyWithoutValues(
        context,
        original.measurements,
        target.id,
      ),
      actions: original.actions
        .filter(({ done, text }) => !done && text.trim() !== '')
        .map(action => ({
          ...action,
          id: createId(context.services),
          recordId: target.id,
        })),
    }));
    return target;
  });
}
