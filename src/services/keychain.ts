/** Device-only keychain entries that need no authentication. */
export interface SecureKeyStorage {
  /** Resolves to null when the entry is absent. */
  readSecret(entryName: string): Promise<string | null>;
  writeSecret(entryName: string, secret: string): Promise<void>;
  /** Resolves when the entry is absent. */
  removeSecret(entryName: string): Promise<void>;
}

export interface AuthenticationPrompt {
  title: string;
  cancelLabel: string;
}

/** `unavailable` means that the device has no usable screen lock. */
export type AuthenticationResult =
  'authenticated' | 'cancelled' | 'failed' | 'unavailable';

/** The app lock: a disposable keychain entry behind biometrics or passcode. */
export interface DeviceAuthenticator {
  /** Whether the device has a screen lock that the app can prompt for. */
  isAvailable(): Promise<boolean>;
  /** Whether the lock's entry exists. Does not prompt. */
  isLockEnabled(): Promise<boolean>;
  /** Keeps the entry only when the result is `authenticated`. */
  enableLock(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
  disableLock(): Promise<void>;
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
}
