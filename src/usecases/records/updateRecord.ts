import { AppError } from '../../domain/errors';
import {
  getNextStatuses,
  type FieldRecord,
  type RecordTarget,
} from '../../domain/record';
import type { RecordDetail } from '../../domain/recordDetail';
import type { AppContext } from '../appContext';
import { changeRecord } from './changeRecord';

export type RecordFields = Pick<
  FieldRecord,
  | 'title'
  | 'finding'
  | 'severity'
  | 'status'
  | 'deadline'
  | 'customerId'
  | 'equipmentId'
>;

export function updateRecord(
  context: AppContext,
  target: RecordTarget,
  changes: Partial<RecordFields>,
): Promise<RecordDetail> {
  return changeRecord(context, target, ({ record }) => {
    const { status = record.status } = changes;
    if (
      status !== record.status &&
      !getNextStatuses(record.status).includes(status)
    ) {
      throw new AppError(
        'invalidInput',
        `status=${record.status} cannot change to status=${status}`,
      );
    }
    return { record: { ...record, ...changes } };
  });
}
