import type { Language } from '../domain/languages';
import type english from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export async function loadTranslations(_language: Language): Promise<object> {
  return (await import('./locales/en.json')).default;
}
