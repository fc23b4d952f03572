import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EquipmentList } from '../../components/equipment/EquipmentList';
import { useCustomerNameGetter } from '../../components/equipment/useCustomerNameGetter';
import { SearchableListLayout } from '../../components/lists/SearchableListLayout';
import { QueryBoundary } from '../../components/ui';
import { searchEquipment } from '../../domain/equipmentLists';
import { useStoredList } from '../../hooks/useStoredQuery';

export function EquipmentListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useStoredList('equipment');
  const getCustomerName = useCustomerNameGetter();

  return (
    <SearchableListLayout
      texts={{
        title: t('equipment.title'),
        search: t('equipment.search'),
        create: t('equipment.create'),
        emptyTitle: t('equipment.empty.title'),
        emptyMessage: t('equipment.empty.message'),
        noResultsTitle: t('equipment.noResults'),
        noResultsMessage: t('equipment.noResultsMessage'),
        showAll: t('equipment.showAll'),
      }}
      emptyIcon="hardware-chip-outline"
      hasRows={!!list.data?.length}
      onCreate={() => navigation.navigate('EquipmentForm', {})}
    >
      {(query, emptyState) => (
        <QueryBoundary query={list}>
          {rows => (
            <EquipmentList
              equipment={searchEquipment(rows, query)}
              emptyState={emptyState}
              getCustomerName={getCustomerName}
            />
          )}
        </QueryBoundary>
      )}
    </SearchableListLayout>
  );
}
