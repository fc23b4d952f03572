import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { searchCustomers } from '../../domain/customerLists';
import { isReadable } from '../../domain/storedRow';
import { useSortedCustomers } from '../../hooks/useSortedCustomers';
import { PickerSheet } from '../lists/PickerSheet';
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
  const customers = (list.data ?? []).filter(isReadable);

  return (
    <PickerSheet
      texts={{
        title: t('customers.customer'),
        search: t('customers.search'),
        create: t('customers.add'),
        none: t('customers.none'),
        empty: t('customers.empty.title'),
        noResults: t('customers.noResults'),
      }}
      emptyIcon="people-outline"
      source={list}
      hasRows={!!list.data?.length}
      selectedId={customerId}
      searchRows={query => searchCustomers(customers, query)}
      describeRow={customer => ({
        icon: CUSTOMER_ICONS[customer.kind],
        title: customer.name,
        subtitle: getCustomerSummary(t, customer),
      })}
      onChoose={onChoose}
      onCreate={() => onCreate()}
      onClose={onClose}
    />
  );
}
