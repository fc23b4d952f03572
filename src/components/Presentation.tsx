import type { i18n } from 'i18next';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Language } from '../domain/languages';
import type { Settings } from '../domain/settings';
import { createI18n } from '../i18n';
import { ThemeProvider } from '../theme';
import { AppLockGate } from './lock/AppLockGate';
import { UiProvider } from './ui';

interface PresentationProps {
  language: Language;
  theme: Settings['theme'];
  /** Shown until the first language has loaded. */
  fallback: ReactElement;
  children: ReactNode;
}

/** Language, theme, overlays and the app lock, with or without open storage. */
export function Presentation({
  language,
  theme,
  fallback,
  children,
}: PresentationProps): ReactElement {
  const [initialLanguage] = useState(language);
  const [instance, setInstance] = useState<i18n | null>(null);

  useEffect(() => {
    createI18n(initialLanguage).then(setInstance);
  }, [initialLanguage]);

  useEffect(() => {
    instance?.changeLanguage(language);
  }, [instance, language]);

  if (instance === null) {
    return fallback;
  }
  return (
    <I18nextProvider i18n={instance}>
      <ThemeProvider preference={theme}>
        <AppLockGate>
          <UiProvider>{children}</UiProvider>
        </AppLockGate>
      </ThemeProvider>
    </I18nextProvider>
  );
}
