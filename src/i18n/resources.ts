import type { Language } from '../domain/languages';
import type { english } from './english';

export type Translations = typeof english;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

/** A dynamic import, so that only the active language is evaluated. */
export async function loadTranslations(
  _language: Language,
): Promise<Translations> {
  return (await import('./english')).english;
}
