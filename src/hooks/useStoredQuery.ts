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

/** For `useQueries`, which takes plain query options. */
export function getStoredQuery<Data>(
  context: AppContext,
  { tables, load, ...options }: StoredQueryOptions<Data>,
): UseQueryOptions<Data> {
  return { ...options, queryFn: () => load(context), meta: { tables } };
}

export function useStoredQuery<Data>(
  options: StoredQueryOptions<Data>,
): UseQueryResult<Data> {
  return useQuery(getStoredQuery(useAppContext(), options));
}

/** Every row of a table, newest first. Commits update it without any SQL. */
export function useStoredList<Name extends ListName>(
  name: Name,
  { enabled = true }: { enabled?: boolean } = {},
): UseQueryResult<ListRows<Name>> {
  return useQuery({ ...getListQuery(useAppContext(), name), enabled });
}
