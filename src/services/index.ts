import type { ComponentType } from 'react';
import type { AdsService } from './adsService';
import type { AudioPlayer, AudioRecorder } from './audio';
import type { BillingService } from './billingService';
import type { ByteCodec } from './byteCodec';
import type { CameraViewProps } from './camera';
import type { CryptoProvider } from './cryptoProvider';
import type {
  Clock,
  ConnectivityMonitor,
  FontProvider,
  LocaleProvider,
  StorageInfo,
  WakeLock,
} from './device';
import type { FileSystem } from './fileSystem';
import type { DeviceAuthenticator, SecureKeyStorage } from './keychain';
import type { PdfRenderer, PdfThumbnailProps, PdfViewerProps } from './pdf';
import type { Permissions } from './permissions';
import type {
  DatePickerProps,
  DocumentPicker,
  ImageConverter,
  PhotoPicker,
} from './pickers';
import type { FileExporter, ShareSheet } from './sharing';
import type { SpeechRecognizer } from './speechRecognizer';
import type { SqlDriver } from './sqlDriver';

/** Every device capability. The entry point passes one instance to `App`. */
export interface Services {
  appVersion: string;
  sqlDriver: SqlDriver;
  fileSystem: FileSystem;
  crypto: CryptoProvider;
  codec: ByteCodec;
  keyStorage: SecureKeyStorage;
  authenticator: DeviceAuthenticator;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  imageConverter: ImageConverter;
  fileExporter: FileExporter;
  shareSheet: ShareSheet;
  pdfRenderer: PdfRenderer;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  speechRecognizer: SpeechRecognizer;
  billing: BillingService;
  ads: AdsService;
  connectivity: ConnectivityMonitor;
  storageInfo: StorageInfo;
  locale: LocaleProvider;
  clock: Clock;
  fonts: FontProvider;
  wakeLock: WakeLock;
  CameraView: ComponentType<CameraViewProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
  PdfThumbnail: ComponentType<PdfThumbnailProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
