import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAutosave } from '../../hooks/useAutosave';
import { spacing } from '../../theme';
import { Icon, Text } from '../ui';

const APPEARANCES = {
  saving: { icon: 'sync-outline', tone: 'muted', key: 'common.saving' },
  saved: { icon: 'checkmark-circle', tone: 'success', key: 'common.saved' },
  failed: { icon: 'alert-circle', tone: 'danger', key: 'editor.notSaved' },
} as const;

interface SaveStatusProps {
  /** False for a new record that has no input yet. */
  isStored: boolean;
}

/** Saving, Saved or Not saved, for an editor's app bar. */
export function SaveStatus({ isStored }: SaveStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const status = useAutosave(state =>
    state.status === 'idle' ? 'saved' : state.status,
  );
  if (status === 'saved' && !isStored) {
    return null;
  }
  const { icon, tone, key } = APPEARANCES[status];
  return (
    <View style={styles.status}>
      <Icon name={icon} size={16} tone={tone} />
      <Text
        variant="detail"
        tone={status === 'failed' ? 'danger' : 'muted'}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {t(key)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1 },
});
