import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { joinDetails } from '../../components/records/joinDetails';
import { Text } from '../../components/ui';
import { formatAddressLine } from '../../domain/address';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { toJpegUri } from '../../imaging/toJpegUri';
import { createThemedStyles, lightColors, radius, spacing } from '../../theme';
import type { EditableProfile } from '../../usecases/businessProfile/loadBusinessProfile';

const LOGO_HEIGHT = 40;
const MAX_LOGO_WIDTH = 88;

/** The top of a report page. It is white in both themes, and its text does not scale. */
export function HeaderPreview({ fields, logo }: EditableProfile): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const { codec } = useServices();
  const styles = useStyles();
  const today = useToday();
  const logoSource = useMemo(
    () => logo && { uri: toJpegUri(codec, logo.bytes) },
    [codec, logo],
  );
  const companyName = fields.companyName.trim();
  const smallText = {
    variant: 'caption',
    color: lightColors.textMuted,
    allowFontScaling: false,
    style: styles.smallText,
  } as const;

  return (
    <View
      role="group"
      aria-label={t('pro.profile.preview')}
      style={styles.canvas}
    >
      <View style={styles.page}>
        <View style={styles.header}>
          {logo && logoSource && (
            <Image
              alt={t('pro.profile.logo')}
              aria-label={t('pro.profile.logo')}
              source={logoSource}
              resizeMode="contain"
              style={[
                styles.logo,
                { width: (LOGO_HEIGHT * logo.width) / logo.height },
              ]}
            />
          )}
          <View style={styles.company}>
            <Text
              variant="detailStrong"
              color={companyName ? lightColors.text : lightColors.textMuted}
              allowFontScaling={false}
              numberOfLines={3}
            >
              {companyName || t('pro.profile.previewName')}
            </Text>
            <Text {...smallText} numberOfLines={4}>
              {joinDetails([
                formatAddressLine(fields.address),
                fields.phone,
                fields.email,
              ])}
            </Text>
          </View>
          <View style={styles.identity}>
            <Text {...smallText} align="end">
              {t('report.kind.record')}
            </Text>
            <Text {...smallText} align="end">
              {formatCalendarDate(today)}
            </Text>
          </View>
        </View>
        <View style={[styles.textLine, styles.titleLine]} />
        <View style={styles.textLine} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  canvas: {
    padding: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.canvas,
  },
  page: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.sm,
    backgroundColor: lightColors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: LOGO_HEIGHT + spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 2,
    borderColor: lightColors.primary,
  },
  logo: { height: LOGO_HEIGHT, maxWidth: MAX_LOGO_WIDTH },
  company: { flex: 1 },
  identity: { maxWidth: '28%' },
  smallText: { fontSize: 10, lineHeight: 13 },
  textLine: {
    height: 8,
    borderRadius: 4,
    backgroundColor: lightColors.surfaceMuted,
  },
  titleLine: { width: '45%', backgroundColor: lightColors.border },
}));
