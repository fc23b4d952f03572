import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListRow, Sheet, useToast } from '../../components/ui';
import type { Customer } from '../../domain/customer';

const DETAIL_ICONS = {
  contactName: 'person-outline',
  address: 'location-outline',
  phone: 'call-outline',
  email: 'mail-outline',
  notes: 'lock-closed-outline',
} as const;

type DetailName = keyof typeof DETAIL_ICONS;

function getContactUrl(name: DetailName, value: string): string | null {
  if (name === 'phone') {
    // In "+44 (0)20", the zero is not dialed.
    const number = value
      .replace(/^(\+\d+)\s*\(0\)/, '$1')
      .replace(/[^\d+]/g, '');
    return number === '' ? null : `tel:${number}`;
  }
  return name === 'email'
    ? `mailto:${encodeURIComponent(value).replace('%40', '@')}`
    : null;
}

interface CustomerDetailsSheetProps {
  customer: Customer;
  onClose(): void;
}

export function CustomerDetailsSheet({
  customer,
  onClose,
}: CustomerDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();

  function openUrl(url: string): void {
    Linking.openURL(url).catch(() =>
      toast.showError(t('customers.workspace.openFailed')),
    );
  }

  function renderDetail(name: DetailName): ReactElement | null {
    const value = customer[name].trim();
    const url = getContactUrl(name, value);
    return value === '' ? null : (
      <ListRow
        key={name}
        icon={DETAIL_ICONS[name]}
        title={value}
        subtitle={t(`customers.fields.${name}`)}
        tone={url ? 'primary' : undefined}
        onPress={url ? () => openUrl(url) : undefined}
      />
    );
  }

  return (
    <Sheet
      title={t('customers.workspace.details')}
      padded={false}
      onClose={onClose}
    >
      <ListRow
        icon={customer.kind === 'company' ? 'business-outline' : 'home-outline'}
        title={customer.name}
        subtitle={t(`customers.kinds.${customer.kind}`)}
      />
      {(Object.keys(DETAIL_ICONS) as DetailName[]).map(renderDetail)}
    </Sheet>
  );
}
