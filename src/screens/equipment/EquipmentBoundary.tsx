import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntityBoundary } from '../../components/lists/EntityBoundary';
import type { Equipment } from '../../domain/equipment';
import { useEquipmentById } from '../../hooks/useEquipmentById';
import { useStoredList } from '../../hooks/useStoredQuery';

interface EquipmentBoundaryProps {
  equipmentId: string;
  children(equipment: Equipment): ReactElement;
}

export function EquipmentBoundary({
  equipmentId,
  children,
}: EquipmentBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const list = useStoredList('equipment');
  const storedEquipment = useEquipmentById().get(equipmentId);

  return (
    <EntityBoundary
      title={t('equipment.item')}
      icon="hardware-chip-outline"
      source={list}
      storedRow={storedEquipment}
    >
      {children}
    </EntityBoundary>
  );
}
