import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAddCustomer } from '../../components/customers/useAddCustomer';
import { CardList } from '../../components/lists/CardList';
import { SearchableListLayout } from '../../components/lists/SearchableListLayout';
import { UnreadableCard } from '../../components/records/UnreadableCard';
import { ActionSheet, Banner, QueryBoundary } from '../../components/ui';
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
  const [menuCustomer, setMenuCustomer] = useState<Customer | null>(null);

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

  function renderList(query: string, emptyState: ReactElement): ReactElement {
    const matches = searchCustomers(list.data ?? [], query);
    const banner = !isPro && (
      <Banner message={t('customers.withoutPro')} style={styles.banner} />
    );
    return (
      <QueryBoundary query={list}>
        {() =>
          matches.length > 0 ? (
            <CardList rows={matches} renderCard={renderCard} header={banner} />
          ) : (
            emptyState
          )
        }
      </QueryBoundary>
    );
  }

  return (
    <>
      <SearchableListLayout
        texts={{
          title: t('shell.tabs.customers'),
          search: t('customers.search'),
          create: t('customers.add'),
          emptyTitle: t('customers.empty.title'),
          emptyMessage: t('customers.empty.message'),
          noResultsTitle: t('customers.noResults'),
          noResultsMessage: t('customers.noResultsMessage'),
          showAll: t('customers.showAll'),
        }}
        emptyIcon="people-outline"
        hasRows={!!list.data?.length}
        onCreate={addCustomer}
      >
        {renderList}
      </SearchableListLayout>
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
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.md },
});
