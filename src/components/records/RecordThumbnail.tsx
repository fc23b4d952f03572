import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FieldRecord } from '../../domain/record';
import { useFormatters } from '../../hooks/useFormatters';
import {
  createThemedStyles,
  mediaColors,
  radius,
  sizes,
  spacing,
} from '../../theme';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { Icon, Text } from '../ui';

interface RecordThumbnailProps {
  record: FieldRecord;
  size?: number;
}

/** The record's first photo with the photo count. */
export function RecordThumbnail({
  record: { coverPhoto, photoCount },
  size = sizes.thumbnail,
}: RecordThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const styles = useStyles();
  const frameStyle = [styles.frame, { width: size, height: size }];

  if (coverPhoto === null) {
    return (
      <View style={frameStyle}>
        <Icon name="document-text-outline" size={size * 0.4} tone="muted" />
      </View>
    );
  }
  return (
    <View
      role="img"
      aria-label={t('home.photoCount', { count: photoCount })}
      style={frameStyle}
    >
      <PhotoThumbnail photo={coverPhoto} size={size} borderRadius={radius.sm} />
      <View style={styles.count}>
        <Icon name="image" size={12} color={mediaColors.text} />
        <Text
          variant="captionStrong"
          color={mediaColors.text}
          maxFontSizeMultiplier={1.3}
        >
          {formatInteger(photoCount)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceMuted,
  },
  count: {
    position: 'absolute',
    end: 3,
    bottom: 3,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.xs,
    borderRadius: 6,
    backgroundColor: mediaColors.scrim,
  },
}));
