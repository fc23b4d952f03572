import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EarlierPhotoSheet } from '../../components/media/EarlierPhotoSheet';
import { Chip } from '../../components/ui';
import type { Photo } from '../../domain/photo';
import type { RecordDetail } from '../../domain/recordDetail';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';

interface PairingControlsProps {
  detail: RecordDetail;
  /** The photo that the next shot is paired with. */
  earlierPhoto: Photo | null;
  isOverlayVisible: boolean;
  onSelect(photoId: string | null): void;
  onToggleOverlay(): void;
}

export function PairingControls({
  detail,
  earlierPhoto,
  isOverlayVisible,
  onSelect,
  onToggleOverlay,
}: PairingControlsProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.row}>
      <Chip
        icon="link"
        trailingIcon="chevron-down"
        label={
          earlierPhoto
            ? t('photos.earlier.photoNumber', {
                number: formatInteger(earlierPhoto.position + 1),
              })
            : t('photos.earlier.choose')
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {earlierPhoto && (
        <Chip
          role="checkbox"
          icon="layers-outline"
          label={t('camera.overlay')}
          selected={isOverlayVisible}
          onPress={onToggleOverlay}
        />
      )}
      {isSheetOpen && (
        <EarlierPhotoSheet
          detail={detail}
          selectedPhoto={earlierPhoto}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
