import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAddCustomer } from '../../components/customers/useAddCustomer';
import { CardList } from '../../components/records/CardList';
import { UnreadableCard } from '../../components/records/UnreadableCard';
import {
  ActionSheet,
  Banner,
  EmptyState,
  FloatingActionButton,
  QueryBoundary,
  Screen,
  SearchField,
} from '../../components/ui';
import type { Customer } from '../../domain/customer';
import { searchCustomers } from '../../domain/customerLists';
import { isReadable, type StoredRow } from '../../domain/storedRow';
import { useAccess } from '../../hooks/useAccess';
import { useAppContext } from '../../hooks/useAppContext';
import { useSortedCustomers } from '../../hooks/useSortedCustomers';
import { spacing } from '../../theme';
import { deleteCustomer } from '../../usecases/customers/deleteCustomer';
import { CustomerCard } from './CustomerCard';
import { useDeleteCustomer } from './useDeleteCustomer';

export function CustomerListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useAppContext();
  const { isPro } = useAccess();
  const list = useSortedCustomers();
  const addCustomer = useAddCustomer();
  const deletion = useDeleteCustomer();
  const [query, setQuery] = useState('');
  const [menuCustomer, setMenuCustomer] = useState<Customer | null>(null);
  const hasCustomers = !!list.data?.length;
  const matches = searchCustomers(list.data ?? [], query);

  const addButton = {
    label: t('customers.add'),
    icon: 'add',
    onPress() {
      // A search would hide the new customer.
      setQuery('');
      addCustomer();
    },
  } as const;

  function renderCard(row: StoredRow<Customer>): ReactElement {
    return isReadable(row) ? (
      <CustomerCard customer={row} onOpenMenu={() => setMenuCustomer(row)} />
    ) : (
      <UnreadableCard
        title={t('customers.unreadable')}
        onDelete={() => deleteCustomer(context, row.id)}
      />
    );
  }

  const emptyState = hasCustomers ? (
    <EmptyState
      icon="search-outline"
      title={t('customers.noResults')}
      message={t('customers.noResultsMessage')}
      action={{
        variant: 'secondary',
        label: t('customers.showAll'),
        onPress: () => setQuery(''),
      }}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t('customers.empty.title')}
      message={t('customers.empty.message')}
      action={addButton}
    />
  );

  return (
    <Screen
      isTabRoot
      title={t('shell.tabs.customers')}
      scrollable={false}
      header={
        hasCustomers && (
          <View style={styles.search}>
            <SearchField
              label={t('customers.search')}
              value={query}
              onChangeText={setQuery}
            />
          </View>
        )
      }
    >
      <QueryBoundary query={list}>
        {() =>
          matches.length > 0 ? (
            <CardList
              rows={matches}
              renderCard={renderCard}
              header={
                !isPro && (
                  <Banner
                    message={t('customers.withoutPro')}
                    style={styles.banner}
                  />
                )
              }
            />
          ) : (
            emptyState
          )
        }
      </QueryBoundary>
      {hasCustomers && <FloatingActionButton {...addButton} />}
      {menuCustomer && (
        <ActionSheet
          title={menuCustomer.name}
          onClose={() => setMenuCustomer(null)}
          actions={[
            {
              label: t('customers.edit'),
              icon: 'create-outline',
              onPress: () =>
                navigation.navigate('CustomerForm', {
                  customerId: menuCustomer.id,
                }),
            },
            {
              label: t('customers.delete.action'),
              icon: 'trash-outline',
              destructive: true,
              onPress: () => deletion.mutate(menuCustomer),
            },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  banner: { marginTop: spacing.md },
});
