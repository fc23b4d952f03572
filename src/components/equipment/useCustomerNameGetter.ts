import { useMemo } from 'react';
import type { Equipment } from '../../domain/equipment';
import { isReadable } from '../../domain/storedRow';
import { useAccess } from '../../hooks/useAccess';
import { useStoredList } from '../../hooks/useStoredQuery';

export function useCustomerNameGetter(): (
  equipment: Equipment,
) => string | undefined {
  const { showsCustomers } = useAccess();
  const { data } = useStoredList('customers', { enabled: showsCustomers });
  return useMemo(() => {
    const namesById = new Map(
      data?.filter(isReadable).map(({ id, name }) => [id, name]),
    );
    return ({ customerId }) => namesById.get(customerId ?? '');
  }, [data]);
}
