import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Photo } from '../../domain/photo';
import { findPairedPhoto, type RecordDetail } from '../../domain/recordDetail';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon, Pressable, Text } from '../ui';
import { PhotoTile } from './PhotoTile';

const GAP = spacing.sm;
const MAX_TILE_SIZE = 130;
/** Above this count the tiles shrink, so that the finding stays within reach. */
const MAX_LARGE_TILE_COUNT = 8;
/** A smaller Add Photo tile shows only its icon, because long words overflow. */
const MIN_LABELED_TILE_SIZE = 90;

function getTileSize(gridWidth: number, photoCount: number): number {
  const columnCount =
    Math.max(3, Math.ceil(gridWidth / MAX_TILE_SIZE)) +
    (photoCount > MAX_LARGE_TILE_COUNT ? 1 : 0);
  return Math.max(0, Math.floor((gridWidth + GAP) / columnCount - GAP));
}

interface PhotoGridProps {
  detail: RecordDetail | null;
  onAddPhoto(): void;
}

export function PhotoGrid({
  detail,
  onAddPhoto,
}: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const [gridWidth, setGridWidth] = useState<number | null>(null);
  const photos = detail?.photos ?? [];
  // The first frame assumes a common phone, so that the layout barely moves.
  const tileSize = getTileSize(gridWidth ?? 328, photos.length);

  function renderTile(photo: Photo, index: number): ReactElement {
    const isPaired = detail !== null && !!findPairedPhoto(detail, photo);
    const label = t('photos.photoNumber', { number: formatInteger(index + 1) });
    const footerText =
      photo.caption || (isPaired ? t('photos.earlier.after') : '');
    return (
      <PhotoTile
        key={photo.id}
        photo={photo}
        size={tileSize}
        label={
          footerText
            ? t('common.labelWithValue', { label, value: footerText })
            : label
        }
        footerText={footerText}
        footerIcon={isPaired ? 'link' : undefined}
        onPress={() =>
          navigation.navigate('PhotoViewer', {
            recordId: photo.recordId,
            photoId: photo.id,
          })
        }
      />
    );
  }

  return (
    <View
      onLayout={({ nativeEvent }) =>
        // A screen behind another can report a width of 0.
        setGridWidth(width => nativeEvent.layout.width || width)
      }
      style={styles.grid}
    >
      <Pressable
        aria-label={t('photos.addPhoto')}
        onPress={onAddPhoto}
        style={[
          styles.addTile,
          { minHeight: tileSize },
          photos.length > 0 ? { width: tileSize } : styles.fullWidth,
        ]}
      >
        <Icon name="camera" size={26} tone="primary" />
        {(photos.length === 0 || tileSize >= MIN_LABELED_TILE_SIZE) && (
          <Text
            variant="detailStrong"
            tone="primary"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {t('photos.addPhoto')}
          </Text>
        )}
      </Pressable>
      {photos.map(renderTile)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: GAP,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.sm,
  },
  fullWidth: { width: '100%' },
}));
