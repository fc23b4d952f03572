import type { TFunction } from 'i18next';
import { formatAddressLine } from '../../domain/address';
import type { Customer } from '../../domain/customer';
import { joinDetails } from '../records/joinDetails';

/** "Company · 8 Example Quay, Testville" */
export function getCustomerSummary(t: TFunction, customer: Customer): string {
  return joinDetails([
    t(`customers.kinds.${customer.kind}`),
    formatAddressLine(customer.address),
  ]);
}
