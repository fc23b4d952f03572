import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecureKeyStorage } from '../keychain';

/** The library requires a user name for each entry. */
export const ACCOUNT_NAME = 'findmark';

export const nativeKeyStorage: SecureKeyStorage = {
  async readSecret(entryName) {
    const entry = await getGenericPassword({ service: entryName });
    return entry ? entry.password : null;
  },

  async writeSecret(entryName, secret) {
    const result = await setGenericPassword(ACCOUNT_NAME, secret, {
      service: entryName,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      // A key that needs authentication is lost with the screen lock.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store entryName=${entryName}`);
    }
  },

  async removeSecret(entryName) {
    await resetGenericPassword({ service: entryName });
  },
};
