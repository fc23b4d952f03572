import type { Customer } from '../domain/customer';
import { isReadable } from '../domain/storedRow';
import { useStoredList } from './useStoredQuery';

/** Undefined while loading, and for a missing or unreadable customer. */
export function useCustomer(customerId: string | null): Customer | undefined {
  const { data } = useStoredList('customers', { enabled: customerId !== null });
  const row = data?.find(({ id }) => id === customerId);
  return row && isReadable(row) ? row : undefined;
}
