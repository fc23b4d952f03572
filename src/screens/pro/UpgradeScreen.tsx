import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Screen,
  useAnnouncement,
} from '../../components/ui';
import { useAccess } from '../../hooks/useAccess';
import type { ScreenProps } from '../../navigation/routes';
import { UpgradeOffer } from './UpgradeOffer';

/** Follows the stored entitlement, so a late confirmation shows success too. */
export function UpgradeScreen({
  navigation,
}: ScreenProps<'Upgrade'>): ReactElement {
  const { t } = useTranslation();
  const { isPro } = useAccess();
  useAnnouncement(isPro ? t('pro.upgrade.success.title') : null);

  if (!isPro) {
    return <UpgradeOffer />;
  }
  return (
    <Screen
      title={t('pro.name')}
      scrollable={false}
      footer={
        <>
          <Button
            label={t('pro.upgrade.success.setUpProfile')}
            onPress={() => navigation.replace('BusinessProfile')}
          />
          <Button
            variant="text"
            size="small"
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <EmptyState
        icon="ribbon"
        tint="success"
        title={t('pro.upgrade.success.title')}
        message={t('pro.upgrade.success.message')}
      />
    </Screen>
  );
}
