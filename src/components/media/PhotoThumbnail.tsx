import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { PhotoImage } from '../../domain/photo';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { THUMBNAIL_FORMAT } from '../../imaging/renditionFormats';
import { createThemedStyles, radius } from '../../theme';
import { Icon } from '../ui';

export interface PhotoThumbnailProps {
  photo: PhotoImage;
  size: number;
  borderRadius?: number;
}

/** A square of the flattened photo, with its loading and unreadable states. Not pressable. */
export function PhotoThumbnail({
  photo,
  size,
  borderRadius = radius.sm,
}: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: uri, isError } = usePhotoUri(photo, THUMBNAIL_FORMAT);
  const iconSize = Math.min(28, size / 2);
  return (
    <View
      testID={uri === undefined && !isError ? 'loading-thumbnail' : undefined}
      style={[styles.frame, { width: size, height: size, borderRadius }]}
    >
      {uri !== undefined && (
        <Image
          aria-hidden
          accessibilityIgnoresInvertColors
          source={{ uri }}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === undefined && !isError && (
        <Icon name="image-outline" size={iconSize} tone="disabled" />
      )}
      {uri === undefined && isError && (
        <View accessible role="img" aria-label={t('photos.unreadable')}>
          <Icon name="alert-circle-outline" size={iconSize} tone="danger" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
