import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';

export interface ConnectivityMonitor {
  isOnline(): Promise<boolean>;
  /** Returns `unsubscribe`. */
  subscribe(onChange: (isOnline: boolean) => void): () => void;
}

export interface StorageInfo {
  /** Null when the system does not report a value. */
  getFreeByteCount(): Promise<number | null>;
}

export interface LocaleProvider {
  /** The member of `languages` that best matches the device, if any. */
  findBestLanguage<Language extends string>(
    languages: readonly Language[],
  ): Language | null;
  /** An ISO 3166-1 alpha-2 code. */
  getRegion(): string;
}

export interface Clock {
  now(): Date;
}

/** Fonts for Skia paragraphs. */
export interface FontProvider {
  /** Undefined selects the system fonts with their fallback chain. */
  typefaces: SkTypefaceFontProvider | undefined;
  families: string[];
}

/** Keeps the screen on. Calls do not nest. */
export interface WakeLock {
  acquire(): void;
  release(): void;
}
