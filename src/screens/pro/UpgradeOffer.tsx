import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Button,
  Screen,
  Text,
  useAnnouncement,
  type ScreenScrollView,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ProBenefits } from './ProBenefits';
import { StoreErrorBanner } from './StoreErrorBanner';
import { useUpgrade } from './useUpgrade';

export function UpgradeOffer(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const upgrade = useUpgrade();
  const { pendingAction, outcome, error, startAction } = upgrade;
  const scrollView = useRef<ScreenScrollView>(null);
  useAnnouncement(outcome && t(`pro.upgrade.${outcome}.title`));

  return (
    <Screen
      title={t('pro.upgrade.title')}
      scrollViewRef={scrollView}
      footer={
        <>
          <Button
            label={t('pro.upgrade.buy')}
            loading={pendingAction === 'buy'}
            disabled={pendingAction === 'restore'}
            onPress={() => startAction('buy')}
          />
          <Button
            variant="text"
            size="small"
            label={t('pro.upgrade.restore')}
            loading={pendingAction === 'restore'}
            disabled={pendingAction === 'buy'}
            onPress={() => startAction('restore')}
          />
        </>
      }
    >
      <ProBenefits
        displayPrice={upgrade.displayPrice}
        isPriceLoading={upgrade.isPriceLoading}
      />
      {error || outcome ? (
        // On a small screen, the banner starts outside the viewport.
        <View onLayout={() => scrollView.current?.scrollToEnd()}>
          {error && (
            <StoreErrorBanner
              error={error}
              // Reconnecting clears the error.
              onRetry={isOnline === false ? undefined : upgrade.retry}
            />
          )}
          {outcome && (
            <Banner
              icon={outcome === 'pending' ? 'hourglass' : undefined}
              title={t(`pro.upgrade.${outcome}.title`)}
              message={t(`pro.upgrade.${outcome}.message`)}
            />
          )}
        </View>
      ) : (
        <Text variant="detail" tone="muted" align="center">
          {t('pro.upgrade.storeNote')}
        </Text>
      )}
    </Screen>
  );
}
