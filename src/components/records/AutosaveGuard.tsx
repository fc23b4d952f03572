import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAutosave } from '../../hooks/useAutosave';
import { getErrorMessage } from '../../i18n';
import { spacing } from '../../theme';
import { Banner, useConfirm } from '../ui';

interface AutosaveGuardProps {
  /** The id of the record or visit report, which prefixes its autosave keys. */
  subjectId: string;
}

/**
 * For the `header` of an editor. It explains a failed autosave, and keeps the
 * screen open until the pending edits are stored or the user discards them.
 */
export function AutosaveGuard({
  subjectId,
}: AutosaveGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { status, error, flush, flushInBackground, discard } = useAutosave(
    state => state,
  );

  usePreventRemove(
    status === 'saving' || status === 'failed',
    async ({ data }) => {
      try {
        await flush();
      } catch (saveError) {
        const isConfirmed = await confirm({
          title: t('editor.saveFailure.leaveTitle'),
          message: getErrorMessage(t, saveError),
          cancelLabel: t('common.unsavedChanges.keepEditing'),
          confirmLabel: t('editor.saveFailure.leave'),
          destructive: true,
        });
        if (!isConfirmed) {
          return;
        }
        await discard(subjectId);
      }
      navigation.dispatch(data.action);
    },
  );

  if (status !== 'failed') {
    return null;
  }
  return (
    <Banner
      variant="error"
      title={t('editor.saveFailure.title')}
      message={getErrorMessage(t, error)}
      action={{ label: t('common.retry'), onPress: flushInBackground }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
