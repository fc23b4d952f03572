import { getFSInfo } from '@dr.pogodin/react-native-fs';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { getFreeDiskStorage } from 'react-native-device-info';
import { findBestLanguageTag, getCountry } from 'react-native-localize';
import type {
  ConnectivityMonitor,
  LocaleProvider,
  StorageInfo,
} from '../device';

/** `isConnected` is null while unknown, which must not block a purchase. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createConnectivityMonitor(): ConnectivityMonitor {
  // By default the library polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => isConnected(await NetInfo.fetch()),
    subscribe: onChange =>
      NetInfo.addEventListener(state => onChange(isConnected(state))),
  };
}

export const nativeStorageInfo: StorageInfo = {
  async getFreeByteCount() {
    // `important` includes the space that iOS can purge on demand.
    const byteCount = await getFreeDiskStorage('important');
    // A failure gives 0 on iOS and -1 on Android.
    if (byteCount <= 0) {
      return null;
    }
    // On Android the library adds the system partition's free space.
    return Platform.OS === 'android'
      ? Math.min(byteCount, (await getFSInfo()).freeSpace)
      : byteCount;
  },
};

export const nativeLocale: LocaleProvider = {
  findBestLanguage: languages =>
    findBestLanguageTag(languages)?.languageTag ?? null,
  getRegion: getCountry,
};
