import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EquipmentList } from '../../components/equipment/EquipmentList';
import { useCustomerNameGetter } from '../../components/equipment/useCustomerNameGetter';
import {
  EmptyState,
  FloatingActionButton,
  QueryBoundary,
  Screen,
  SearchField,
} from '../../components/ui';
import { searchEquipment } from '../../domain/equipmentLists';
import { useStoredList } from '../../hooks/useStoredQuery';
import { spacing } from '../../theme';

export function EquipmentListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useStoredList('equipment');
  const getCustomerName = useCustomerNameGetter();
  const [query, setQuery] = useState('');
  const hasEquipment = !!list.data?.length;

  const createButton = {
    label: t('equipment.create'),
    icon: 'add',
    onPress() {
      setQuery('');
      navigation.navigate('EquipmentForm', {});
    },
  } as const;

  const emptyState = hasEquipment ? (
    <EmptyState
      icon="search-outline"
      title={t('equipment.noResults')}
      message={t('equipment.noResultsMessage')}
      action={{
        variant: 'secondary',
        label: t('equipment.showAll'),
        onPress: () => setQuery(''),
      }}
    />
  ) : (
    <EmptyState
      icon="hardware-chip-outline"
      title={t('equipment.empty.title')}
      message={t('equipment.empty.message')}
      action={createButton}
    />
  );

  return (
    <Screen
      isTabRoot
      title={t('equipment.title')}
      scrollable={false}
      header={
        hasEquipment && (
          <View style={styles.search}>
            <SearchField
              label={t('equipment.search')}
              value={query}
              onChangeText={setQuery}
            />
          </View>
        )
      }
    >
      <QueryBoundary query={list}>
        {rows => (
          <EquipmentList
            equipment={searchEquipment(rows, query)}
            emptyState={emptyState}
            getCustomerName={getCustomerName}
          />
        )}
      </QueryBoundary>
      {hasEquipment && <FloatingActionButton {...createButton} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
