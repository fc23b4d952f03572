import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, Pressable, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';

/** In dp at the default text size. Below it the words crowd out the title. */
const MIN_WIDTH_FOR_WORDS = 360;

interface OverdueButtonProps {
  overdueCount: number;
  onPress(): void;
}

export function OverdueButton({
  overdueCount,
  onPress,
}: OverdueButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const label = t('home.overdueCount', { count: overdueCount });
  return (
    <Pressable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="time" size={16} tone="danger" />
      <Text
        variant="detailStrong"
        tone="danger"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {width / fontScale >= MIN_WIDTH_FOR_WORDS
          ? label
          : formatInteger(overdueCount)}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1 },
});
