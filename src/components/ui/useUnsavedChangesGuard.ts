import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useChoose, useConfirm } from './ConfirmProvider';

/**
 * Asks before the screen closes with unsaved changes. With `save`, the dialog
 * also offers Save, and the screen closes if `save` resolves to true.
 *
 * Returns `allowLeaving`: call it after a save or delete, before navigating.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  save?: () => Promise<boolean>,
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const choose = useChoose();
  const isLeavingAllowed = useRef(false);

  async function confirmLeaving(): Promise<boolean> {
    const message = t('common.unsavedChanges.message');
    const cancelLabel = t('common.unsavedChanges.keepEditing');
    if (!save) {
      return confirm({
        title: t('common.unsavedChanges.discardTitle'),
        message,
        cancelLabel,
        confirmLabel: t('common.discard'),
        destructive: true,
      });
    }
    const choice = await choose({
      title: t('common.unsavedChanges.saveTitle'),
      message,
      choices: [
        { value: 'cancel', label: cancelLabel, variant: 'text' },
        { value: 'discard', label: t('common.discard'), variant: 'secondary' },
        { value: 'save', label: t('common.save') },
      ],
    });
    return choice === 'save' ? save() : choice === 'discard';
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmLeaving())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
