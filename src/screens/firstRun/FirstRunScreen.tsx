import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RestoreBackupButton } from '../../components/backup/RestoreBackupButton';
import { AppLockRow } from '../../components/lock/AppLockRow';
import { LanguageRow } from '../../components/settings/LanguageRow';
import {
  AppMark,
  Button,
  IconTile,
  Screen,
  Section,
  Text,
  useShowError,
} from '../../components/ui';
import { useLanguage } from '../../hooks/useLanguage';
import { useUpdateSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme';

const FEATURES = [
  { key: 'annotate', icon: 'camera' },
  { key: 'report', icon: 'document-text' },
  { key: 'private', icon: 'shield-checkmark' },
] as const;

/** On a shorter window the list would push the language choice out of view. */
const MIN_FEATURE_LIST_HEIGHT = 740;

export function FirstRunScreen(): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const language = useLanguage();
  const updateSettings = useUpdateSettings();
  const showError = useShowError();

  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label={t('shell.firstRun.start')}
            onPress={() =>
              updateSettings({ language, firstRunCompleted: true }).catch(
                showError,
              )
            }
          />
          <RestoreBackupButton variant="text" />
        </>
      }
    >
      <View style={styles.welcome}>
        <AppMark size={88} />
        <View style={styles.texts}>
          <Text role="heading" variant="largeTitle" align="center">
            {t('shell.firstRun.title')}
          </Text>
          <Text tone="muted" align="center">
            {t('shell.firstRun.tagline')}
          </Text>
        </View>
      </View>
      {height / fontScale >= MIN_FEATURE_LIST_HEIGHT && (
        <View style={styles.features}>
          {FEATURES.map(({ key, icon }) => (
            <View key={key} style={styles.feature}>
              <IconTile icon={icon} size={40} shape="circle" />
              <Text tone="secondary" style={styles.featureText}>
                {t(`shell.firstRun.${key}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
      <Section variant="list">
        <LanguageRow />
        <AppLockRow />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
  welcome: { alignItems: 'center', gap: spacing.lg },
  texts: { gap: spacing.sm, width: '100%', maxWidth: 300 },
  features: { gap: spacing.md, paddingHorizontal: spacing.sm },
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  featureText: { flex: 1 },
});
