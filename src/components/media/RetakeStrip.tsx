import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Photo } from '../../domain/photo';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { Divider, Text } from '../ui';
import { PhotoTile } from './PhotoTile';

const TILE_SIZE = 92;

interface RetakeStripProps {
  /** The previous record's photos that have no pair yet. */
  photos: Photo[];
  onRetake(photo: Photo): void;
}

export function RetakeStrip({
  photos,
  onRetake,
}: RetakeStripProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  return (
    <>
      <Divider />
      <Text variant="detailStrong" tone="secondary">
        {t('photos.earlier.title')}
      </Text>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}
      >
        {photos.map(photo => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            size={TILE_SIZE}
            label={t('photos.earlier.retakeLabel', {
              number: formatInteger(photo.position + 1),
            })}
            footerIcon="camera"
            footerText={t('photos.earlier.retake')}
            onPress={() => onRetake(photo)}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ strip: { gap: spacing.sm } });
