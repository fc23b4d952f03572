import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppLockContext, useAppLockState } from '../../hooks/useAppLock';
import { LockCover } from './LockCover';

/** Covers `children` without unmounting them, so no draft is lost. */
export function AppLockGate({ children }: PropsWithChildren): ReactElement {
  const appLock = useAppLockState();
  const { isEnabled, isLocked, isInactive } = appLock;
  const isCovered = isEnabled === null || isLocked || (isEnabled && isInactive);
  return (
    <AppLockContext value={appLock}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isCovered && <LockCover />}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
