import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { PhotoThumbnail } from '../../components/media/PhotoThumbnail';
import { Button, Pressable, Spinner, Text } from '../../components/ui';
import { COUNT_LIMITS } from '../../domain/limits';
import type { Photo } from '../../domain/photo';
import { useFormatters } from '../../hooks/useFormatters';
import { mediaColors, radius, spacing } from '../../theme';
import type { Capture } from './useCapture';

const THUMBNAIL_SIZE = 54;
const SHUTTER_RING_SIZE = 82;
const SHUTTER_CORE_SIZE = 62;

interface ShutterBarProps {
  recordId: string;
  photos: Photo[];
  capture: Capture;
  canShoot: boolean;
  onShoot(): void;
}

export function ShutterBar({
  recordId,
  photos,
  capture: { isBusy, lastShot },
  canShoot,
  onShoot,
}: ShutterBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const navigation = useNavigation();
  const lastPhoto = photos.at(-1);
  const lastPhotoId = lastShot?.photoId ?? lastPhoto?.id;

  function renderLastPhoto(): ReactNode {
    if (lastShot) {
      return (
        <Image
          aria-hidden
          accessibilityIgnoresInvertColors
          source={{ uri: lastShot.uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      );
    }
    // While a shot is stored, `lastPhoto` can be a photo with no rendition yet.
    return (
      lastPhoto &&
      !isBusy && (
        <PhotoThumbnail
          photo={lastPhoto}
          size={THUMBNAIL_SIZE}
          borderRadius={0}
        />
      )
    );
  }

  return (
    <View style={styles.bar}>
      <Text
        aria-live="polite"
        variant="detailStrong"
        color={mediaColors.text}
        align="center"
      >
        {t('camera.count', {
          current: formatInteger(photos.length),
          max: formatInteger(COUNT_LIMITS.photoLimit),
        })}
      </Text>
      <View style={styles.row}>
        <View style={styles.side}>
          {lastPhotoId !== undefined && (
            <Pressable
              aria-label={t('camera.lastPhoto')}
              disabled={isBusy}
              onPress={() =>
                navigation.navigate('PhotoViewer', {
                  recordId,
                  photoId: lastPhotoId,
                })
              }
              style={styles.thumbnail}
            >
              {renderLastPhoto()}
            </Pressable>
          )}
        </View>
        <Pressable
          aria-label={t('camera.shutter')}
          aria-busy={isBusy}
          disabled={!canShoot || isBusy}
          onPress={onShoot}
          style={[styles.shutterRing, !canShoot && styles.disabled]}
        >
          <View aria-hidden style={styles.shutterCore}>
            {isBusy && <Spinner color={mediaColors.background} />}
          </View>
        </Pressable>
        <View style={styles.side}>
          <Button
            size="medium"
            label={t('common.done')}
            disabled={isBusy}
            onPress={() => navigation.goBack()}
            style={styles.done}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.sm },
  thumbnail: {
    width: THUMBNAIL_SIZE + 4,
    height: THUMBNAIL_SIZE + 4,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: mediaColors.text,
    borderRadius: radius.sm,
  },
  shutterRing: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SHUTTER_RING_SIZE,
    height: SHUTTER_RING_SIZE,
    borderWidth: 4,
    borderColor: mediaColors.text,
    borderRadius: radius.full,
  },
  shutterCore: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SHUTTER_CORE_SIZE,
    height: SHUTTER_CORE_SIZE,
    borderRadius: radius.full,
    backgroundColor: mediaColors.text,
  },
  disabled: { opacity: 0.35 },
  done: { minWidth: 80, maxWidth: '100%', paddingHorizontal: spacing.xs },
});
