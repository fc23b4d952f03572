import type { Transaction } from '../../database/Transaction';
import type { EquipmentFields } from '../../domain/equipment';
import { isReadable, requireReadable } from '../../domain/storedRow';
import { tables } from '../../repositories/tables';
import { getTimestamp, type AppContext } from '../appContext';
import { applyRecordEdit } from '../records/changeRecord';

/**
 * A new `customerId` also goes to the linked records without a customer. A
 * record of another customer keeps that customer and is unlinked.
 */
export async function applyEquipmentEdit(
  context: AppContext,
  transaction: Transaction,
  equipmentId: string,
  changes: Partial<EquipmentFields>,
): Promise<void> {
  const stored = requireReadable(
    await transaction.find(tables.equipment, equipmentId),
    `equipmentId=${equipmentId}`,
  );
  await transaction.update(tables.equipment, {
    ...stored,
    ...changes,
    updatedAt: getTimestamp(context),
  });
  const { customerId } = changes;
  if (!customerId || customerId === stored.customerId) {
    return;
  }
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

export function updateEquipment(
  context: AppContext,
  equipmentId: string,
  changes: Partial<EquipmentFields>,
): Promise<void> {
  return context.database.write(transaction =>
    applyEquipmentEdit(context, transaction, equipmentId, changes),
  );
}
