import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, IconTile, Skeleton, Text } from '../../components/ui';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';

const BENEFITS = [
  { name: 'customers', icon: 'people' },
  { name: 'branding', icon: 'business' },
  { name: 'noAds', icon: 'eye-off' },
] as const;

interface ProBenefitsProps {
  /** Undefined while the store has not supplied it. */
  displayPrice: string | undefined;
  isPriceLoading: boolean;
}

export function ProBenefits({
  displayPrice,
  isPriceLoading,
}: ProBenefitsProps): ReactElement {
  const { t } = useTranslation();
  const { hero } = useTheme().colors;
  const styles = useStyles();
  return (
    <>
      <View style={styles.hero}>
        <View style={styles.priceRow}>
          <Icon name="ribbon" size={36} color={hero.accent} />
          {displayPrice !== undefined && (
            <Text variant="largeTitle" color={hero.accent}>
              {displayPrice}
            </Text>
          )}
          {isPriceLoading && (
            <View
              accessible
              role="progressbar"
              aria-label={t('common.loading')}
            >
              <Skeleton width={88} height={28} style={styles.priceSkeleton} />
            </View>
          )}
        </View>
        <Text role="heading" variant="largeTitle" color={hero.foreground}>
          {t('pro.name')}
        </Text>
        <Text color={hero.secondary}>{t('pro.upgrade.tagline')}</Text>
      </View>
      {BENEFITS.map(({ name, icon }) => (
        <Card key={name} style={styles.benefit}>
          <IconTile icon={icon} shape="circle" />
          <View style={styles.texts}>
            <Text variant="bodyStrong">
              {t(`pro.upgrade.benefits.${name}.title`)}
            </Text>
            <Text variant="detail" tone="muted">
              {t(`pro.upgrade.benefits.${name}.message`)}
            </Text>
          </View>
        </Card>
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radius.lg,
    backgroundColor: colors.hero.background,
  },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
  priceSkeleton: { backgroundColor: colors.borderStrong },
  benefit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
  },
  texts: { flex: 1, gap: 2 },
}));
