import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BackupManifest } from '../../domain/backup';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Dialog, Text } from '../ui';

const COUNTED_TABLES = [
  'records',
  'photos',
  'audioNotes',
  'equipment',
  'customers',
  'reportSnapshots',
] as const;

interface RestoreConfirmationDialogProps {
  manifest: BackupManifest;
  onConfirm(): void;
  onCancel(): void;
}

export function RestoreConfirmationDialog({
  manifest,
  onConfirm,
  onCancel,
}: RestoreConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime, formatInteger } = useFormatters();
  const { createdAt, rowCounts } = manifest;
  const shownTables = COUNTED_TABLES.filter(
    name => name === 'records' || rowCounts[name] > 0,
  );
  return (
    <Dialog
      title={t('backup.restore.confirmTitle')}
      message={t('backup.restore.confirmMessage', {
        date: formatDateTime(createdAt),
      })}
      onClose={onCancel}
      actions={[
        { label: t('common.cancel'), variant: 'secondary', onPress: onCancel },
        {
          label: t('backup.restore.confirm'),
          variant: 'danger',
          onPress: onConfirm,
        },
      ]}
    >
      <View style={styles.counts}>
        {shownTables.map(name => (
          <View key={name} accessible style={styles.row}>
            <Text variant="detail" tone="secondary" style={styles.label}>
              {t(`backup.counts.${name}`)}
            </Text>
            <Text variant="detailStrong">{formatInteger(rowCounts[name])}</Text>
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  counts: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
}));
