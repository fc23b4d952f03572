import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canLinkEquipment, searchEquipment } from '../../domain/equipmentLists';
import { isReadable } from '../../domain/storedRow';
import { useStoredList } from '../../hooks/useStoredQuery';
import { joinDetails } from '../records/joinDetails';
import { SheetList } from '../records/SheetList';
import {
  Button,
  EmptyState,
  ListRow,
  QueryBoundary,
  SearchField,
  Sheet,
} from '../ui';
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
  const [query, setQuery] = useState('');
  const choices = (list.data ?? [])
    .filter(isReadable)
    .filter(equipment => canLinkEquipment(equipment, customerId));
  const hasChoices = choices.length > 0;

  return (
    <Sheet
      title={t('equipment.title')}
      padded={false}
      scrollable={false}
      onClose={onClose}
      header={
        hasChoices && (
          <SearchField
            label={t('equipment.search')}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      footer={
        <Button
          icon="add"
          label={t('equipment.create')}
          onPress={() => onCreate(query.trim())}
        />
      }
    >
      {equipmentId !== null && (
        <ListRow
          icon="close-circle-outline"
          title={t('equipment.picker.none')}
          chevron={false}
          onPress={() => onChoose(null)}
        />
      )}
      <QueryBoundary query={list}>
        {() => (
          <SheetList
            rows={searchEquipment(choices, query)}
            renderRow={equipment => (
              <ListRow
                control="radio"
                checked={equipment.id === equipmentId}
                icon="hardware-chip-outline"
                title={equipment.name}
                subtitle={joinDetails([
                  getCustomerName(equipment),
                  equipment.locationText,
                  equipment.serial,
                ])}
                onPress={() => onChoose(equipment.id)}
              />
            )}
            emptyState={
              <EmptyState
                compact
                icon={hasChoices ? 'search-outline' : 'hardware-chip-outline'}
                title={
                  hasChoices
                    ? t('equipment.noResults')
                    : t('equipment.empty.title')
                }
                message={t('equipment.picker.createHint')}
              />
            }
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
}
