import { isReadable } from '../../domain/storedRow';
import { tables } from '../../repositories/tables';
import type { AppContext } from '../appContext';
import { applyEquipmentLink } from './linkEquipment';

/** Works on unreadable equipment too. Its records are unlinked and kept. */
export function deleteEquipment(
  context: AppContext,
  equipmentId: string,
): Promise<void> {
  return context.database.write(async transaction => {
    const records = await transaction.select(
      tables.records,
      'WHERE equipmentId = ?',
      [equipmentId],
    );
    // The foreign key would unlink them too, but leave their approvals current.
    for (const { id } of records.filter(isReadable)) {
      await applyEquipmentLink(context, transaction, { id }, null);
    }
    await transaction.remove(tables.equipment, equipmentId);
  });
}
