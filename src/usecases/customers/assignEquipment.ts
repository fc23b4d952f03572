import type { AppContext } from '../appContext';
import { applyEquipmentEdit } from '../equipment/updateEquipment';

export function assignEquipment(
  context: AppContext,
  customerId: string,
  equipmentIds: string[],
): Promise<void> {
  return context.database.write(async transaction => {
    for (const id of equipmentIds) {
      await applyEquipmentEdit(context, transaction, id, { customerId });
    }
  });
}
