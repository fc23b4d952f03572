import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RotatedImage } from '../../components/media/RotatedImage';
import { Badge, Spinner } from '../../components/ui';
import type { Photo } from '../../domain/photo';
import { getRotatedSize, type Size } from '../../domain/photoGeometry';
import { getViewfinderRotation } from '../../domain/retakeGeometry';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { REPORT_FORMATS } from '../../imaging/renditionFormats';
import { mediaColors } from '../../theme';

const OVERLAY_OPACITY = 0.45;

/** The flattened photo, so that its masks apply here too. */
export function EarlierPhotoOverlay({
  photo,
  size,
}: {
  photo: Photo;
  size: Size;
}): ReactElement {
  const { t } = useTranslation();
  const { data: uri, isError } = usePhotoUri(photo, REPORT_FORMATS.standard);
  if (uri === undefined) {
    return (
      <View style={styles.layer}>
        <View>
          {isError ? (
            <Badge tint="error" label={t('photos.unreadable')} />
          ) : (
            <Spinner size="large" color={mediaColors.text} />
          )}
        </View>
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('camera.overlay')}
      style={styles.layer}
    >
      <RotatedImage
        uri={uri}
        size={size}
        rotation={getViewfinderRotation(getRotatedSize(photo, photo.rotation))}
        opacity={OVERLAY_OPACITY}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
