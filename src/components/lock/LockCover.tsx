import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import { getTextDirection } from '../../domain/languages';
import { useAppLock } from '../../hooks/useAppLock';
import { useLanguage } from '../../hooks/useLanguage';
import { createThemedStyles } from '../../theme';
import { AppMark, DirectionView, EmptyState } from '../ui';

/** The lock screen, and the blank cover that the app switcher shows. */
export function LockCover(): ReactElement {
  const styles = useStyles();
  const { isLocked } = useAppLock();
  return (
    <DirectionView
      direction={getTextDirection(useLanguage())}
      style={styles.cover}
    >
      {isLocked ? <UnlockPrompt /> : <AppMark size={120} />}
    </DirectionView>
  );
}

function UnlockPrompt(): ReactElement {
  const { t } = useTranslation();
  const { unlock } = useAppLock();
  const [hasFailed, setHasFailed] = useState(false);

  async function requestUnlock(): Promise<void> {
    setHasFailed((await unlock().catch(() => 'failed')) === 'failed');
  }

  const requestFirstUnlock = useEffectEvent(requestUnlock);
  useEffect(() => {
    Keyboard.dismiss();
    requestFirstUnlock();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    // Back must not reach the screens beneath the cover.
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        BackHandler.exitApp();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('lock.locked')}
      message={hasFailed ? t('lock.failed') : t('lock.instructions')}
      action={{
        label: t('lock.unlock'),
        icon: 'lock-open-outline',
        onPress: requestUnlock,
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
