import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetList } from '../../components/lists/SheetList';
import { joinDetails } from '../../components/records/joinDetails';
import { useRecordSelection } from '../../components/records/useRecordSelection';
import {
  Button,
  EmptyState,
  ListRow,
  QueryBoundary,
  SearchField,
  Sheet,
  useShowError,
} from '../../components/ui';
import { VisitErrorBanner } from '../../components/visits/VisitErrorBanner';
import { isReadable } from '../../domain/storedRow';
import type { VisitDetail } from '../../domain/visitDetail';
import { useAppContext } from '../../hooks/useAppContext';
import { useEquipmentById } from '../../hooks/useEquipmentById';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordSearch } from '../../hooks/useRecordSearch';
import { useStoredList } from '../../hooks/useStoredQuery';
import { useVisitRecords } from '../../hooks/useVisitRecords';
import { addVisitRecords } from '../../usecases/visits/addVisitRecords';

interface AddRecordsSheetProps {
  detail: VisitDetail;
  onClose(): void;
}

/** Lists the records of the visit's customer that it does not include yet. */
export function AddRecordsSheet({
  detail,
  onClose,
}: AddRecordsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const context = useAppContext();
  const list = useStoredList('records');
  const equipmentById = useEquipmentById();
  const [query, setQuery] = useState('');
  const { selectedIds, toggleRecord } = useRecordSelection();
  const addedIds = [...(selectedIds ?? [])];

  const { entries } = detail;
  // Undefined in an empty visit report, which accepts any customer.
  const customerId = detail.records.at(0)?.record.customerId;
  const candidates = useMemo(() => {
    const includedIds = new Set(entries.map(entry => entry.recordId));
    return (list.data ?? [])
      .filter(isReadable)
      .filter(
        record =>
          !includedIds.has(record.id) &&
          (customerId === undefined || record.customerId === customerId),
      );
  }, [customerId, entries, list.data]);
  const matches = useRecordSearch(candidates, query);
  const { error } = useVisitRecords([
    ...new Set([...entries.map(entry => entry.recordId), ...addedIds]),
  ]);
  const addition = useMutation({
    mutationFn: () => addVisitRecords(context, detail.id, addedIds),
    onSuccess: onClose,
    onError: useShowError(),
  });

  return (
    <Sheet
      title={t('visit.records.add')}
      padded={false}
      scrollable={false}
      onClose={onClose}
      header={
        <SearchField
          label={t('home.search')}
          value={query}
          onChangeText={setQuery}
        />
      }
      footer={
        <>
          {error && <VisitErrorBanner error={error} />}
          <Button
            label={t('visit.records.addSelected')}
            disabled={addedIds.length === 0 || error !== null}
            loading={addition.isPending}
            onPress={() => addition.mutate()}
          />
        </>
      }
    >
      <QueryBoundary query={list}>
        {() => (
          <SheetList
            rows={matches}
            renderRow={record => (
              <ListRow
                control="checkbox"
                checked={addedIds.includes(record.id)}
                title={record.title}
                subtitle={joinDetails([
                  equipmentById.get(record.equipmentId ?? '')?.name,
                  formatRelativeDay(record.createdAt),
                ])}
                onPress={() => toggleRecord(record.id)}
              />
            )}
            emptyState={
              <EmptyState
                compact
                icon="document-text-outline"
                title={
                  candidates.length > 0
                    ? t('home.noResults.title')
                    : t('visit.records.noneAvailable')
                }
                message={
                  customerId ? t('visit.records.sameCustomer') : undefined
                }
              />
            }
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
}
