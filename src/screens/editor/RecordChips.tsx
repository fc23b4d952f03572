import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CustomerChip } from '../../components/customers/CustomerChip';
import { EquipmentChip } from '../../components/equipment/EquipmentChip';
import { ChipRow } from '../../components/records/ChipRow';
import { useShowError, useToast } from '../../components/ui';
import type { FieldRecord, RecordTarget } from '../../domain/record';
import { useAppContext } from '../../hooks/useAppContext';
import { changeRecordCustomer } from '../../usecases/records/changeRecordCustomer';
import { StatusChip } from './StatusChip';

interface RecordChipsProps {
  target: RecordTarget;
  record: FieldRecord;
}

export function RecordChips({
  target,
  record: { customerId, equipmentId, status },
}: RecordChipsProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const toast = useToast();
  const showError = useShowError();

  async function changeCustomer(nextId: string | null): Promise<void> {
    if (nextId === customerId) {
      return;
    }
    const { record } = await changeRecordCustomer(context, target, nextId);
    if (record.equipmentId !== equipmentId) {
      toast.showSuccess(t('editor.equipmentUnlinked'));
    }
  }

  return (
    <ChipRow>
      <CustomerChip
        customerId={customerId}
        onChange={nextId => changeCustomer(nextId).catch(showError)}
      />
      <EquipmentChip
        target={target}
        equipmentId={equipmentId}
        customerId={customerId}
      />
      <StatusChip recordId={target.id} status={status} />
    </ChipRow>
  );
}
