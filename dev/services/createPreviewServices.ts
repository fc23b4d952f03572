import { version } from '../../package.json';
import type { Services } from '../../src/services';
import type { BillingService } from '../../src/services/billingService';
import type {
  ConnectivityMonitor,
  LocaleProvider,
} from '../../src/services/device';
import { FakeBilling } from '../FakeBilling';
import {
  createAuthenticator,
  createConnectivityMonitor,
  createKeyStorage,
  createPermissions,
  createStorageInfo,
} from '../fakes/deviceFakes';
import { createFakeAds } from '../fakes/fakeAds';
import { enforceFileSystemLimits } from '../fakes/fileSystemLimits';
import { createInterFonts } from '../fakes/interFonts';
import { createUnsupportedImageConverter } from '../fakes/unsupportedImageConverter';
import type { PreviewControlStore } from '../shell/controlStore';
import { CameraView } from '../views/CameraView';
import { DatePicker } from '../views/DatePicker';
import { createPdfViews } from '../views/pdfViews';
import {
  createAudioPlayer,
  createScriptedRecognizer,
  createToneRecorder,
} from './browserAudio';
import { createFileServices } from './browserFiles';
import { createLocalStore } from './browserStorage';
import { createOpfsFileSystem } from './opfsFileSystem';
import { createOpfsSqlDriver } from './opfsSqlDriver';
import { webCodec, webCrypto } from './webCrypto';

function createBilling(
  controls: PreviewControlStore,
  connectivity: ConnectivityMonitor,
): BillingService {
  const accountStore = createLocalStore('billing');
  const billing = new FakeBilling({ accountStore, connectivity });

  function applyControls(): void {
    const { billing: mode, purchase } = controls.getState();
    billing.setMode(mode);
    if (mode === 'refund') {
      controls.setState({ purchase: 'none' });
    } else if (purchase === 'owned' && !billing.getOwnedPurchase()) {
      billing.completePurchase();
    }
  }

  applyControls();
  controls.subscribe((state, previousState) => {
    if (
      state.billing !== previousState.billing ||
      state.purchase !== previousState.purchase
    ) {
      applyControls();
    }
  });
  return billing;
}

function createLocaleProvider(controls: PreviewControlStore): LocaleProvider {
  return {
    findBestLanguage(languages) {
      const { language } = controls.getState();
      const tag = language === 'browser' ? navigator.language : language;
      const [primarySubtag] = tag.split('-');
      return (
        languages.find(
          candidate => candidate.split('-')[0] === primarySubtag,
        ) ?? null
      );
    },
    getRegion: () =>
      new Intl.Locale(navigator.language).maximize().region ?? 'US',
  };
}

export async function createPreviewServices(
  controls: PreviewControlStore,
  fontFiles: Uint8Array[],
): Promise<Services> {
  const opfs = createOpfsFileSystem();
  const fileSystem = enforceFileSystemLimits(opfs, controls);
  const connectivity = createConnectivityMonitor(controls);
  await opfs.createDirectory(opfs.cacheDirectory);
  await opfs.createDirectory(opfs.temporaryDirectory);

  return {
    appVersion: version,
    sqlDriver: await createOpfsSqlDriver(opfs, controls),
    fileSystem,
    crypto: webCrypto,
    codec: webCodec,
    keyStorage: createKeyStorage(createLocalStore('keychain')),
    authenticator: createAuthenticator(
      controls,
      createLocalStore('lock'),
      prompt =>
        // eslint-disable-next-line no-alert -- Stands in for the system prompt.
        controls.getState().lockPrompt === 'hidden' || confirm(prompt.title),
    ),
    permissions: createPermissions(controls),
    ...createFileServices(fileSystem),
    imageConverter: createUnsupportedImageConverter(),
    audioRecorder: createToneRecorder(fileSystem),
    audioPlayer: createAudioPlayer(fileSystem),
    speechRecognizer: createScriptedRecognizer(controls),
    billing: createBilling(controls, connectivity),
    ads: createFakeAds(controls),
    connectivity,
    storageInfo: createStorageInfo(controls),
    locale: createLocaleProvider(controls),
    clock: { now: () => new Date() },
    fonts: createInterFonts(fontFiles),
    wakeLock: { acquire() {}, release() {} },
    CameraView,
    ...createPdfViews(fileSystem),
    DatePicker,
  };
}
