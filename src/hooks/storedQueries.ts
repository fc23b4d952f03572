import { QueryClient, type Query } from '@tanstack/react-query';
import type { TableName } from '../database/table';
import type { RowChange } from '../database/Transaction';
import { removeItem } from '../domain/lists';
import { findRowIndex, replaceRow } from '../domain/rowReplacement';
import type { Entity } from '../domain/storedRow';
import type { AppContext } from '../usecases/appContext';
import {
  loadList,
  type ListName,
  type ListRows,
} from '../usecases/lists/loadList';

export const PHOTO_URI_QUERY_KEY = ['photoUri'];

type StoredQueryMeta = { tables?: readonly TableName[] };

/** Applies a change to a newest-first list. Applying it again has no effect. */
function applyChange(rows: Entity[], change: RowChange): Entity[] {
  const index = findRowIndex(rows, change.id);
  if (index === -1) {
    return change.kind === 'insert' ? [change.entity].concat(rows) : rows;
  }
  return change.kind === 'delete'
    ? removeItem(rows, change.id)
    : replaceRow(rows, index, change.entity);
}

/** The query of a whole table: loaded once, then patched by each commit. */
export function getListQuery<Name extends ListName>(
  context: AppContext,
  name: Name,
): {
  queryKey: ['list', Name];
  queryFn(): Promise<ListRows<Name>>;
  gcTime: number;
  structuralSharing: false;
} {
  return {
    queryKey: ['list', name],
    queryFn: () => loadList(context, name),
    gcTime: Infinity,
    structuralSharing: false,
  };
}

function patchList(
  queryClient: QueryClient,
  tableName: TableName,
  changes: RowChange[],
): void {
  const queryKey = ['list', tableName];
  const applyChanges = (): void => {
    queryClient.setQueryData<Entity[]>(
      queryKey,
      rows =>
        rows &&
        changes
          .filter(change => change.tableName === tableName)
          .reduce(applyChange, rows),
    );
  };
  const query = queryClient.getQueryCache().find({ queryKey });
  if (query?.state.fetchStatus === 'fetching') {
    // The rows that are being decrypted may predate this commit.
    query.promise?.then(applyChanges, applyChanges);
  } else {
    applyChanges();
  }
}

async function refreshQueries(
  queryClient: QueryClient,
  changes: RowChange[],
): Promise<void> {
  const changedTables = new Set(changes.map(change => change.tableName));
  for (const tableName of changedTables) {
    patchList(queryClient, tableName, changes);
  }
  const predicate = (query: Query): boolean => {
    const { tables = [] }: StoredQueryMeta = query.meta ?? {};
    return tables.some(table => changedTables.has(table));
  };
  // Invalidation alone would let a first load finish with the earlier rows.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

/** A cache that follows every commit, so no mutation has to invalidate it. */
export function createQueryClient(context: AppContext): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  context.database.subscribe(changes => refreshQueries(queryClient, changes));
  return queryClient;
}
