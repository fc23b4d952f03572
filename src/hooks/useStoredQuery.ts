import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { TableName } from '../database/table';
import type { AppContext } from '../usecases/appContext';
import type { ListName, ListRows } from '../usecases/lists/loadList';
import { getListQuery } from './storedQueries';
import { useAppContext } from './useAppContext';

type StoredQueryOptions<Data> = Omit<
  UseQueryOptions<Data>,
  'queryFn' | 'meta'
> & {
  queryKey: QueryKey;
  /** A commit to any of these runs `load` again. */
  tables: readonly TableName[];
  load(context: AppContext): Promise<Data>;
};

export function useStoredQuery<Data>({
  tables,
  load,
  ...options
}: StoredQueryOptions<Data>): UseQueryResult<Data> {
  const context = useAppContext();
  return useQuery({
    ...options,
    queryFn: () => load(context),
    meta: { tables },
  });
}

/** Every row of a table, newest first. Commits update it without any SQL. */
export function useStoredList<Name extends ListName>(
  name: Name,
  { enabled = true }: { enabled?: boolean } = {},
): UseQueryResult<ListRows<Name>> {
  return useQuery({ ...getListQuery(useAppContext(), name), enabled });
}
