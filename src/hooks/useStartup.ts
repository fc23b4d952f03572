import type { QueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useEffect, useState } from 'react';
import { StorageOpenError, type RecoveryReason } from '../domain/recovery';
import type { Services } from '../services';
import { createAutosaveStore } from '../store/autosaveStore';
import { closeAppContext, openAppContext } from '../usecases/appContext';
import { loadAccess } from '../usecases/billing/loadAccess';
import { loadSettings } from '../usecases/settings/loadSettings';
import { createQueryClient, PHOTO_URI_QUERY_KEY } from './storedQueries';
import { ACCESS_QUERY_KEY } from './useAccess';
import type { OpenStorage } from './useAppContext';
import { SETTINGS_QUERY_KEY } from './useSettings';

export type StartupState =
  | { status: 'opening' }
  | { status: 'recovery'; reason: RecoveryReason }
  | { status: 'ready'; storage: OpenStorage; queryClient: QueryClient };

/** Closes storage, drops every cache and draft, and starts again. */
export const RestartContext = createContext<() => void>(() => {
  throw new Error('RestartContext has no provider');
});

/** Never rejects: every failure is a recovery state. */
export async function openStorage(services: Services): Promise<StartupState> {
  try {
    const context = await openAppContext(services);
    const [settings, access] = await Promise.all([
      loadSettings(context),
      loadAccess(context),
    ]).catch(async error => {
      await closeAppContext(context);
      throw error;
    });
    const queryClient = createQueryClient(context);
    queryClient.setQueryDefaults(SETTINGS_QUERY_KEY, { gcTime: Infinity });
    queryClient.setQueryDefaults(ACCESS_QUERY_KEY, { gcTime: Infinity });
    queryClient.setQueryData(SETTINGS_QUERY_KEY, settings);
    queryClient.setQueryData(ACCESS_QUERY_KEY, access);
    const storage = { context, autosave: createAutosaveStore() };
    return { status: 'ready', storage, queryClient };
  } catch (error) {
    const reason =
      error instanceof StorageOpenError ? error.reason : 'databaseUnreadable';
    return { status: 'recovery', reason };
  }
}

export function useStartup(services: Services): [StartupState, () => void] {
  const [state, setState] = useState<StartupState>({ status: 'opening' });

  useEffect(() => {
    openStorage(services).then(setState);
  }, [services]);

  // Retained thumbnails and their eviction timers must not outlive the app's root.
  useEffect(() => {
    if (state.status === 'ready') {
      return () =>
        state.queryClient.removeQueries({ queryKey: PHOTO_URI_QUERY_KEY });
    }
  }, [state]);

  const restart = useCallback(async () => {
    setState({ status: 'opening' });
    if (state.status === 'ready') {
      // The next generation must open even when this one fails to close.
      await closeAppContext(state.storage.context).catch(() => undefined);
      state.queryClient.clear();
    }
    setState(await openStorage(services));
  }, [services, state]);

  return [state, restart];
}
