import { isReadable } from '../../domain/storedRow';
import { tables } from '../../repositories/tables';
import { getTimestamp, type AppContext } from '../appContext';
import { applyRecordEdit } from '../records/changeRecord';

const OF_CUSTOMER = 'WHERE customerId = ?';

/** What `deleteCustomer` would unlink. */
export async function countCustomerLinks(
  context: AppContext,
  customerId: string,
): Promise<{ recordCount: number; equipmentCount: number }> {
  const [row] = await context.database.reader.execute(
    `SELECT (SELECT COUNT(*) FROM records ${OF_CUSTOMER}) AS recordCount,
      (SELECT COUNT(*) FROM equipment ${OF_CUSTOMER}) AS equipmentCount`,
    [customerId, customerId],
  );
  return {
    recordCount: Number(row.recordCount),
    equipmentCount: Number(row.equipmentCount),
  };
}

/** Works on an unreadable customer too. Records and equipment are kept. */
export function deleteCustomer(
  context: AppContext,
  customerId: string,
): Promise<void> {
  return context.database.write(async transaction => {
    const records = await transaction.select(tables.records, OF_CUSTOMER, [
      customerId,
    ]);
    // The foreign key would unlink them too, but leave their approvals current.
    for (const { id } of records.filter(isReadable)) {
      await applyRecordEdit(context, transaction, { id }, ({ record }) => ({
        record: { ...record, customerId: null },
      }));
    }
    const equipment = await transaction.select(tables.equipment, OF_CUSTOMER, [
      customerId,
    ]);
    for (const stored of equipment.filter(isReadable)) {
      await transaction.update(tables.equipment, {
        ...stored,
        customerId: null,
        updatedAt: getTimestamp(context),
      });
    }
    await transaction.remove(tables.customers, customerId);
  });
}
