import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';
import { useSettings } from './useSettings';

export function useLastBackupLabel(): string {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const { lastBackupAt } = useSettings();
  return lastBackupAt === null
    ? t('backup.never')
    : t('backup.last', { date: formatRelativeDay(lastBackupAt) });
}
