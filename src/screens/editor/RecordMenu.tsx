import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/menus/MenuButton';
import { useShowError } from '../../components/ui';
import { MAX_TITLE_LENGTH } from '../../domain/limits';
import type { RecordDetail } from '../../domain/recordDetail';
import { useOpenStorage } from '../../hooks/useAppContext';
import { useCreateRecordTarget } from '../../hooks/useStartRecord';
import {
  createFollowUp,
  createNextRecord,
} from '../../usecases/records/createLinkedRecords';
import { useDeleteRecord } from './useDeleteRecord';
import { useSwitchRecord } from './useSwitchRecord';

interface RecordMenuProps {
  detail: RecordDetail;
  disabled: boolean;
}

export function RecordMenu({
  detail,
  disabled,
}: RecordMenuProps): ReactElement {
  const { t } = useTranslation();
  const { context, autosave } = useOpenStorage();
  const showError = useShowError();
  const createRecordTarget = useCreateRecordTarget();
  const switchRecord = useSwitchRecord();
  const confirmDeletion = useDeleteRecord(detail.id, detail);

  async function startNextRecord(): Promise<void> {
    await autosave.getState().flush();
    const target = createRecordTarget();
    switchRecord(await createNextRecord(context, detail.id, target));
  }

  async function startFollowUp(): Promise<void> {
    await autosave.getState().flush();
    const { title, previousRecordId } = detail.record;
    const fullTitle =
      previousRecordId === null
        ? t('editor.followUp.defaultTitle', { title })
        : title;
    const target = createRecordTarget({
      title: Array.from(fullTitle).slice(0, MAX_TITLE_LENGTH).join(''),
    });
    switchRecord(await createFollowUp(context, detail.id, target));
  }

  return (
    <MenuButton
      disabled={disabled}
      onOpen={() => autosave.getState().flushInBackground()}
      title={detail.record.title}
      actions={[
        {
          label: t('editor.nextRecord'),
          description: t('editor.nextRecordHint'),
          icon: 'duplicate-outline',
          onPress: () => startNextRecord().catch(showError),
        },
        {
          label: t('editor.followUp.create'),
          description: t('editor.followUp.createHint'),
          icon: 'return-down-forward-outline',
          onPress: () => startFollowUp().catch(showError),
        },
        {
          label: t('editor.delete.action'),
          icon: 'trash-outline',
          destructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
