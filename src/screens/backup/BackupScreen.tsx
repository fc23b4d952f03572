import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { RestoreBackupButton } from '../../components/backup/RestoreBackupButton';
import {
  Banner,
  Button,
  IconTile,
  ProgressDialog,
  Screen,
  Section,
  Text,
  TextField,
  useValidatedForm,
} from '../../components/ui';
import { backupFormSchema, MIN_PASSWORD_LENGTH } from '../../domain/backup';
import { useLastBackupLabel } from '../../hooks/useLastBackupLabel';
import { spacing } from '../../theme';
import { BackupResult } from './BackupResult';
import { useCreateBackup } from './useCreateBackup';

const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'new-password',
} as const;

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { task, savedBackup, isBusy, startBackup } = useCreateBackup();
  const confirmationRef = useRef<TextInput>(null);
  const minLengthText = t('backup.create.minLength', {
    min: MIN_PASSWORD_LENGTH,
  });
  const form = useValidatedForm(
    backupFormSchema,
    { password: '', confirmation: '' },
    { tooShort: minLengthText, mismatch: t('backup.create.mismatch') },
  );

  function submitForm(): void {
    const values = form.validate();
    if (values && !isBusy) {
      Keyboard.dismiss();
      startBackup(values.password);
    }
  }

  return (
    <Screen
      title={t('backup.title')}
      footer={
        savedBackup ? undefined : (
          <Button
            icon="archive-outline"
            label={t('backup.create.action')}
            loading={isBusy}
            onPress={submitForm}
          />
        )
      }
    >
      <View style={styles.status}>
        <IconTile icon="archive" size={56} />
        <Text variant="headline" style={styles.statusText}>
          {useLastBackupLabel()}
        </Text>
      </View>
      <Text variant="detail" tone="secondary">
        {t('backup.explanation')}
      </Text>
      {savedBackup ? (
        <BackupResult backup={savedBackup} />
      ) : (
        <Section title={t('backup.create.section')}>
          <TextField
            {...PASSWORD_INPUT_PROPS}
            {...form.getFieldProps('password')}
            label={t('backup.create.password')}
            hint={minLengthText}
            returnKeyType="next"
            onSubmitEditing={() => confirmationRef.current?.focus()}
          />
          <TextField
            {...PASSWORD_INPUT_PROPS}
            {...form.getFieldProps('confirmation')}
            ref={confirmationRef}
            label={t('backup.create.confirmation')}
            onSubmitEditing={submitForm}
          />
          <Banner
            variant="warning"
            icon="key-outline"
            message={t('backup.create.warning')}
          />
        </Section>
      )}
      <Section title={t('backup.restore.section')}>
        <Text variant="detail" tone="secondary">
          {t('backup.restore.explanation')}
        </Text>
        <RestoreBackupButton variant="secondary" />
      </Section>
      <ProgressDialog
        visible={task.isRunning}
        title={t('backup.create.progress')}
        message={t('backup.create.keepOpen')}
        progress={task.progress}
        onCancel={task.cancel}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statusText: { flex: 1 },
});
