import type { Customer, CustomerFields } from '../../domain/customer';
import { createId } from '../../encryption/primitives';
import { tables } from '../../repositories/tables';
import { getTimestamp, type AppContext } from '../appContext';
import { requirePro } from '../billing/requirePro';

export function createCustomer(
  context: AppContext,
  fields: CustomerFields,
): Promise<Customer> {
  const now = getTimestamp(context);
  const customer: Customer = {
    ...fields,
    id: createId(context.services),
    createdAt: now,
    updatedAt: now,
  };
  return context.database.write(async transaction => {
    await requirePro(transaction);
    await transaction.insert(tables.customers, customer);
    return customer;
  });
}
