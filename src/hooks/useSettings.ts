import { useCallback } from 'react';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { loadSettings } from '../usecases/settings/loadSettings';
import { updateSettings } from '../usecases/settings/updateSettings';
import { useAppContext } from './useAppContext';
import { useStoredQuery } from './useStoredQuery';

export const SETTINGS_QUERY_KEY = ['settings'];

/** Startup puts the stored settings in the cache before any screen renders. */
export function useSettings(): Settings {
  const { data = DEFAULT_SETTINGS } = useStoredQuery({
    queryKey: SETTINGS_QUERY_KEY,
    tables: ['settings'],
    load: loadSettings,
  });
  return data;
}

export function useUpdateSettings(): (
  changes: Partial<Settings>,
) => Promise<void> {
  const context = useAppContext();
  return useCallback(changes => updateSettings(context, changes), [context]);
}
