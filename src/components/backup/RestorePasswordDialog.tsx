import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../domain/errors';
import { useServices } from '../../hooks/useServices';
import {
  openBackup,
  type BackupFile,
  type OpenBackup,
} from '../../usecases/backup/openBackup';
import { Dialog, TextField } from '../ui';

interface RestorePasswordDialogProps {
  file: BackupFile;
  onOpen(backup: OpenBackup): void;
  /** Not called for a wrong password, which can be corrected here. */
  onError(error: unknown): void;
  onCancel(): void;
}

export function RestorePasswordDialog({
  file,
  onOpen,
  onError,
  onCancel,
}: RestorePasswordDialogProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [password, setPassword] = useState('');
  const [status, setStatus] = useState<'editing' | 'checking' | 'incorrect'>(
    'editing',
  );

  async function submitPassword(): Promise<void> {
    setStatus('checking');
    try {
      onOpen(await openBackup(services, file.path, password));
    } catch (error) {
      if (hasErrorCode(error, 'passwordIncorrect')) {
        setStatus('incorrect');
      } else {
        onError(error);
      }
    }
  }

  const canSubmit = password !== '' && status !== 'checking';
  return (
    <Dialog
      title={t('backup.restore.action')}
      message={file.name}
      onClose={onCancel}
      actions={[
        { label: t('common.cancel'), variant: 'secondary', onPress: onCancel },
        {
          label: t('backup.restore.continue'),
          disabled: password === '',
          loading: status === 'checking',
          onPress: submitPassword,
        },
      ]}
    >
      <TextField
        label={t('backup.restore.password')}
        value={password}
        onChangeText={setPassword}
        error={status === 'incorrect' ? t('errors.passwordIncorrect') : null}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        onSubmitEditing={canSubmit ? submitPassword : undefined}
      />
    </Dialog>
  );
}
