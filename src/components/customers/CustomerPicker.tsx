import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { searchCustomers } from '../../domain/customerLists';
import { isReadable } from '../../domain/storedRow';
import { useSortedCustomers } from '../../hooks/useSortedCustomers';
import { SheetList } from '../records/SheetList';
import {
  Button,
  EmptyState,
  ListRow,
  QueryBoundary,
  SearchField,
  Sheet,
} from '../ui';
import { CUSTOMER_ICONS } from './customerIcons';
import { getCustomerSummary } from './getCustomerSummary';

interface CustomerPickerProps {
  customerId: string | null;
  onChoose(customerId: string | null): void;
  onCreate(): void;
  onClose(): void;
}

export function CustomerPicker({
  customerId,
  onChoose,
  onCreate,
  onClose,
}: CustomerPickerProps): ReactElement {
  const { t } = useTranslation();
  const list = useSortedCustomers();
  const [query, setQuery] = useState('');
  const hasCustomers = !!list.data?.length;

  return (
    <Sheet
      title={t('customers.customer')}
      padded={false}
      scrollable={false}
      onClose={onClose}
      header={
        hasCustomers && (
          <SearchField
            label={t('customers.search')}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      footer={
        <Button icon="add" label={t('customers.add')} onPress={onCreate} />
      }
    >
      {customerId !== null && (
        <ListRow
          icon="close-circle-outline"
          title={t('customers.none')}
          chevron={false}
          onPress={() => onChoose(null)}
        />
      )}
      <QueryBoundary query={list}>
        {rows => (
          <SheetList
            rows={searchCustomers(rows.filter(isReadable), query)}
            renderRow={customer => (
              <ListRow
                control="radio"
                checked={customer.id === customerId}
                icon={CUSTOMER_ICONS[customer.kind]}
                title={customer.name}
                subtitle={getCustomerSummary(t, customer)}
                onPress={() => onChoose(customer.id)}
              />
            )}
            emptyState={
              <EmptyState
                compact
                icon={hasCustomers ? 'search-outline' : 'people-outline'}
                title={
                  hasCustomers
                    ? t('customers.noResults')
                    : t('customers.empty.title')
                }
              />
            }
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
}
