import { useEffect, useState } from 'react';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';
import type { PermissionStatus } from '../../services/permissions';

/** Asks once on mount, and notices a change made in the system's settings. */
export function useCameraPermission(): {
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  requestPermission(): void;
} {
  const { permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    permissions
      .getStatus('camera')
      .then(current =>
        current === 'undetermined' ? permissions.request('camera') : current,
      )
      .then(setStatus, () => setStatus('denied'));
  }, [permissions]);

  useAppStateChange(appState => {
    // The first prompt also suspends the app, and reports its own result.
    if (appState === 'active' && status !== null) {
      permissions.getStatus('camera').then(setStatus, () => undefined);
    }
  });

  return {
    status,
    requestPermission() {
      permissions.request('camera').then(setStatus, () => setStatus('denied'));
    },
  };
}
