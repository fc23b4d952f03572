import { useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OpenStorageContext } from '../../hooks/useAppContext';
import { useServices } from '../../hooks/useServices';
import { RestartContext } from '../../hooks/useStartup';
import { deleteAllData } from '../../usecases/backup/deleteAllData';
import { Dialog, TextField, useShowError } from '../ui';

/** Keyboards add capitals and a trailing space on their own. */
function normalizeWord(word: string): string {
  return word.trim().normalize('NFKD').replace(/\p{M}/gu, '').toUpperCase();
}

export function DeleteAllDataDialog({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const storage = useContext(OpenStorageContext);
  const restart = useContext(RestartContext);
  const showError = useShowError();
  const [typedWord, setTypedWord] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const word = t('backup.deleteAll.word');

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    try {
      await deleteAllData(services, storage?.context ?? null);
      restart();
    } catch (error) {
      setIsDeleting(false);
      showError(error);
    }
  }

  return (
    <Dialog
      title={t('backup.deleteAll.title')}
      message={t('backup.deleteAll.message')}
      onClose={isDeleting ? undefined : onClose}
      actions={[
        {
          label: t('common.cancel'),
          variant: 'secondary',
          disabled: isDeleting,
          onPress: onClose,
        },
        {
          label: t('backup.deleteAll.confirm'),
          variant: 'danger',
          disabled: normalizeWord(typedWord) !== normalizeWord(word),
          loading: isDeleting,
          onPress: confirmDeletion,
        },
      ]}
    >
      <TextField
        label={t('backup.deleteAll.field', { word })}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Dialog>
  );
}
