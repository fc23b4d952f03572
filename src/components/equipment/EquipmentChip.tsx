import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordTarget } from '../../domain/record';
import { useAppContext } from '../../hooks/useAppContext';
import { useEquipmentById } from '../../hooks/useEquipmentById';
import { linkEquipment } from '../../usecases/equipment/linkEquipment';
import { Chip, useShowError } from '../ui';
import { EquipmentPicker } from './EquipmentPicker';

export interface EquipmentChipProps {
  target: RecordTarget;
  equipmentId: string | null;
  customerId: string | null;
}

/** Shows a record's equipment and opens the picker, which saves the choice. */
export function EquipmentChip({
  target,
  equipmentId,
  customerId,
}: EquipmentChipProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useAppContext();
  const showError = useShowError();
  const equipment = useEquipmentById().get(equipmentId ?? '');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t('equipment.item');

  function saveChoice(chosenId: string | null): void {
    setIsPickerOpen(false);
    if (chosenId !== equipmentId) {
      linkEquipment(context, target, chosenId).catch(showError);
    }
  }

  function openForm(name: string): void {
    setIsPickerOpen(false);
    navigation.navigate('EquipmentForm', {
      name,
      customerId,
      recordTarget: target,
    });
  }

  return (
    <>
      <Chip
        icon="hardware-chip-outline"
        label={equipment?.name ?? title}
        aria-label={
          equipment
            ? t('common.labelWithValue', {
                label: title,
                value: equipment.name,
              })
            : title
        }
        trailingIcon={equipment ? undefined : 'chevron-down'}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <EquipmentPicker
          equipmentId={equipmentId}
          customerId={customerId}
          onChoose={saveChoice}
          onCreate={openForm}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
