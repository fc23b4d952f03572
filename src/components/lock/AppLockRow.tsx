import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppLock } from '../../hooks/useAppLock';
import { useServices } from '../../hooks/useServices';
import { ListRow, useShowError, useToast } from '../ui';

export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const { authenticator } = useServices();
  const appLock = useAppLock();
  const toast = useToast();
  const showError = useShowError();

  async function toggleLock(): Promise<void> {
    if (!appLock.isEnabled && !(await authenticator.isAvailable())) {
      toast.showError(t('lock.unavailable'));
      return;
    }
    const result = await (appLock.isEnabled
      ? appLock.disable()
      : appLock.enable());
    if (result === 'failed') {
      toast.showError(t('lock.failed'));
    } else if (result === 'unavailable') {
      toast.showError(t('lock.unavailable'));
    }
  }

  return (
    <ListRow
      icon="lock-closed-outline"
      title={t('lock.title')}
      subtitle={t('lock.description')}
      control="switch"
      checked={appLock.isEnabled === true}
      onPress={() => toggleLock().catch(showError)}
    />
  );
}
