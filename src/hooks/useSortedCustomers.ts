import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { sortCustomers } from '../domain/customerLists';
import type { ListRows } from '../usecases/lists/loadList';
import { getListQuery } from './storedQueries';
import { useAppContext } from './useAppContext';
import { useFormatters } from './useFormatters';

export function useSortedCustomers(): UseQueryResult<ListRows<'customers'>> {
  const { locale } = useFormatters();
  const select = useCallback(
    (rows: ListRows<'customers'>) => sortCustomers(rows, locale),
    [locale],
  );
  return useQuery({ ...getListQuery(useAppContext(), 'customers'), select });
}
