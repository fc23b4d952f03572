import { useMemo } from 'react';
import type { FieldRecord } from '../domain/record';
import { createSearchTextGetter } from '../domain/recordFilter';
import type { StoredRow } from '../domain/storedRow';
import { searchItems } from '../domain/textSearch';
import { useEquipmentById } from './useEquipmentById';

/** The records whose title or equipment matches `query`. */
export function useRecordSearch<Row extends StoredRow<FieldRecord>>(
  records: Row[],
  query: string,
): Row[] {
  const equipmentById = useEquipmentById();
  const isSearching = query.trim() !== '';
  const getSearchText = useMemo(
    () => createSearchTextGetter(equipmentById),
    [equipmentById],
  );
  const searchTexts = useMemo(
    () => (isSearching ? records.map(getSearchText) : []),
    [getSearchText, isSearching, records],
  );
  return useMemo(
    () => searchItems(records, searchTexts, query),
    [query, records, searchTexts],
  );
}
