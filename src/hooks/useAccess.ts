import { loadAccess, type Access } from '../usecases/billing/loadAccess';
import { useStoredQuery } from './useStoredQuery';

export const ACCESS_QUERY_KEY = ['access'];

const FREE_ACCESS: Access = { isPro: false, showsCustomers: false };

/** Startup puts the stored value in the cache before any screen renders. */
export function useAccess(): Access {
  const { data = FREE_ACCESS } = useStoredQuery({
    queryKey: ACCESS_QUERY_KEY,
    tables: ['entitlement', 'customers'],
    load: loadAccess,
  });
  return data;
}
