import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeleteAllDataButton } from '../../components/backup/DeleteAllDataButton';
import { RestoreBackupButton } from '../../components/backup/RestoreBackupButton';
import { Banner, Button, IconTile, Screen, Text } from '../../components/ui';
import type { RecoveryReason } from '../../domain/recovery';
import { spacing } from '../../theme';

const REASON_ICONS = {
  keyMissing: 'key-outline',
  databaseUnreadable: 'server-outline',
  newerVersion: 'arrow-up-circle-outline',
} as const;

interface RecoveryScreenProps {
  reason: RecoveryReason;
  onRetry(): void;
}

export function RecoveryScreen({
  reason,
  onRetry,
}: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          <Button
            icon="refresh"
            label={t('common.retry')}
            onPress={() => onRetry()}
          />
          <RestoreBackupButton variant="secondary" />
          <DeleteAllDataButton />
        </>
      }
    >
      <View style={styles.explanation}>
        <IconTile icon={REASON_ICONS[reason]} tint="warning" size={104} />
        <Text role="heading" variant="title" align="center">
          {t('shell.recovery.title')}
        </Text>
        <Text tone="muted" align="center">
          {t(`shell.recovery.reason.${reason}`)}
        </Text>
      </View>
      <Banner icon="shield-checkmark" title={t('shell.recovery.unchanged')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
  explanation: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
});
