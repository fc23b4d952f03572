import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryBoundary, Screen } from '../../components/ui';
import type { Equipment } from '../../domain/equipment';
import { useEquipmentById } from '../../hooks/useEquipmentById';
import { useStoredList } from '../../hooks/useStoredQuery';

interface EquipmentBoundaryProps {
  equipmentId: string;
  children(equipment: Equipment): ReactElement;
}

/** A whole screen for the loading, failed and missing states of equipment. */
export function EquipmentBoundary({
  equipmentId,
  children,
}: EquipmentBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const list = useStoredList('equipment');
  const storedEquipment = useEquipmentById().get(equipmentId);
  // Deleted equipment stays on screen during the closing transition.
  const [equipment, setEquipment] = useState(storedEquipment);
  if (storedEquipment && storedEquipment !== equipment) {
    setEquipment(storedEquipment);
  }

  return equipment ? (
    children(equipment)
  ) : (
    <Screen title={t('equipment.title')} scrollable={false}>
      <QueryBoundary query={list}>
        {() => (
          <EmptyState
            icon="hardware-chip-outline"
            title={t('errors.notFound')}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
