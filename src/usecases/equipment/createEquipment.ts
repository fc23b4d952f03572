import type { Equipment, EquipmentFields } from '../../domain/equipment';
import type { RecordTarget } from '../../domain/record';
import { createId } from '../../encryption/primitives';
import { tables } from '../../repositories/tables';
import { getTimestamp, type AppContext } from '../appContext';
import { applyEquipmentLink } from './linkEquipment';

/** Links `recordTarget` to the new equipment in the same transaction. */
export function createEquipment(
  context: AppContext,
  fields: EquipmentFields,
  recordTarget?: RecordTarget,
): Promise<Equipment> {
  const now = getTimestamp(context);
  const equipment: Equipment = {
    ...fields,
    id: createId(context.services),
    createdAt: now,
    updatedAt: now,
  };
  return context.database.write(async transaction => {
    await transaction.insert(tables.equipment, equipment);
    if (recordTarget) {
      await applyEquipmentLink(context, transaction, recordTarget, equipment);
    }
    return equipment;
  });
}
