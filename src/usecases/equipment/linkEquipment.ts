import type { Transaction } from '../../database/Transaction';
import type { Equipment } from '../../domain/equipment';
import { canLinkEquipment } from '../../domain/equipmentLists';
import { AppError } from '../../domain/errors';
import type { RecordTarget } from '../../domain/record';
import { requireReadable } from '../../domain/storedRow';
import { tables } from '../../repositories/tables';
import type { AppContext } from '../appContext';
import { applyRecordEdit } from '../records/changeRecord';

/** A record without a customer takes the customer of `equipment`. */
export async function applyEquipmentLink(
  context: AppContext,
  transaction: Transaction,
  target: RecordTarget,
  equipment: Equipment | null,
): Promise<void> {
  await applyRecordEdit(context, transaction, target, ({ record }) => {
    if (equipment && !canLinkEquipment(equipment, record.customerId)) {
      throw new AppError(
        'invalidInput',
        `equipmentId=${equipment.id} and recordId=${record.id} differ in customerId`,
      );
    }
    return {
      record: {
        ...record,
        equipmentId: equipment?.id ?? null,
        customerId: record.customerId ?? equipment?.customerId ?? null,
      },
    };
  });
}

/** A null `equipmentId` unlinks the record, which keeps its customer. */
export function linkEquipment(
  context: AppContext,
  target: RecordTarget,
  equipmentId: string | null,
): Promise<void> {
  return context.database.write(async transaction => {
    const equipment =
      equipmentId === null
        ? null
        : requireReadable(
            await transaction.find(tables.equipment, equipmentId),
            `equipmentId=${equipmentId}`,
          );
    await applyEquipmentLink(context, transaction, target, equipment);
  });
}
