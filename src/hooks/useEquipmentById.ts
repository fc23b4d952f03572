import { useMemo } from 'react';
import type { Equipment } from '../domain/equipment';
import { indexEquipment } from '../domain/equipmentLists';
import { useStoredList } from './useStoredQuery';

/** Empty until the equipment list has loaded. */
export function useEquipmentById(): Map<string, Equipment> {
  const { data } = useStoredList('equipment');
  return useMemo(() => indexEquipment(data ?? []), [data]);
}
