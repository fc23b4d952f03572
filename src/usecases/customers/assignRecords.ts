import { getCustomerId } from '../../domain/customerLists';
import { AppError } from '../../domain/errors';
import { tables } from '../../repositories/tables';
import type { AppContext } from '../appContext';
import { applyRecordEdit } from '../records/changeRecord';

/** Assigns none if one of them links to another customer's equipment. */
export function assignRecords(
  context: AppContext,
  customerId: string,
  recordIds: string[],
): Promise<void> {
  return context.database.write(async transaction => {
    for (const id of recordIds) {
      await applyRecordEdit(
        context,
        transaction,
        { id },
        async ({ record }) => {
          const equipment =
            record.equipmentId === null
              ? null
              : await transaction.find(tables.equipment, record.equipmentId);
          const ownerId = equipment && getCustomerId(equipment);
          if (ownerId !== null && ownerId !== customerId) {
            throw new AppError(
              'invalidInput',
              `The equipment of recordId=${id} belongs to customerId=${ownerId}`,
            );
          }
          return { record: { ...record, customerId } };
        },
      );
    }
  });
}
