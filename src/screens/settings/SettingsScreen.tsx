import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataSettingsSection } from '../../components/backup/DataSettingsSection';
import { ProSettingsSection } from '../../components/pro/ProSettingsSection';
import { LanguageRow } from '../../components/settings/LanguageRow';
import {
  Icon,
  ListRow,
  OptionRow,
  Screen,
  Section,
  useShowError,
} from '../../components/ui';
import { SEVERITIES } from '../../domain/record';
import { THEME_PREFERENCES } from '../../domain/settings';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { SEVERITY_ICONS, useTheme } from '../../theme';

const THEME_ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const showError = useShowError();

  const themeOptions = THEME_PREFERENCES.map(value => ({
    value,
    label: t(`shell.settings.themes.${value}`),
    icon: THEME_ICONS[value],
  }));
  const severityOptions = SEVERITIES.map(value => ({
    value,
    label: t(`severity.${value}`),
    leading: (
      <Icon
        name={SEVERITY_ICONS[value]}
        size={22}
        color={colors.severity[value].accent}
      />
    ),
  }));

  return (
    <Screen title={t('shell.tabs.settings')} isTabRoot>
      <ProSettingsSection />
      <Section variant="list" title={t('shell.settings.general')}>
        <LanguageRow />
        <OptionRow
          icon="contrast-outline"
          title={t('shell.settings.theme')}
          options={themeOptions}
          value={settings.theme}
          onChange={theme => updateSettings({ theme }).catch(showError)}
        />
      </Section>
      <Section variant="list" title={t('shell.settings.recordsAndReports')}>
        <OptionRow
          icon="warning-outline"
          title={t('shell.settings.defaultSeverity')}
          options={severityOptions}
          value={settings.defaultSeverity}
          onChange={defaultSeverity =>
            updateSettings({ defaultSeverity }).catch(showError)
          }
        />
        <ListRow
          icon="document-text-outline"
          title={t('shell.settings.reportDefaults')}
          onPress={() => navigation.navigate('ReportDefaults')}
        />
      </Section>
      <DataSettingsSection />
      <Section variant="list">
        <ListRow
          icon="information-circle-outline"
          title={t('shell.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
    </Screen>
  );
}
