import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, LANGUAGES } from '../../domain/languages';
import { useLanguage } from '../../hooks/useLanguage';
import { useUpdateSettings } from '../../hooks/useSettings';
import { OptionRow, useShowError } from '../ui';

const OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const showError = useShowError();
  return (
    <OptionRow
      icon="language-outline"
      title={t('shell.settings.language')}
      options={OPTIONS}
      value={useLanguage()}
      onChange={language => updateSettings({ language }).catch(showError)}
    />
  );
}
