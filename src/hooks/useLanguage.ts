import { useTranslation } from 'react-i18next';
import type { Language } from '../domain/languages';

/** The language on screen. Unlike the settings, it is known before storage opens. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
