import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../components/records/joinDetails';
import type { Customer } from '../../domain/customer';
import {
  getAssignableRecords,
  getVisitLinkedRecordIds,
} from '../../domain/customerLists';
import { useAppContext } from '../../hooks/useAppContext';
import { useEquipmentById } from '../../hooks/useEquipmentById';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordSearch } from '../../hooks/useRecordSearch';
import { useStoredList, useStoredQuery } from '../../hooks/useStoredQuery';
import { assignRecords } from '../../usecases/customers/assignRecords';
import { loadVisitEntries } from '../../usecases/visits/loadVisitEntries';
import { AssignSheet } from './AssignSheet';

interface AssignRecordsSheetProps {
  customer: Customer;
  onClose(): void;
}

export function AssignRecordsSheet({
  customer,
  onClose,
}: AssignRecordsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const context = useAppContext();
  const list = useStoredList('records');
  const entries = useStoredQuery({
    queryKey: ['visitEntries'],
    // Deleting a record or a visit report removes its entries by cascade.
    tables: ['visitEntries', 'visitReports', 'records'],
    load: loadVisitEntries,
  });
  const equipmentById = useEquipmentById();
  const [query, setQuery] = useState('');
  const candidates = useMemo(
    () => getAssignableRecords(list.data ?? [], equipmentById, customer.id),
    [customer.id, equipmentById, list.data],
  );
  const matches = useRecordSearch(candidates, query);

  return (
    <AssignSheet
      customerName={customer.name}
      texts={{
        title: t('customers.assign.recordsTitle'),
        hint: t('customers.assign.recordsHint'),
        search: t('home.search'),
        empty: t('customers.assign.noRecords'),
        noResults: t('home.noResults.title'),
      }}
      source={entries.data ? list : entries}
      matches={matches}
      query={query}
      onChangeQuery={setQuery}
      describeRow={record => ({
        title: record.title,
        subtitle: joinDetails([
          equipmentById.get(record.equipmentId ?? '')?.name,
          formatRelativeDay(record.createdAt),
        ]),
      })}
      getLinkedIds={id =>
        getVisitLinkedRecordIds(id, candidates, entries.data ?? [])
      }
      onAssign={ids => assignRecords(context, customer.id, ids)}
      onClose={onClose}
    />
  );
}
