import { AppError } from '../../src/domain/errors';
import type {
  ConnectivityMonitor,
  StorageInfo,
} from '../../src/services/device';
import type {
  AuthenticationPrompt,
  AuthenticationResult,
  DeviceAuthenticator,
  SecureKeyStorage,
} from '../../src/services/keychain';
import type { Permissions } from '../../src/services/permissions';
import type { DeviceControlStore } from './deviceControls';
import type { KeyValueStore } from './keyValueStore';

const FREE_BYTE_COUNTS = {
  ample: 64_000_000_000,
  low: 50_000_000,
  full: 0,
  unknown: null,
};
const LOCK_ENTRY_NAME = 'app-lock';

export function createConnectivityMonitor(
  controls: DeviceControlStore,
): ConnectivityMonitor {
  return {
    isOnline: async () => controls.getState().network === 'online',
    subscribe: onChange =>
      controls.subscribe((state, previousState) => {
        if (state.network !== previousState.network) {
          onChange(state.network === 'online');
        }
      }),
  };
}

export function createStorageInfo(controls: DeviceControlStore): StorageInfo {
  return {
    getFreeByteCount: async () =>
      FREE_BYTE_COUNTS[controls.getState().freeStorage],
  };
}

export function assertStorageAvailable(controls: DeviceControlStore): void {
  if (controls.getState().freeStorage === 'full') {
    throw new AppError('storageFull', 'Write rejected: freeStorage=full');
  }
}

export function createPermissions(controls: DeviceControlStore): Permissions {
  return {
    getStatus: async name => controls.getState()[`${name}Permission`],
    async request(name) {
      const controlName = `${name}Permission` as const;
      const state = controls.getState();
      if (state[controlName] === 'undetermined') {
        controls.setState({ [controlName]: state.permissionResponse });
      }
      return controls.getState()[controlName];
    },
    async openSettings() {},
  };
}

export function createKeyStorage(keychain: KeyValueStore): SecureKeyStorage {
  return {
    readSecret: async entryName => keychain.get(entryName) ?? null,
    async writeSecret(entryName, secret) {
      keychain.set(entryName, secret);
    },
    async removeSecret(entryName) {
      keychain.delete(entryName);
    },
  };
}

/** `confirmPrompt` returns false when the user dismisses the prompt. */
export function createAuthenticator(
  controls: DeviceControlStore,
  keychain: KeyValueStore,
  confirmPrompt: (prompt: AuthenticationPrompt) => boolean = () => true,
): DeviceAuthenticator {
  async function authenticate(
    prompt: AuthenticationPrompt,
  ): Promise<AuthenticationResult> {
    const result = controls.getState().deviceLock;
    return result === 'authenticated' && !confirmPrompt(prompt)
      ? 'cancelled'
      : result;
  }

  return {
    authenticate,
    isAvailable: async () => controls.getState().deviceLock !== 'unavailable',
    isLockEnabled: async () => keychain.get(LOCK_ENTRY_NAME) !== undefined,
    async enableLock(prompt) {
      const result = await authenticate(prompt);
      if (result === 'authenticated') {
        keychain.set(LOCK_ENTRY_NAME, 'enabled');
      }
      return result;
    },
    async disableLock() {
      keychain.delete(LOCK_ENTRY_NAME);
    },
  };
}
