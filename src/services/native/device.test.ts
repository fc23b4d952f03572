import { selectAndroid } from '../../../test/libraryFakes/setupNativeLibraries';
import { getFSInfo } from '../../../test/libraryFakes/reactNativeFs';
import { createConnectivityMonitor, nativeStorageInfo } from './device';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({
  getFreeDiskStorage: jest.fn(),
}));
jest.mock('react-native-localize', () => ({}));

const NetInfo = jest.requireMock('@react-native-community/netinfo');
const { getFreeDiskStorage } = jest.requireMock('react-native-device-info');

test('turns reachability requests off', () => {
  createConnectivityMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('is online although reachability is never confirmed', async () => {
  NetInfo.fetch.mockResolvedValueOnce({
    isConnected: true,
    isInternetReachable: false,
  });

  expect(await createConnectivityMonitor().isOnline()).toBe(true);
});

test.each([0, -1])('treats a free space of %i as unknown', async byteCount => {
  getFreeDiskStorage.mockResolvedValueOnce(byteCount);

  expect(await nativeStorageInfo.getFreeByteCount()).toBeNull();
});

test('counts only the data partition on Android', async () => {
  selectAndroid();
  getFreeDiskStorage.mockResolvedValueOnce(500);
  getFSInfo.mockResolvedValueOnce({ freeSpace: 80 });

  expect(await nativeStorageInfo.getFreeByteCount()).toBe(80);
});
