import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../domain/photo';
import { useAppContext } from '../../hooks/useAppContext';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { movePhoto } from '../../usecases/photos/editPhoto';
import { Button, IconButton, Sheet, Text, useShowError } from '../ui';
import { PhotoThumbnail } from './PhotoThumbnail';

interface ReorderPhotosSheetProps {
  photos: Photo[];
  onClose(): void;
}

export function ReorderPhotosSheet({
  photos,
  onClose,
}: ReorderPhotosSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const context = useAppContext();
  const showError = useShowError();
  return (
    <Sheet
      title={t('photos.reorder.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {photos.map((photo, index) => {
        const number = formatInteger(index + 1);
        return (
          <View key={photo.id} style={styles.row}>
            <PhotoThumbnail photo={photo} size={56} />
            <View style={styles.texts}>
              <Text>{t('photos.photoNumber', { number })}</Text>
              {!!photo.caption && (
                <Text variant="detail" tone="muted" numberOfLines={1}>
                  {photo.caption}
                </Text>
              )}
            </View>
            <IconButton
              icon="arrow-up"
              variant="muted"
              label={t('photos.reorder.moveUp', { number })}
              disabled={index === 0}
              onPress={() => movePhoto(context, photo, -1).catch(showError)}
            />
            <IconButton
              icon="arrow-down"
              variant="muted"
              label={t('photos.reorder.moveDown', { number })}
              disabled={index === photos.length - 1}
              onPress={() => movePhoto(context, photo, 1).catch(showError)}
            />
          </View>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, paddingStart: spacing.xs },
});
