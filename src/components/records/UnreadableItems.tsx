import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SubjectDetail } from '../../domain/visitDetail';
import { useAppContext } from '../../hooks/useAppContext';
import { deleteUnreadableRow } from '../../usecases/records/deleteUnreadableRow';
import { Banner, useConfirm, useShowError } from '../ui';

export interface UnreadableItemsProps {
  detail: SubjectDetail;
  tableName: string;
}

/** One notice with Delete for each unreadable child row of `tableName`. */
export function UnreadableItems({
  detail,
  tableName,
}: UnreadableItemsProps): ReactNode {
  const { t } = useTranslation();
  const context = useAppContext();
  const confirm = useConfirm();
  const showError = useShowError();

  async function confirmDeletion(rowId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('editor.deleteUnreadableItem'),
      message: t('editor.cannotBeUndone'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await deleteUnreadableRow(context, detail, rowId).catch(showError);
    }
  }

  return detail.unreadableRows
    .filter(row => row.tableName === tableName)
    .map(({ id }) => (
      <Banner
        key={id}
        variant="warning"
        message={t('editor.unreadableItem')}
        action={{
          label: t('common.delete'),
          onPress: () => confirmDeletion(id),
        }}
      />
    ));
}
