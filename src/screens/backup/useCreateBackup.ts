import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, useShowError } from '../../components/ui';
import { hasErrorCode } from '../../domain/errors';
import { useOpenStorage } from '../../hooks/useAppContext';
import {
  useProgressTask,
  type ProgressTask,
} from '../../hooks/useProgressTask';
import {
  createBackup,
  type PreparedBackup,
} from '../../usecases/backup/createBackup';
import { saveBackup } from '../../usecases/backup/saveBackup';

interface BackupCreation {
  task: ProgressTask;
  /** The backup that was saved last from this screen. */
  savedBackup: PreparedBackup | null;
  isBusy: boolean;
  startBackup(password: string): Promise<void>;
}

export function useCreateBackup(): BackupCreation {
  const { t } = useTranslation();
  const { context, autosave } = useOpenStorage();
  const confirm = useConfirm();
  const showError = useShowError();
  const task = useProgressTask();
  const [savedBackup, setSavedBackup] = useState<PreparedBackup | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  /** A large backup takes minutes, so a failed save does not discard it. */
  async function saveUntilDone(backup: PreparedBackup): Promise<void> {
    do {
      if ((await saveBackup(context, backup).catch(showError)) === 'saved') {
        setSavedBackup(backup);
        return;
      }
    } while (
      await confirm({
        title: t('backup.create.notSavedTitle'),
        message: t('backup.create.notSavedMessage'),
        confirmLabel: t('backup.create.chooseLocation'),
        cancelLabel: t('common.discard'),
      })
    );
  }

  async function startBackup(password: string): Promise<void> {
    setSavedBackup(null);
    setIsBusy(true);
    try {
      await autosave.getState().flush();
      const backup = await task.run(options =>
        createBackup(context, password, options),
      );
      await saveUntilDone(backup).finally(backup.file.release);
    } catch (error) {
      if (!hasErrorCode(error, 'cancelled')) {
        showError(error);
      }
    } finally {
      setIsBusy(false);
    }
  }

  return { task, savedBackup, isBusy, startBackup };
}
