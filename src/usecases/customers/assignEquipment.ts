import { isReadable, requireReadable } from '../../domain/storedRow';
import { tables } from '../../repositories/tables';
import { getTimestamp, type AppContext } from '../appContext';
import { applyRecordEdit } from '../records/changeRecord';

/**
 * Linked records without a customer are assigned too. A record of another
 * customer keeps that customer and is unlinked from the equipment.
 */
export function assignEquipment(
  context: AppContext,
  customerId: string,
  equipmentIds: string[],
): Promise<void> {
  return context.database.write(async transaction => {
    for (const equipmentId of equipmentIds) {
      const stored = requireReadable(
        await transaction.find(tables.equipment, equipmentId),
        `equipmentId=${equipmentId}`,
      );
      await transaction.update(tables.equipment, {
        ...stored,
        customerId,
        updatedAt: getTimestamp(context),
      });
      const records = await transaction.select(
        tables.records,
        'WHERE equipmentId = ? AND customerId IS NOT ?',
        [equipmentId, customerId],
      );
      for (const { id } of records.filter(isReadable)) {
        await applyRecordEdit(context, transaction, { id }, ({ record }) => ({
          record:
            record.customerId === null
              ? { ...record, customerId }
              : { ...record, equipmentId: null },
        }));
      }
    }
  });
}
