import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Settings } from '../../domain/settings';
import { useAccess } from '../../hooks/useAccess';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { Badge, ListRow, OptionRow, Section, useShowError } from '../ui';

function AdsConsentRow(): ReactElement {
  const { t } = useTranslation();
  const { adsConsent } = useSettings();
  const updateSettings = useUpdateSettings();
  const showError = useShowError();
  const values: Settings['adsConsent'][] =
    adsConsent === 'unknown'
      ? ['unknown', 'granted', 'denied']
      : ['granted', 'denied'];
  return (
    <OptionRow
      icon="megaphone-outline"
      title={t('pro.settings.adsConsent')}
      options={values.map(value => ({
        value,
        label: t(`pro.settings.consent.${value}`),
      }))}
      value={adsConsent}
      onChange={value => updateSettings({ adsConsent: value }).catch(showError)}
    />
  );
}

export function ProSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = useAccess();
  return (
    <Section variant="list" title={t('pro.settings.title')}>
      {isPro ? (
        <>
          <ListRow
            icon="ribbon-outline"
            title={t('pro.name')}
            trailing={
              <View>
                <Badge
                  icon="checkmark-circle"
                  tint="success"
                  label={t('pro.settings.proStatus')}
                />
              </View>
            }
          />
          <ListRow
            icon="business-outline"
            title={t('pro.profile.title')}
            subtitle={t('pro.profile.subtitle')}
            onPress={() => navigation.navigate('BusinessProfile')}
          />
        </>
      ) : (
        <>
          <ListRow
            icon="ribbon-outline"
            tone="primary"
            title={t('pro.settings.upgrade')}
            subtitle={t('pro.settings.freeStatus')}
            onPress={() => navigation.navigate('Upgrade')}
          />
          <AdsConsentRow />
        </>
      )}
    </Section>
  );
}
