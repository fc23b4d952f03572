import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canLinkEquipment, searchEquipment } from '../../domain/equipmentLists';
import { isReadable } from '../../domain/storedRow';
import { useStoredList } from '../../hooks/useStoredQuery';
import { PickerSheet } from '../lists/PickerSheet';
import { joinDetails } from '../records/joinDetails';
import { useCustomerNameGetter } from './useCustomerNameGetter';

interface EquipmentPickerProps {
  equipmentId: string | null;
  /** The record's customer. */
  customerId: string | null;
  onChoose(equipmentId: string | null): void;
  /** `name` is the text in the search field. */
  onCreate(name: string): void;
  onClose(): void;
}

export function EquipmentPicker({
  equipmentId,
  customerId,
  onChoose,
  onCreate,
  onClose,
}: EquipmentPickerProps): ReactElement {
  const { t } = useTranslation();
  const list = useStoredList('equipment');
  const getCustomerName = useCustomerNameGetter();
  const choices = (list.data ?? [])
    .filter(isReadable)
    .filter(equipment => canLinkEquipment(equipment, customerId));

  return (
    <PickerSheet
      texts={{
        title: t('equipment.title'),
        search: t('equipment.search'),
        create: t('equipment.create'),
        none: t('equipment.picker.none'),
        empty: t('equipment.empty.title'),
        noResults: t('equipment.noResults'),
      }}
      emptyIcon="hardware-chip-outline"
      emptyMessage={t('equipment.picker.createHint')}
      source={list}
      hasRows={choices.length > 0}
      selectedId={equipmentId}
      searchRows={query => searchEquipment(choices, query)}
      describeRow={equipment => ({
        icon: 'hardware-chip-outline',
        title: equipment.name,
        subtitle: joinDetails([
          getCustomerName(equipment),
          equipment.locationText,
          equipment.serial,
        ]),
      })}
      onChoose={onChoose}
      onCreate={onCreate}
      onClose={onClose}
    />
  );
}
