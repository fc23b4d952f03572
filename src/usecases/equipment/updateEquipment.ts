import type { EquipmentFields } from '../../domain/equipment';
import { requireReadable } from '../../domain/storedRow';
import { tables } from '../../repositories/tables';
import { getTimestamp, type AppContext } from '../appContext';

/** Linked records keep their customer: they document who owned it then. */
export function updateEquipment(
  context: AppContext,
  equipmentId: string,
  changes: Partial<EquipmentFields>,
): Promise<void> {
  return context.database.write(async transaction => {
    const stored = requireReadable(
      await transaction.find(tables.equipment, equipmentId),
      `equipmentId=${equipmentId}`,
    );
    await transaction.update(tables.equipment, {
      ...stored,
      ...changes,
      updatedAt: getTimestamp(context),
    });
  });
}
