import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  OptionSheet,
  Text,
  useConfirm,
  useShowError,
  useToast,
} from '../../components/ui';
import {
  getNextStatuses,
  STATUSES,
  type FieldRecord,
  type Status,
} from '../../domain/record';
import { isApprovalCurrent } from '../../domain/report';
import { useAppContext } from '../../hooks/useAppContext';
import { updateRecord } from '../../usecases/records/updateRecord';

interface StatusChipProps {
  recordId: string;
  status: Status;
}

export function StatusChip({
  recordId,
  status,
}: StatusChipProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const confirm = useConfirm();
  const toast = useToast();
  const showError = useShowError();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmResolution(original: FieldRecord): Promise<void> {
    const { id, title } = original;
    const isConfirmed = await confirm({
      title: t('editor.followUp.resolveTitle'),
      message: isApprovalCurrent(original)
        ? t('editor.followUp.resolveApprovedMessage', { title })
        : t('editor.followUp.resolveMessage', { title }),
      cancelLabel: t('editor.followUp.keep'),
      confirmLabel: t('editor.followUp.resolve'),
    });
    if (isConfirmed) {
      await updateRecord(context, { id }, { status: 'resolved' });
      toast.showSuccess(t('editor.followUp.resolved'));
    }
  }

  async function changeStatus(nextStatus: Status): Promise<void> {
    if (nextStatus === status) {
      return;
    }
    const { previous } = await updateRecord(
      context,
      { id: recordId },
      { status: nextStatus },
    );
    if (
      nextStatus === 'resolved' &&
      previous !== null &&
      getNextStatuses(previous.record.status).includes('resolved')
    ) {
      await confirmResolution(previous.record);
    }
  }

  const options = STATUSES.filter(
    value => value !== 'draft' || status === 'draft',
  ).map(value => ({
    value,
    label: t(`status.${value}`),
    disabled: value !== status && !getNextStatuses(status).includes(value),
  }));

  return (
    <>
      <Chip
        label={t(`status.${status}`)}
        aria-label={t('common.labelWithValue', {
          label: t('status.label'),
          value: t(`status.${status}`),
        })}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        title={t('status.label')}
        header={
          (status === 'draft' || status === 'closed') && (
            <Text variant="detail" tone="muted">
              {t(`editor.${status}Hint`)}
            </Text>
          )
        }
        options={options}
        value={status}
        onChange={value => changeStatus(value).catch(showError)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
