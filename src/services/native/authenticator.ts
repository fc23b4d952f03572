import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  ACCESS_CONTROL,
  ERROR_CODE,
  STORAGE_TYPE,
  getGenericPassword,
  getSupportedBiometryType,
  hasGenericPassword,
  isPasscodeAuthAvailable,
  setGenericPassword,
  type GetOptions,
} from 'react-native-keychain';
import type {
  AuthenticationPrompt,
  AuthenticationResult,
  DeviceAuthenticator,
} from '../keychain';
import { ACCOUNT_NAME, nativeKeyStorage } from './keyStorage';
import { getErrorCode } from './nativeErrors';

const ENTRY_NAME = 'findmark.appLock';

/** Below Android 11 the library cannot prompt for the passcode. */
function isBiometryOnly(): boolean {
  return Platform.OS === 'android' && Platform.Version < 30;
}

function getAccessControl(): ACCESS_CONTROL {
  // On Android, USER_PRESENCE requires no authentication.
  if (Platform.OS === 'ios') {
    return ACCESS_CONTROL.USER_PRESENCE;
  }
  return isBiometryOnly()
    ? ACCESS_CONTROL.BIOMETRY_ANY
    : ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;
}

function createOptions(prompt: AuthenticationPrompt): GetOptions {
  return {
    service: ENTRY_NAME,
    accessControl: getAccessControl(),
    authenticationPrompt: { title: prompt.title, cancel: prompt.cancelLabel },
  };
}

function toResult(error: unknown): AuthenticationResult {
  switch (getErrorCode(error)) {
    case ERROR_CODE.AUTH_CANCELED:
      return 'cancelled';
    case ERROR_CODE.AUTH_INVALIDATED:
    case ERROR_CODE.PASSCODE_NOT_SET:
      return 'unavailable';
    default:
      return 'failed';
  }
}

async function isAvailable(): Promise<boolean> {
  return isBiometryOnly()
    ? (await getSupportedBiometryType()) !== null
    : isPasscodeAuthAvailable();
}

function disableLock(): Promise<void> {
  return nativeKeyStorage.removeSecret(ENTRY_NAME);
}

async function authenticate(
  prompt: AuthenticationPrompt,
): Promise<AuthenticationResult> {
  if (!(await isAvailable())) {
    return 'unavailable';
  }
  const result = await getGenericPassword(createOptions(prompt)).then(
    entry => (entry ? 'authenticated' : 'unavailable'),
    toResult,
  );
  // Android keeps an entry whose key was destroyed with an earlier screen lock.
  if (result === 'unavailable') {
    await disableLock();
  }
  return result;
}

async function enableLock(
  prompt: AuthenticationPrompt,
): Promise<AuthenticationResult> {
  if (!(await isAvailable())) {
    return 'unavailable';
  }
  // An invalidated key under the same name would fail the write.
  await disableLock();
  // Android prompts for the write and iOS for the read.
  const result = await setGenericPassword(ACCOUNT_NAME, 'enabled', {
    ...createOptions(prompt),
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Without it, Android may store the entry with no authentication.
    storage: STORAGE_TYPE.AES_GCM,
  }).then(() => authenticate(prompt), toResult);
  if (result !== 'authenticated') {
    await disableLock();
  }
  return result;
}

export const nativeAuthenticator: DeviceAuthenticator = {
  isAvailable,
  isLockEnabled: () => hasGenericPassword({ service: ENTRY_NAME }),
  enableLock,
  disableLock,
  authenticate,
};
