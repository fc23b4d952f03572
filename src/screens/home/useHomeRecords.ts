import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { FieldRecord } from '../../domain/record';
import {
  createOverdueCounter,
  filterRecords,
  isFilterActive,
  type RecordFilter,
} from '../../domain/recordFilter';
import { RECORD_PAGE_SIZE } from '../../domain/recordSections';
import type { StoredRow } from '../../domain/storedRow';
import { useRecordSearch } from '../../hooks/useRecordSearch';
import { useStoredList, useStoredQuery } from '../../hooks/useStoredQuery';
import { useToday } from '../../hooks/useToday';
import { loadList } from '../../usecases/lists/loadList';

const NO_RECORDS: StoredRow<FieldRecord>[] = [];

interface HomeRecords {
  /** The query that `matches` comes from. */
  source: UseQueryResult<StoredRow<FieldRecord>[]>;
  matches: StoredRow<FieldRecord>[];
  /** Undefined until the first page has loaded. */
  hasRecords: boolean | undefined;
  overdueCount: number;
}

/** Reads one page first, so startup does not depend on the record count. */
export function useHomeRecords(
  query: string,
  filter: RecordFilter,
): HomeRecords {
  const today = useToday();
  const cachedList = useStoredList('records', { enabled: false }).data;
  const firstPage = useStoredQuery({
    queryKey: ['firstRecordPage'],
    tables: ['records'],
    load: context => loadList(context, 'records', RECORD_PAGE_SIZE),
    enabled: cachedList === undefined,
  });
  const fullList = useStoredList('records', { enabled: firstPage.isFetched });

  // A result from the first page alone would look complete.
  const showsFirstPage =
    fullList.isPending && query.trim() === '' && !isFilterActive(filter);
  const source = showsFirstPage ? firstPage : fullList;

  const searchResults = useRecordSearch(source.data ?? NO_RECORDS, query);
  const matches = useMemo(
    () => filterRecords(searchResults, filter, today),
    [filter, searchResults, today],
  );
  const countOverdue = useMemo(() => createOverdueCounter(today), [today]);
  const overdueCount = useMemo(
    () => countOverdue(fullList.data ?? NO_RECORDS),
    [countOverdue, fullList.data],
  );

  const loadedRecords = fullList.data ?? firstPage.data;
  const hasRecords = loadedRecords && loadedRecords.length > 0;
  return { source, matches, hasRecords, overdueCount };
}
