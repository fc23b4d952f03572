import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { AuthenticationResult } from '../services/keychain';
import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';

export const LOCK_TIMEOUT_MS = 60_000;

export interface AppLock {
  /** Null until the keychain has been read. */
  isEnabled: boolean | null;
  isLocked: boolean;
  /** True in the app switcher and in the background. */
  isInactive: boolean;
  unlock(): Promise<AuthenticationResult>;
  enable(): Promise<AuthenticationResult>;
  disable(): Promise<AuthenticationResult>;
}

export const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  const appLock = useContext(AppLockContext);
  if (appLock === null) {
    throw new Error('useAppLock requires an AppLockGate ancestor');
  }
  return appLock;
}

/** The lock's state machine. Only `AppLockGate` calls it. */
export function useAppLockState(): AppLock {
  const { t } = useTranslation();
  const { authenticator, clock } = useServices();
  const [isEnabled, setIsEnabled] = useState<boolean | null>(null);
  const [isAuthenticated, setIsAuthenticated] = useState(false);
  const [isInactive, setIsInactive] = useState(false);
  const backgroundStartTime = useRef<number | null>(null);

  useEffect(() => {
    // A keychain error must not open a locked app.
    authenticator.isLockEnabled().then(setIsEnabled, () => setIsEnabled(true));
  }, [authenticator]);

  useAppStateChange(status => {
    const now = clock.now().getTime();
    setIsInactive(status !== 'active');
    if (status === 'background') {
      backgroundStartTime.current ??= now;
    } else if (status === 'active' && backgroundStartTime.current !== null) {
      const elapsedMs = now - backgroundStartTime.current;
      backgroundStartTime.current = null;
      // A negative value means that the device's clock was set back.
      if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) {
        setIsAuthenticated(false);
      }
    }
  });

  const getPrompt = useCallback(
    () => ({ title: t('lock.prompt'), cancelLabel: t('common.cancel') }),
    [t],
  );

  const removeLock = useCallback(async () => {
    await authenticator.disableLock();
    setIsEnabled(false);
  }, [authenticator]);

  const unlock = useCallback(async () => {
    const result = await authenticator.authenticate(getPrompt());
    if (result === 'authenticated') {
      setIsAuthenticated(true);
    } else if (result === 'unavailable') {
      // The device's screen lock was removed, which must not lock users out.
      await removeLock();
    }
    return result;
  }, [authenticator, getPrompt, removeLock]);

  return {
    isEnabled,
    isLocked: isEnabled === true && !isAuthenticated,
    isInactive,
    unlock,
    async enable() {
      const result = await authenticator.enableLock(getPrompt());
      if (result === 'authenticated') {
        setIsAuthenticated(true);
        setIsEnabled(true);
      }
      return result;
    },
    async disable() {
      const result = await unlock();
      if (result === 'authenticated') {
        await removeLock();
      }
      return result;
    },
  };
}
