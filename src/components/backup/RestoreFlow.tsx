import {
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../domain/errors';
import { OpenStorageContext } from '../../hooks/useAppContext';
import { useProgressTask } from '../../hooks/useProgressTask';
import { useServices } from '../../hooks/useServices';
import { RestartContext } from '../../hooks/useStartup';
import { getErrorMessage } from '../../i18n';
import {
  pickBackupFile,
  type BackupFile,
  type OpenBackup,
} from '../../usecases/backup/openBackup';
import { restoreBackup } from '../../usecases/backup/restoreBackup';
import { Banner, Dialog, ProgressDialog } from '../ui';
import { RestoreConfirmationDialog } from './RestoreConfirmationDialog';
import { RestorePasswordDialog } from './RestorePasswordDialog';

type Step =
  | { name: 'picking' }
  | { name: 'password'; file: BackupFile }
  | { name: 'confirmation'; backup: OpenBackup }
  | { name: 'failed'; error: unknown }
  | { name: 'restored' };

/** Opens the file picker when it mounts, then leads through the dialogs. */
export function RestoreFlow({
  onClose,
}: {
  onClose(): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const storage = useContext(OpenStorageContext);
  const restart = useContext(RestartContext);
  const task = useProgressTask();
  const [step, setStep] = useState<Step>({ name: 'picking' });

  function handleError(error: unknown): void {
    if (hasErrorCode(error, 'cancelled')) {
      onClose();
    } else {
      setStep({ name: 'failed', error });
    }
  }

  const pickFile = useEffectEvent(async (): Promise<BackupFile | null> => {
    try {
      const file = await pickBackupFile(services);
      if (file) {
        setStep({ name: 'password', file });
      } else {
        onClose();
      }
      return file;
    } catch (error) {
      handleError(error);
      return null;
    }
  });

  useEffect(() => {
    const pickedFile = pickFile();
    return () => {
      pickedFile.then(file => file?.release());
    };
  }, []);

  async function runRestore(backup: OpenBackup): Promise<void> {
    storage?.autosave.getState().flushInBackground();
    await task.run(options =>
      restoreBackup(services, storage?.context ?? null, backup, options),
    );
    setStep({ name: 'restored' });
  }

  if (task.isRunning) {
    return (
      <ProgressDialog
        title={t('backup.restore.progress')}
        message={t('backup.create.keepOpen')}
        progress={task.progress}
        onCancel={task.cancel}
      />
    );
  }
  switch (step.name) {
    case 'picking':
      return null;
    case 'password':
      return (
        <RestorePasswordDialog
          file={step.file}
          onOpen={backup => setStep({ name: 'confirmation', backup })}
          onError={handleError}
          onCancel={onClose}
        />
      );
    case 'confirmation':
      return (
        <RestoreConfirmationDialog
          manifest={step.backup.manifest}
          onConfirm={() => runRestore(step.backup).catch(handleError)}
          onCancel={onClose}
        />
      );
    case 'failed':
      return (
        <Dialog
          title={t('backup.restore.failedTitle')}
          message={t('backup.restore.failed')}
          onClose={onClose}
          actions={[{ label: t('common.close'), onPress: onClose }]}
        >
          <Banner
            variant="error"
            title={getErrorMessage(t, step.error)}
            message={
              hasErrorCode(step.error, 'backupUnreadable')
                ? t('backup.restore.unreadableHint')
                : undefined
            }
          />
        </Dialog>
      );
    case 'restored':
      // Every dismissal restarts: the open storage is no longer the active one.
      return (
        <Dialog
          title={t('backup.restore.done')}
          message={t('backup.restore.doneMessage')}
          onClose={restart}
          actions={[{ label: t('backup.restore.continue'), onPress: restart }]}
        />
      );
  }
}
