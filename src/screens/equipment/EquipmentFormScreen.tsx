import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getEquipmentRecords } from '../../domain/recordFilter';
import { useAppContext } from '../../hooks/useAppContext';
import { useStoredList } from '../../hooks/useStoredQuery';
import type { ScreenProps } from '../../navigation/routes';
import { createEquipment } from '../../usecases/equipment/createEquipment';
import { updateEquipment } from '../../usecases/equipment/updateEquipment';
import { EquipmentBoundary } from './EquipmentBoundary';
import { EquipmentForm } from './EquipmentForm';

export function EquipmentFormScreen({
  route,
}: ScreenProps<'EquipmentForm'>): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const {
    equipmentId,
    customerId = null,
    name = '',
    recordTarget,
  } = route.params;
  const { data: records = [] } = useStoredList('records', {
    enabled: equipmentId !== undefined,
  });

  if (equipmentId !== undefined) {
    return (
      <EquipmentBoundary equipmentId={equipmentId}>
        {equipment => (
          <EquipmentForm
            title={t('equipment.edit')}
            initialFields={equipment}
            canChooseCustomer
            hasRecords={getEquipmentRecords(records, equipmentId).length > 0}
            onSave={fields => updateEquipment(context, equipmentId, fields)}
          />
        )}
      </EquipmentBoundary>
    );
  }
  return (
    <EquipmentForm
      title={t('equipment.create')}
      initialFields={{
        customerId,
        name,
        type: '',
        manufacturer: '',
        model: '',
        serial: '',
        locationText: '',
        notes: '',
      }}
      // A customer's record cannot link to another customer's equipment.
      canChooseCustomer={!recordTarget || customerId === null}
      onSave={fields => createEquipment(context, fields, recordTarget)}
    />
  );
}
