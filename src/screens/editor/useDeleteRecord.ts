import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm, useShowError, useToast } from '../../components/ui';
import type { RecordDetail } from '../../domain/recordDetail';
import { useOpenStorage } from '../../hooks/useAppContext';
import { deleteRecord } from '../../usecases/records/deleteRecord';

/** Confirms, deletes and leaves. `detail` is null for an unreadable record. */
export function useDeleteRecord(
  recordId: string,
  detail: RecordDetail | null,
): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { context, autosave } = useOpenStorage();
  const confirm = useConfirm();
  const toast = useToast();
  const showError = useShowError();

  function describeLoss(): string[] {
    if (detail === null) {
      return [t('editor.delete.unreadable')];
    }
    const { photos, snapshots } = detail;
    return [
      photos.length > 0 && t('editor.delete.photos', { count: photos.length }),
      snapshots.length > 0 &&
        t('editor.delete.reports', { count: snapshots.length }),
    ].filter(sentence => sentence !== false);
  }

  return async () => {
    const isConfirmed = await confirm({
      title: t('editor.delete.title'),
      message: [...describeLoss(), t('editor.cannotBeUndone')].join('\n'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      // A pending edit that carries the seed would store the record again.
      await autosave.getState().discard(recordId);
      await deleteRecord(context, recordId);
      toast.showSuccess(t('editor.delete.done'));
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  };
}
