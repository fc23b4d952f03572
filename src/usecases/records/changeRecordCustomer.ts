import type { RecordTarget } from '../../domain/record';
import type { RecordDetail } from '../../domain/recordDetail';
import { isReadable } from '../../domain/storedRow';
import { tables } from '../../repositories/tables';
import type { AppContext } from '../appContext';
import { applyRecordEdit } from './changeRecord';

/** Unlinks equipment of any other customer. Unassigned equipment stays. */
export function changeRecordCustomer(
  context: AppContext,
  target: RecordTarget,
  customerId: string | null,
): Promise<RecordDetail> {
  return context.database.write(transaction =>
    applyRecordEdit(context, transaction, target, async ({ record }) => {
      const equipment =
        record.equipmentId === null
          ? null
          : await transaction.find(tables.equipment, record.equipmentId);
      const links =
        equipment && (isReadable(equipment) ? equipment : equipment.links);
      const ownerId = links?.customerId ?? customerId;
      const equipmentId = ownerId === customerId ? record.equipmentId : null;
      return { record: { ...record, customerId, equipmentId } };
    }),
  );
}
