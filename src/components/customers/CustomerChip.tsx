import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../hooks/useAccess';
import { useCustomer } from '../../hooks/useCustomer';
import { Chip } from '../ui';
import { CustomerPicker } from './CustomerPicker';
import { useAddCustomer } from './useAddCustomer';

export interface CustomerChipProps {
  customerId: string | null;
  onChange(customerId: string | null): void;
}

/** Shows and picks a customer. Renders nothing without customer features. */
export function CustomerChip({
  customerId,
  onChange,
}: CustomerChipProps): ReactElement | null {
  const { t } = useTranslation();
  const { showsCustomers } = useAccess();
  const customer = useCustomer(customerId);
  const addCustomer = useAddCustomer();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('customers.customer');

  if (!showsCustomers) {
    return null;
  }
  return (
    <>
      <Chip
        icon={
          customer?.kind === 'household' ? 'home-outline' : 'business-outline'
        }
        label={customer?.name ?? label}
        aria-label={
          customer
            ? t('common.labelWithValue', { label, value: customer.name })
            : label
        }
        trailingIcon={customer ? undefined : 'chevron-down'}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CustomerPicker
          customerId={customerId}
          onChoose={chosenId => {
            setIsPickerOpen(false);
            onChange(chosenId);
          }}
          onCreate={() => {
            setIsPickerOpen(false);
            addCustomer();
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
