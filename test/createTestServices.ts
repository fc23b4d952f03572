import { readFileSync } from 'node:fs';
import { createStore } from 'zustand/vanilla';
import {
  DEVICE_CONTROL_VALUES,
  type DeviceControls,
  getDefaultControls,
} from '../dev/fakes/deviceControls';
import {
  createAuthenticator,
  createConnectivityMonitor,
  createKeyStorage,
  createPermissions,
  createStorageInfo,
} from '../dev/fakes/deviceFakes';
import { createFakeAds } from '../dev/fakes/fakeAds';
import { FakeAudioRecorder } from '../dev/fakes/FakeAudioRecorder';
import { FakeSpeechRecognizer } from '../dev/fakes/FakeSpeechRecognizer';
import { enforceFileSystemLimits } from '../dev/fakes/fileSystemLimits';
import { createInterFonts } from '../dev/fakes/interFonts';
import { createUnsupportedImageConverter } from '../dev/fakes/unsupportedImageConverter';
import type { Services } from '../src/services';
import type { FontProvider } from '../src/services/device';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeBilling } from './FakeBilling';
import { FakeClock } from './FakeClock';
import {
  FakeFileExporter,
  FakePdfRenderer,
  FakePicker,
  FakeShareSheet,
} from './fileExchangeFakes';
import {
  createMemoryFileSystem,
  type MemoryFileSystem,
} from './memoryFileSystem';
import { createMemorySqlDriver, type MemorySqlDriver } from './memorySqlDriver';
import { createNodeCodec, createNodeCrypto } from './nodeCrypto';

export interface TestServices extends Services {
  sqlDriver: MemorySqlDriver;
  fileSystem: MemoryFileSystem;
  photoPicker: FakePicker;
  documentPicker: FakePicker;
  fileExporter: FakeFileExporter;
  shareSheet: FakeShareSheet;
  pdfRenderer: FakePdfRenderer;
  audioRecorder: FakeAudioRecorder;
  audioPlayer: FakeAudioPlayer;
  speechRecognizer: FakeSpeechRecognizer;
  billing: FakeBilling;
  clock: FakeClock;
  wakeLock: Services['wakeLock'] & { isHeld: boolean };
  /** The entries of `keyStorage`. Clear it to simulate a lost key. */
  keychainEntries: Map<string, string>;
  /** Sets the network, permissions, free storage, dictation, ads and device lock. */
  setControls(changes: Partial<DeviceControls>): void;
}

let fonts: FontProvider | undefined;

function getFonts(): FontProvider {
  fonts ??= createInterFonts(
    ['400Regular', '700Bold'].map(weight =>
      readFileSync(
        require.resolve(
          `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
        ),
      ),
    ),
  );
  return fonts;
}

function EmptyView(): null {
  return null;
}

/**
 * One simulated phone with real SQLite, cryptography and Skia. To restart the
 * app, open a new context on the same services. The fakes that read and write
 * files use an overriding `fileSystem`.
 */
export async function createTestServices<
  Overrides extends Partial<Services> = Record<never, never>,
>(
  overrides?: Overrides,
): Promise<Omit<TestServices, keyof Overrides> & Overrides> {
  const controls = createStore(() => getDefaultControls(DEVICE_CONTROL_VALUES));
  const clock = new FakeClock();
  const memoryFileSystem = enforceFileSystemLimits(
    createMemoryFileSystem(clock),
    controls,
  );
  const fileSystem = overrides?.fileSystem ?? memoryFileSystem;
  const connectivity = createConnectivityMonitor(controls);
  const keychainEntries = new Map<string, string>();

  const services: TestServices = {
    appVersion: '1.0.0',
    sqlDriver: await createMemorySqlDriver(controls),
    fileSystem: memoryFileSystem,
    crypto: createNodeCrypto(),
    codec: createNodeCodec(),
    keyStorage: createKeyStorage(keychainEntries),
    authenticator: createAuthenticator(controls, new Map<string, string>()),
    permissions: createPermissions(controls),
    photoPicker: new FakePicker(fileSystem),
    documentPicker: new FakePicker(fileSystem),
    imageConverter: createUnsupportedImageConverter(),
    fileExporter: new FakeFileExporter(fileSystem),
    shareSheet: new FakeShareSheet(fileSystem),
    pdfRenderer: new FakePdfRenderer(fileSystem),
    audioRecorder: new FakeAudioRecorder(fileSystem),
    audioPlayer: new FakeAudioPlayer(fileSystem),
    speechRecognizer: new FakeSpeechRecognizer(controls),
    billing: new FakeBilling({ connectivity }),
    ads: createFakeAds(controls),
    connectivity,
    storageInfo: createStorageInfo(controls),
    locale: {
      findBestLanguage: languages =>
        languages.find(language => language === 'en') ?? null,
      getRegion: () => 'GB',
    },
    clock,
    fonts: getFonts(),
    wakeLock: {
      isHeld: false,
      acquire() {
        services.wakeLock.isHeld = true;
      },
      release() {
        services.wakeLock.isHeld = false;
      },
    },
    CameraView: EmptyView,
    PdfViewer: EmptyView,
    PdfThumbnail: EmptyView,
    DatePicker: EmptyView,
    keychainEntries,
    setControls: changes => controls.setState(changes),
  };
  return Object.assign(services, overrides);
}
