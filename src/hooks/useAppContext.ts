import { createContext, useContext } from 'react';
import type { AutosaveStore } from '../store/autosaveStore';
import type { AppContext } from '../usecases/appContext';

/** What exists only while a storage generation is open. */
export interface OpenStorage {
  context: AppContext;
  autosave: AutosaveStore;
}

/** Null on the recovery screen. */
export const OpenStorageContext = createContext<OpenStorage | null>(null);

export function useOpenStorage(): OpenStorage {
  const storage = useContext(OpenStorageContext);
  if (storage === null) {
    throw new Error('useOpenStorage requires an OpenStorageContext provider');
  }
  return storage;
}

export function useAppContext(): AppContext {
  return useOpenStorage().context;
}
