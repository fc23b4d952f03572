import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';
import { hasErrorCode } from '../domain/errors';

export const AUTOSAVE_DELAY_MS = 300;

interface PendingEdit {
  value: unknown;
  save(): Promise<unknown>;
}

export interface AutosaveState {
  status: 'idle' | 'saving' | 'saved' | 'failed';
  /** Set while `status` is `failed`. */
  error: unknown;
  /**
   * Replaces the pending edit of `key`. A key starts with the id of the record
   * or visit report that it belongs to.
   */
  schedule(key: string, edit: PendingEdit): void;
  /** The latest value of `key` that is not stored yet, if any. */
  getPendingValue(key: string): unknown;
  /** Saves everything now. Failed edits stay pending, and this rejects. */
  flush(): Promise<void>;
  /** Like `flush`, but a failure shows only in `status`. */
  flushInBackground(): void;
  /** Drops the pending edits under `keyPrefix` and awaits a running save. */
  discard(keyPrefix: string): Promise<void>;
}

export type AutosaveStore = StoreApi<AutosaveState>;

/** The edits that are on screen but not stored yet. It outlives screens. */
export function createAutosaveStore(): AutosaveStore {
  const pendingEdits = new Map<string, PendingEdit>();
  const mutex = new Mutex();
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Resolves to the errors of the edits that failed. */
  async function savePendingEdits(): Promise<unknown[]> {
    const errors: unknown[] = [];
    for (const [key, edit] of [...pendingEdits]) {
      try {
        await edit.save();
      } catch (error) {
        // An edit of something that was deleted can never succeed.
        if (!hasErrorCode(error, 'notFound')) {
          errors.push(error);
          continue;
        }
      }
      if (pendingEdits.get(key) === edit) {
        pendingEdits.delete(key);
      }
    }
    return errors;
  }

  return createStore<AutosaveState>((set, get) => ({
    status: 'idle',
    error: null,

    schedule(key, edit) {
      pendingEdits.set(key, edit);
      if (get().status !== 'failed') {
        set({ status: 'saving' });
      }
      // The timer is not restarted, so continuous typing is saved as it goes.
      timer ??= setTimeout(get().flushInBackground, AUTOSAVE_DELAY_MS);
    },

    getPendingValue: key => pendingEdits.get(key)?.value,

    flush() {
      clearTimeout(timer);
      timer = undefined;
      return mutex.runExclusive(async () => {
        if (pendingEdits.size === 0) {
          return;
        }
        const errors = await savePendingEdits();
        if (errors.length > 0) {
          set({ status: 'failed', error: errors[0] });
          throw errors[0];
        }
        set({
          status: pendingEdits.size > 0 ? 'saving' : 'saved',
          error: null,
        });
      });
    },

    flushInBackground() {
      get()
        .flush()
        .catch(() => undefined);
    },

    discard(keyPrefix) {
      return mutex.runExclusive(() => {
        for (const key of [...pendingEdits.keys()]) {
          if (key.startsWith(keyPrefix)) {
            pendingEdits.delete(key);
          }
        }
        if (pendingEdits.size === 0) {
          set({ status: 'idle', error: null });
        }
      });
    },
  }));
}
