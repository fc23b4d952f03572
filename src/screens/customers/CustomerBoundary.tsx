import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryBoundary, Screen } from '../../components/ui';
import type { Customer } from '../../domain/customer';
import { useCustomer } from '../../hooks/useCustomer';
import { useStoredList } from '../../hooks/useStoredQuery';

interface CustomerBoundaryProps {
  customerId: string;
  children(customer: Customer): ReactElement;
}

/** A whole screen for the loading, failed and missing states of a customer. */
export function CustomerBoundary({
  customerId,
  children,
}: CustomerBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const list = useStoredList('customers');
  const storedCustomer = useCustomer(customerId);
  // A deleted customer stays on screen during the closing transition.
  const [customer, setCustomer] = useState(storedCustomer);
  if (storedCustomer && storedCustomer !== customer) {
    setCustomer(storedCustomer);
  }

  return customer ? (
    children(customer)
  ) : (
    <Screen title={t('customers.customer')} scrollable={false}>
      <QueryBoundary query={list}>
        {() => (
          <EmptyState icon="people-outline" title={t('errors.notFound')} />
        )}
      </QueryBoundary>
    </Screen>
  );
}
