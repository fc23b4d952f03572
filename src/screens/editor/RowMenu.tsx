import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/menus/MenuButton';
import { useConfirm, useShowError } from '../../components/ui';

interface RowMenuProps {
  /** The button's accessible name. */
  label: string;
  title: string;
  /** The question before a deletion, or null for a row without input. */
  deleteQuestion: string | null;
  isFirst: boolean;
  isLast: boolean;
  onMove(offset: number): Promise<unknown>;
  onDelete(): Promise<unknown>;
}

/** Reorders or deletes one measurement or action. */
export function RowMenu({
  label,
  title,
  deleteQuestion,
  isFirst,
  isLast,
  onMove,
  onDelete,
}: RowMenuProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useShowError();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed =
      deleteQuestion === null ||
      (await confirm({
        title: deleteQuestion,
        message: t('editor.cannotBeUndone'),
        confirmLabel: t('common.delete'),
        destructive: true,
      }));
    if (isConfirmed) {
      await onDelete();
    }
  }

  return (
    <MenuButton
      icon="ellipsis-vertical"
      iconSize={18}
      tone="muted"
      label={label}
      title={title}
      actions={[
        {
          label: t('common.moveUp'),
          icon: 'arrow-up',
          disabled: isFirst,
          onPress: () => onMove(-1).catch(showError),
        },
        {
          label: t('common.moveDown'),
          icon: 'arrow-down',
          disabled: isLast,
          onPress: () => onMove(1).catch(showError),
        },
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => confirmDeletion().catch(showError),
        },
      ]}
    />
  );
}
