import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { AutosaveState } from '../store/autosaveStore';
import { useOpenStorage } from './useAppContext';

export function useAutosave<Selection>(
  select: (state: AutosaveState) => Selection,
): Selection {
  return useStore(useOpenStorage().autosave, select);
}

/**
 * State for one input that saves itself. After the first edit the typed value
 * is shown instead of `storedValue`, so a slow save never moves the cursor.
 * `key` is constant and starts with the id of the record or visit report.
 */
export function useAutosavedValue<Value>(
  key: string,
  storedValue: Value,
  save: (value: Value) => Promise<unknown>,
): [Value, (value: Value) => void] {
  const { autosave } = useOpenStorage();
  const [draft, setDraft] = useState(
    () => autosave.getState().getPendingValue(key) as Value | undefined,
  );

  useEffect(() => () => autosave.getState().flushInBackground(), [autosave]);

  function changeValue(value: Value): void {
    setDraft(value);
    autosave.getState().schedule(key, { value, save: () => save(value) });
  }

  return [draft === undefined ? storedValue : draft, changeValue];
}
