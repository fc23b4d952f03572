import { createInstance, type TFunction } from 'i18next';
import type { Language } from '../../src/domain/languages';

/** The app's own loader uses `import()`, which Playwright does not transform. */
export function loadTranslator(language: Language): Promise<TFunction> {
  const translation = require(`../../src/i18n/locales/${language}.json`);
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
}
