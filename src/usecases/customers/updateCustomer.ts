import type { CustomerFields } from '../../domain/customer';
import { requireReadable } from '../../domain/storedRow';
import { tables } from '../../repositories/tables';
import { getTimestamp, type AppContext } from '../appContext';

/** Needs no Pro, because the customer still prints after a refund. */
export function updateCustomer(
  context: AppContext,
  customerId: string,
  changes: Partial<CustomerFields>,
): Promise<void> {
  return context.database.write(async transaction => {
    const stored = requireReadable(
      await transaction.find(tables.customers, customerId),
      `customerId=${customerId}`,
    );
    await transaction.update(tables.customers, {
      ...stored,
      ...changes,
      updatedAt: getTimestamp(context),
    });
  });
}
