import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createFormatters,
  createPhraseFormatters,
  type Formatters,
  type PhraseFormatters,
} from '../i18n';
import { useLanguage } from './useLanguage';
import { useServices } from './useServices';

/** Shared by all components, so that list rows do not each build Intl objects. */
const formattersByLocale = new Map<string, Formatters>();

export function useFormatters(): Formatters & PhraseFormatters {
  const { t } = useTranslation();
  const language = useLanguage();
  const { locale, clock } = useServices();

  return useMemo(() => {
    const region = locale.getRegion();
    const key = `${language}-${region}`;
    const formatters =
      formattersByLocale.get(key) ?? createFormatters(language, region);
    formattersByLocale.set(key, formatters);
    return {
      ...formatters,
      ...createPhraseFormatters(formatters, t, () => clock.now()),
    };
  }, [clock, language, locale, t]);
}
