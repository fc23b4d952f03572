import type { Customer } from '../../domain/customer';
import type { IconName } from '../ui';

export const CUSTOMER_ICONS: Record<Customer['kind'], IconName> = {
  company: 'business',
  household: 'home',
};
