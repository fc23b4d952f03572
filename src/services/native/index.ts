import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import type { Services } from '..';
import { createAudioPlayer, createAudioRecorder } from './audio';
import { nativeAuthenticator } from './authenticator';
import { createBillingService } from './billing';
import { nativeCodec } from './codec';
import { createLazyView } from './createLazyView';
import { nativeCrypto } from './crypto';
import {
  createConnectivityMonitor,
  nativeLocale,
  nativeStorageInfo,
} from './device';
import { nativeDocumentPicker } from './documentPicker';
import { nativeFileExporter } from './fileExporter';
import { nativeFileSystem } from './fileSystem';
import { nativeImageConverter } from './imageConverter';
import { nativeKeyStorage } from './keyStorage';
import { nativePdfRenderer } from './pdfRenderer';
import { nativePermissions } from './permissions';
import { nativePhotoPicker } from './photoPicker';
import { nativeShareSheet } from './shareSheet';
import { createSpeechRecognizer } from './speechRecognizer';
import { nativeSqlDriver } from './sqlDriver';

/**
 * The camera, PDF, audio, voice, picker and share libraries are imported on
 * first use, which keeps them out of startup.
 */
export function createNativeServices(): Services {
  const connectivity = createConnectivityMonitor();
  return {
    appVersion: getVersion(),
    sqlDriver: nativeSqlDriver,
    fileSystem: nativeFileSystem,
    crypto: nativeCrypto,
    codec: nativeCodec,
    keyStorage: nativeKeyStorage,
    authenticator: nativeAuthenticator,
    permissions: nativePermissions,
    photoPicker: nativePhotoPicker,
    documentPicker: nativeDocumentPicker,
    imageConverter: nativeImageConverter,
    fileExporter: nativeFileExporter,
    shareSheet: nativeShareSheet,
    pdfRenderer: nativePdfRenderer,
    audioRecorder: createAudioRecorder(),
    audioPlayer: createAudioPlayer(),
    speechRecognizer: createSpeechRecognizer(),
    billing: createBillingService(connectivity),
    // No ad network has been chosen.
    ads: { canShow: () => false, BannerSlot: () => null },
    connectivity,
    storageInfo: nativeStorageInfo,
    locale: nativeLocale,
    clock: { now: () => new Date() },
    fonts: {
      typefaces: undefined,
      families: [Platform.OS === 'ios' ? 'Helvetica Neue' : 'sans-serif'],
    },
    wakeLock: { acquire: activateKeepAwake, release: deactivateKeepAwake },
    CameraView: createLazyView(
      async () => (await import('./CameraView')).CameraView,
    ),
    PdfViewer: createLazyView(
      async () => (await import('./PdfViews')).PdfViewer,
    ),
    PdfThumbnail: createLazyView(
      async () => (await import('./PdfViews')).PdfThumbnail,
    ),
    DatePicker: createLazyView(
      async () => (await import('./DatePicker')).DatePicker,
    ),
  };
}
