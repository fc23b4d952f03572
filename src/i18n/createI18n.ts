// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import {
  createInstance,
  type BackendModule,
  type i18n,
  type TFunction,
} from 'i18next';
import type { Language } from '../domain/languages';
import { loadTranslations } from './resources';

const translationBackend: BackendModule = {
  type: 'backend',
  init() {},
  read(language, _namespace, callback) {
    loadTranslations(language as Language).then(
      translations => callback(null, translations),
      error => callback(error, null),
    );
  },
};

/** `changeLanguage` on the instance loads a further language on demand. */
export async function createI18n(language: Language): Promise<i18n> {
  const instance = createInstance().use(translationBackend);
  await instance.init({
    lng: language,
    load: 'currentOnly',
    fallbackLng: false,
    initAsync: false,
    // React renders text as text, and reports escape when they build HTML.
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });
  return instance;
}

/** A `t` function for code outside React, such as a report in any language. */
export async function loadTranslator(language: Language): Promise<TFunction> {
  return (await createI18n(language)).t;
}
