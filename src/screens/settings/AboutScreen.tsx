import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppMark,
  IconTile,
  ListRow,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';

const PRIVACY_FACTS = [
  { key: 'encrypted', icon: 'lock-closed' },
  { key: 'offline', icon: 'cloud-offline' },
  { key: 'masks', icon: 'eye-off' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <Screen title={t('shell.about.title')}>
      <View style={styles.identity}>
        <AppMark size={72} />
        <View>
          <Text variant="title" align="center">
            {t('common.appName')}
          </Text>
          <Text variant="detail" tone="muted" align="center">
            {t('shell.about.version', { version: appVersion })}
          </Text>
        </View>
      </View>
      <Section variant="list" title={t('shell.about.privacy')}>
        {PRIVACY_FACTS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} size={40} shape="circle" />}
            title={t(`shell.about.${key}.title`)}
            subtitle={t(`shell.about.${key}.message`)}
          />
        ))}
      </Section>
      <Section title={t('shell.about.limitsTitle')}>
        <Text tone="secondary">{t('shell.about.limits')}</Text>
        <Text tone="secondary">{t('shell.about.noTranslation')}</Text>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
