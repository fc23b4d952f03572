import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, useAnnouncement } from '../../components/ui';
import { hasErrorCode } from '../../domain/errors';
import { getErrorMessage } from '../../i18n';

interface StoreErrorBannerProps {
  error: unknown;
  onRetry?(): void;
}

export function StoreErrorBanner({
  error,
  onRetry,
}: StoreErrorBannerProps): ReactElement {
  const { t } = useTranslation();
  const message = getErrorMessage(t, error);
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  const isOffline = hasErrorCode(error, 'offline');
  const isTimeout = hasErrorCode(error, 'timeout');
  // The error variant announces itself.
  useAnnouncement(isOffline || isTimeout ? message : null);

  if (isOffline) {
    return (
      <Banner
        variant="warning"
        icon="cloud-offline"
        title={message}
        message={t('pro.upgrade.offlineMessage')}
        action={action}
      />
    );
  }
  if (isTimeout) {
    return (
      <Banner
        variant="warning"
        icon="time"
        title={t('pro.upgrade.timeout.title')}
        message={t('pro.upgrade.timeout.message')}
        action={action}
      />
    );
  }
  return <Banner variant="error" message={message} action={action} />;
}
