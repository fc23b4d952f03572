import { useTranslation } from 'react-i18next';
import { LOW_STORAGE_BYTE_COUNT } from '../../domain/limits';
import { useFormatters } from '../../hooks/useFormatters';

export function useLowStorageText(): { title: string; message: string } {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const size = t('common.megabytes', {
    value: formatInteger(LOW_STORAGE_BYTE_COUNT / 1_000_000),
  });
  return {
    title: t('photos.lowStorage.title'),
    message: t('photos.lowStorage.message', { size }),
  };
}
