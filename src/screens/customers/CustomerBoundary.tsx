import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntityBoundary } from '../../components/lists/EntityBoundary';
import type { Customer } from '../../domain/customer';
import { useCustomer } from '../../hooks/useCustomer';
import { useStoredList } from '../../hooks/useStoredQuery';

interface CustomerBoundaryProps {
  customerId: string;
  children(customer: Customer): ReactElement;
}

export function CustomerBoundary({
  customerId,
  children,
}: CustomerBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const list = useStoredList('customers');
  const storedCustomer = useCustomer(customerId);

  return (
    <EntityBoundary
      title={t('customers.customer')}
      icon="people-outline"
      source={list}
      storedRow={storedCustomer}
    >
      {children}
    </EntityBoundary>
  );
}
