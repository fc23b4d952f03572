import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { Customer } from '../../domain/customer';
import { filterByCustomer } from '../../domain/customerLists';
import { useStoredList, useStoredQuery } from '../../hooks/useStoredQuery';
import { loadFirstRecordPage } from '../../usecases/customers/loadFirstRecordPage';
import type { ListRows } from '../../usecases/lists/loadList';

interface QueryState<Data> extends Pick<UseQueryResult, 'error' | 'isError'> {
  data: Data | undefined;
  refetch(): unknown;
}

export interface Workspace {
  /** The first page until `records` has loaded. */
  visibleRecords: QueryState<ListRows<'records'>>;
  records: QueryState<ListRows<'records'>>;
  equipment: QueryState<ListRows<'equipment'>>;
}

export interface WorkspaceProps {
  customer: Customer;
  workspace: Workspace;
}

/** `value` as it was when the screen last had the focus. */
function useFocusedValue<Value>(value: Value): Value {
  const [focusedValue, setFocusedValue] = useState(value);
  if (useIsFocused() && value !== focusedValue) {
    setFocusedValue(value);
  }
  return focusedValue;
}

/**
 * Reads one page first, so opening does not depend on the record count. The
 * rest comes from the shared lists, which commits update without SQL.
 */
export function useWorkspace(customerId: string): Workspace {
  const isCached = useStoredList('records', { enabled: false }).isSuccess;
  const firstPage = useStoredQuery({
    queryKey: ['firstCustomerRecordPage', customerId],
    tables: ['records'],
    load: context => loadFirstRecordPage(context, customerId),
    enabled: !isCached,
  });
  const enabled = isCached || firstPage.isFetched;
  const recordList = useStoredList('records', { enabled });
  const equipmentList = useStoredList('equipment', { enabled });

  // An autosave in the editor must not rebuild the counts and history below it.
  const allRecords = useFocusedValue(recordList.data);
  const recordRows = useMemo(
    () => allRecords && filterByCustomer(allRecords, customerId),
    [allRecords, customerId],
  );
  const equipmentRows = useMemo(
    () =>
      equipmentList.data && filterByCustomer(equipmentList.data, customerId),
    [customerId, equipmentList.data],
  );
  const records = { ...recordList, data: recordRows };
  return {
    visibleRecords: recordRows || records.isError ? records : firstPage,
    records,
    equipment: { ...equipmentList, data: equipmentRows },
  };
}
