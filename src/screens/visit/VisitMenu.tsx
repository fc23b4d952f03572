import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/menus/MenuButton';
import { useConfirm, useShowError, useToast } from '../../components/ui';
import type { VisitReport } from '../../domain/visitReport';
import { useOpenStorage } from '../../hooks/useAppContext';
import { deleteVisitReport } from '../../usecases/visits/deleteVisitReport';

export function VisitMenu({
  visitReport,
}: {
  visitReport: VisitReport;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { context, autosave } = useOpenStorage();
  const confirm = useConfirm();
  const toast = useToast();
  const showError = useShowError();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('visit.editor.deleteTitle'),
      message: t('visit.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await deleteVisitReport(context, visitReport.id);
      await autosave.getState().discard(visitReport.id);
      toast.showSuccess(t('visit.editor.deleted'));
      navigation.goBack();
    }
  }

  return (
    <MenuButton
      title={visitReport.title}
      actions={[
        {
          label: t('visit.editor.delete'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => confirmDeletion().catch(showError),
        },
      ]}
    />
  );
}
