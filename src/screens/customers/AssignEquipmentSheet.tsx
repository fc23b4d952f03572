import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../components/records/joinDetails';
import type { Customer } from '../../domain/customer';
import { filterByCustomer } from '../../domain/customerLists';
import { searchEquipment } from '../../domain/equipmentLists';
import { isReadable } from '../../domain/storedRow';
import { useAppContext } from '../../hooks/useAppContext';
import { useStoredList } from '../../hooks/useStoredQuery';
import { assignEquipment } from '../../usecases/customers/assignEquipment';
import { AssignSheet } from './AssignSheet';

interface AssignEquipmentSheetProps {
  customer: Customer;
  onClose(): void;
}

export function AssignEquipmentSheet({
  customer,
  onClose,
}: AssignEquipmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const list = useStoredList('equipment');
  const [query, setQuery] = useState('');
  const candidates = filterByCustomer(list.data ?? [], null).filter(isReadable);

  return (
    <AssignSheet
      customerName={customer.name}
      texts={{
        title: t('customers.assign.equipmentTitle'),
        hint: t('customers.assign.equipmentHint'),
        search: t('equipment.search'),
        empty: t('customers.assign.noEquipment'),
        noResults: t('equipment.noResults'),
      }}
      source={list}
      matches={searchEquipment(candidates, query)}
      query={query}
      onChangeQuery={setQuery}
      describeRow={({ name, locationText, serial }) => ({
        title: name,
        subtitle: joinDetails([locationText, serial]),
      })}
      onAssign={ids => assignEquipment(context, customer.id, ids)}
      onClose={onClose}
    />
  );
}
