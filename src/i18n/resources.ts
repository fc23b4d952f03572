import type { Language } from '../domain/languages';
import type english from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** Dynamic imports, so that only the active language is evaluated. */
const LOADERS: Record<Language, () => Promise<{ default: object }>> = {
  ar: () => import('./locales/ar.json'),
  cs: () => import('./locales/cs.json'),
  de: () => import('./locales/de.json'),
  en: () => import('./locales/en.json'),
  es: () => import('./locales/es.json'),
  fr: () => import('./locales/fr.json'),
  hi: () => import('./locales/hi.json'),
  id: () => import('./locales/id.json'),
  it: () => import('./locales/it.json'),
  ja: () => import('./locales/ja.json'),
  ko: () => import('./locales/ko.json'),
  nl: () => import('./locales/nl.json'),
  pl: () => import('./locales/pl.json'),
  pt: () => import('./locales/pt.json'),
  ro: () => import('./locales/ro.json'),
  ru: () => import('./locales/ru.json'),
  sv: () => import('./locales/sv.json'),
  tr: () => import('./locales/tr.json'),
  uk: () => import('./locales/uk.json'),
  vi: () => import('./locales/vi.json'),
  'zh-Hans': () => import('./locales/zh-Hans.json'),
};

export async function loadTranslations(language: Language): Promise<object> {
  return (await LOADERS[language]()).default;
}
