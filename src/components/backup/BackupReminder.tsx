import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isBackupReminderDue } from '../../domain/backup';
import { useServices } from '../../hooks/useServices';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useStoredList } from '../../hooks/useStoredQuery';
import { spacing } from '../../theme';
import { Banner, useShowError } from '../ui';

export function BackupReminder(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const showError = useShowError();
  // Home loads the records after its first page; this only observes them.
  const { data: records = [] } = useStoredList('records', { enabled: false });

  if (!isBackupReminderDue(settings, records, clock.now())) {
    return null;
  }
  return (
    <Banner
      variant="warning"
      icon="archive-outline"
      title={t('backup.reminder.title')}
      message={t('backup.reminder.message')}
      action={{
        label: t('backup.reminder.action'),
        onPress: () => navigation.navigate('Backup'),
      }}
      dismissLabel={t('backup.reminder.dismiss')}
      onDismiss={() =>
        updateSettings({
          backupReminderDismissedAt: clock.now().toISOString(),
        }).catch(showError)
      }
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.md } });
