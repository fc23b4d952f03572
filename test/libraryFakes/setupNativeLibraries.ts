/** Import first. Replaces the two libraries that most phone adapters use. */
import { Platform } from 'react-native';
import { createDirectories, removeDirectories } from './reactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./reactNativeFs'));
jest.mock('react-native-quick-crypto', () => require('./quickCrypto'));

const iosPlatform = Object.getOwnPropertyDescriptors(Platform);

beforeEach(createDirectories);

afterEach(() => {
  removeDirectories();
  jest.clearAllMocks();
  Object.defineProperties(Platform, iosPlatform);
});

/** Tests run as iOS until they call this. */
export function selectAndroid(apiLevel = 36): void {
  Object.defineProperties(Platform, {
    OS: { value: 'android' },
    Version: { value: apiLevel },
  });
}
