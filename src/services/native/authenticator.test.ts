import { selectAndroid } from '../../../test/libraryFakes/setupNativeLibraries';
import {
  ACCESSIBLE,
  ACCESS_CONTROL,
  ERROR_CODE,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { nativeAuthenticator } from './authenticator';
import { nativeKeyStorage } from './keyStorage';

jest.mock('react-native-keychain', () => {
  const { NativeModules, TurboModuleRegistry } = require('react-native');
  NativeModules.RNKeychainManager = {};
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce({});
  const entries = new Map();
  return {
    ...jest.requireActual('react-native-keychain'),
    entries,
    isPasscodeAuthAvailable: jest.fn(async () => true),
    getSupportedBiometryType: jest.fn(async () => 'Fingerprint'),
    hasGenericPassword: async ({ service }: { service: string }) =>
      entries.has(service),
    resetGenericPassword: async ({ service }: { service: string }) =>
      entries.delete(service),
    getGenericPassword: jest.fn(
      async ({ service }) => entries.get(service) ?? false,
    ),
    setGenericPassword: jest.fn(async (_username, password, { service }) =>
      entries.set(service, { password }),
    ),
  };
});

const keychain = jest.requireMock('react-native-keychain');
const prompt = { title: 'Unlock', cancelLabel: 'Cancel' };

beforeEach(() => keychain.entries.clear());

function getWriteOptions() {
  return keychain.setGenericPassword.mock.lastCall[2];
}

test('stores a secret on this device only and without authentication', async () => {
  await nativeKeyStorage.writeSecret('key', 'secret');

  expect(getWriteOptions()).toEqual({
    service: 'key',
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
});

test('reads an absent secret as null', async () => {
  expect(await nativeKeyStorage.readSecret('key')).toBeNull();
});

test('does not report an unreadable secret as absent', async () => {
  keychain.getGenericPassword.mockRejectedValueOnce(new Error('Keystore'));

  await expect(nativeKeyStorage.readSecret('key')).rejects.toThrow('Keystore');
});

test('enables the lock after authentication', async () => {
  expect(await nativeAuthenticator.enableLock(prompt)).toBe('authenticated');
  expect(await nativeAuthenticator.isLockEnabled()).toBe(true);
});

test.each([
  [29, ACCESS_CONTROL.BIOMETRY_ANY],
  [30, ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE],
])(
  'requires authentication on API %i through %s',
  async (apiLevel, accessControl) => {
    selectAndroid(apiLevel);

    await nativeAuthenticator.enableLock(prompt);

    expect(getWriteOptions()).toMatchObject({
      accessControl,
      storage: STORAGE_TYPE.AES_GCM,
    });
  },
);

test('is unavailable on Android 10 without biometrics', async () => {
  selectAndroid(29);
  keychain.getSupportedBiometryType.mockResolvedValueOnce(null);

  expect(await nativeAuthenticator.enableLock(prompt)).toBe('unavailable');
});

test('leaves the lock off when its first prompt is cancelled', async () => {
  keychain.getGenericPassword.mockRejectedValueOnce({
    code: ERROR_CODE.AUTH_CANCELED,
  });

  expect(await nativeAuthenticator.enableLock(prompt)).toBe('cancelled');
  expect(await nativeAuthenticator.isLockEnabled()).toBe(false);
});

test.each([
  [ERROR_CODE.AUTH_CANCELED, 'cancelled'],
  [ERROR_CODE.BIOMETRIC_LOCKOUT, 'failed'],
  [ERROR_CODE.INTERNAL_ERROR, 'failed'],
])('keeps the lock after %s', async (code, expected) => {
  await nativeAuthenticator.enableLock(prompt);
  keychain.getGenericPassword.mockRejectedValueOnce({ code });

  expect(await nativeAuthenticator.authenticate(prompt)).toBe(expected);
  expect(await nativeAuthenticator.isLockEnabled()).toBe(true);
});

test('removes a lock whose key was destroyed with the screen lock', async () => {
  await nativeAuthenticator.enableLock(prompt);
  keychain.getGenericPassword.mockRejectedValueOnce({
    code: ERROR_CODE.AUTH_INVALIDATED,
  });

  expect(await nativeAuthenticator.authenticate(prompt)).toBe('unavailable');
  expect(await nativeAuthenticator.isLockEnabled()).toBe(false);
});
