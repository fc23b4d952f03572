import type { Language } from '../../src/domain/languages';

export interface Variant {
  language: Language;
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  fontScale?: '1' | '2';
}

export const VARIANTS: Record<string, Variant> = {
  light: { language: 'en' },
  dark: { language: 'en', colorScheme: 'dark' },
  german: { language: 'de', viewport: { width: 320, height: 640 } },
  arabic: { language: 'ar' },
  japanese: { language: 'ja' },
  'large-text': { language: 'en', fontScale: '2' },
};
