import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { FieldRecord } from '../../domain/record';
import {
  countOverdueRecords,
  createSearchTextGetter,
  filterRecords,
  isFilterActive,
  type RecordFilter,
} from '../../domain/recordFilter';
import { RECORD_PAGE_SIZE } from '../../domain/recordSections';
import type { StoredRow } from '../../domain/storedRow';
import { searchItems } from '../../domain/textSearch';
import { useEquipmentById } from '../../hooks/useEquipmentById';
import { useStoredList, useStoredQuery } from '../../hooks/useStoredQuery';
import { useToday } from '../../hooks/useToday';
import { loadList } from '../../usecases/lists/loadList';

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
  const equipmentById = useEquipmentById();

  const isSearching = query.trim() !== '';
  // A result from the first page alone would look complete.
  const showsFirstPage =
    fullList.isPending && !isSearching && !isFilterActive(filter);
  const source = showsFirstPage ? firstPage : fullList;
  const records = source.data;

  const getSearchText = useMemo(
    () => createSearchTextGetter(equipmentById),
    [equipmentById],
  );
  const searchTexts = useMemo(
    () => (isSearching && records ? records.map(getSearchText) : []),
    [getSearchText, isSearching, records],
  );
  const matches = useMemo(
    () =>
      filterRecords(
        searchItems(records ?? [], searchTexts, query),
        filter,
        today,
      ),
    [filter, query, records, searchTexts, today],
  );
  const overdueCount = useMemo(
    () => countOverdueRecords(fullList.data ?? [], today),
    [fullList.data, today],
  );

  const loadedRecords = fullList.data ?? firstPage.data;
  const hasRecords = loadedRecords && loadedRecords.length > 0;
  return { source, matches, hasRecords, overdueCount };
}
