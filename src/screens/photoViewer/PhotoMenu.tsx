import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/menus/MenuButton';
import { useConfirm, useShowError } from '../../components/ui';
import type { Photo } from '../../domain/photo';
import type { FieldRecord } from '../../domain/record';
import { isApprovalCurrent } from '../../domain/report';
import { useAppContext } from '../../hooks/useAppContext';
import { useAutosave } from '../../hooks/useAutosave';
import { deletePhoto } from '../../usecases/photos/editPhoto';
import { sharePhoto } from '../../usecases/photos/sharePhoto';

interface PhotoMenuProps {
  record: FieldRecord;
  photo: Photo;
  onDeleted(): void;
}

export function PhotoMenu({
  record,
  photo,
  onDeleted,
}: PhotoMenuProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const confirm = useConfirm();
  const showError = useShowError();
  const flushAutosave = useAutosave(state => state.flush);
  const canShare = isApprovalCurrent(record);

  async function flushAndShare(): Promise<void> {
    // A caption that is still being saved makes the approval stale.
    await flushAutosave();
    await sharePhoto(context, photo);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('photos.viewer.deleteTitle'),
      message: t('photos.viewer.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await deletePhoto(context, photo);
      onDeleted();
    }
  }

  return (
    <MenuButton
      variant="media"
      title={t('common.moreOptions')}
      actions={[
        {
          label: t('photos.viewer.share'),
          description: canShare
            ? t('photos.viewer.shareHint')
            : t('errors.approvalRequired'),
          icon: 'share-outline',
          disabled: !canShare,
          onPress: () => flushAndShare().catch(showError),
        },
        {
          label: t('photos.viewer.delete'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => confirmDeletion().catch(showError),
        },
      ]}
    />
  );
}
