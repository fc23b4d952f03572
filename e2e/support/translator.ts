import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInstance, type TFunction } from 'i18next';
import type { Language } from '../../src/domain/languages';

const I18N_DIRECTORY = path.join(__dirname, '../../src/i18n');

/** The app's own loader uses `import()`, which Playwright does not transform. */
export function loadTranslator(language: Language): Promise<TFunction> {
  const localePath = path.join(I18N_DIRECTORY, `locales/${language}.json`);
  const translation = existsSync(localePath)
    ? require(localePath)
    : require(path.join(I18N_DIRECTORY, 'english')).english;
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
}
