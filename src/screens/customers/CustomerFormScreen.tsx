import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { CustomerBoundary } from './CustomerBoundary';
import { CustomerForm } from './CustomerForm';

export function CustomerFormScreen({
  route,
}: ScreenProps<'CustomerForm'>): ReactElement {
  const { customerId } = route.params;
  return customerId === undefined ? (
    <CustomerForm />
  ) : (
    <CustomerBoundary customerId={customerId}>
      {customer => <CustomerForm customer={customer} />}
    </CustomerBoundary>
  );
}
