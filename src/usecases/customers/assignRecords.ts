import type { Transaction } from '../../database/Transaction';
import { getCustomerId } from '../../domain/customerLists';
import { AppError } from '../../domain/errors';
import { isReadable } from '../../domain/storedRow';
import { tables } from '../../repositories/tables';
import type { AppContext } from '../appContext';
import { applyEquipmentEdit } from '../equipment/updateEquipment';
import { applyRecordEdit } from '../records/changeRecord';

async function areAllRecordsAssigned(
  transaction: Transaction,
  equipmentId: string,
  customerId: string,
): Promise<boolean> {
  const otherRecords = await transaction.select(
    tables.records,
    'WHERE equipmentId = ? AND customerId IS NOT ? LIMIT 1',
    [equipmentId, customerId],
  );
  return otherRecords.length === 0;
}

/**
 * Assigns none if one of them links to another customer's equipment. Unowned
 * equipment is assigned too once all its records belong to `customerId`.
 */
export function assignRecords(
  context: AppContext,
  customerId: string,
  recordIds: string[],
): Promise<void> {
  return context.database.write(async transaction => {
    const unownedEquipmentIds = new Set<string>();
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
          if (equipment && isReadable(equipment) && ownerId === null) {
            unownedEquipmentIds.add(equipment.id);
          }
          return { record: { ...record, customerId } };
        },
      );
    }
    for (const id of unownedEquipmentIds) {
      if (await areAllRecordsAssigned(transaction, id, customerId)) {
        await applyEquipmentEdit(context, transaction, id, { customerId });
      }
    }
  });
}
