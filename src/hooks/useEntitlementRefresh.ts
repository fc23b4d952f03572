import { useEffect } from 'react';
import type { AppContext } from '../usecases/appContext';
import { refreshEntitlement } from '../usecases/billing/refreshEntitlement';
import { useAccess } from './useAccess';
import { useAppContext } from './useAppContext';
import { useAppStateChange } from './useAppStateChange';

/** A failure changes nothing, and the next trigger tries again. */
function refreshInBackground(context: AppContext): void {
  refreshEntitlement(context).catch(() => undefined);
}

/** Refreshes Pro at startup, on resume, on reconnection and on store events. */
export function useEntitlementRefresh(): void {
  const context = useAppContext();
  // The cached access follows commits only once it is observed, and the first
  // grant can precede every screen.
  useAccess();

  useEffect(() => {
    const { billing, connectivity } = context.services;
    const unsubscribeFromStore = billing.subscribe(() =>
      refreshInBackground(context),
    );
    const unsubscribeFromNetwork = connectivity.subscribe(isOnline => {
      if (isOnline) {
        refreshInBackground(context);
      }
    });
    refreshInBackground(context);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromNetwork();
    };
  }, [context]);

  useAppStateChange(status => {
    if (status === 'active') {
      refreshInBackground(context);
    }
  });
}
