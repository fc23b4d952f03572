import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Photo } from '../../domain/photo';
import { getUnpairedPhotos } from '../../domain/photoList';
import type { RecordDetail } from '../../domain/recordDetail';
import { useFormatters } from '../../hooks/useFormatters';
import { ListRow, Sheet } from '../ui';
import { PhotoThumbnail } from './PhotoThumbnail';

interface EarlierPhotoSheetProps {
  /** A follow-up. */
  detail: RecordDetail;
  selectedPhoto: Photo | null;
  onSelect(photoId: string | null): void;
  onClose(): void;
}

/** Chooses one photo of the previous record, or none. */
export function EarlierPhotoSheet({
  detail,
  selectedPhoto,
  onSelect,
  onClose,
}: EarlierPhotoSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const unpairedPhotos = getUnpairedPhotos(detail);
  const title = t('photos.earlier.choose');

  function selectPhoto(photoId: string | null): void {
    onClose();
    onSelect(photoId);
  }

  return (
    <Sheet title={title} padded={false} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <ListRow
          title={t('photos.earlier.none')}
          control="radio"
          checked={selectedPhoto === null}
          onPress={() => selectPhoto(null)}
        />
        {detail.previous?.photos.map(photo => {
          const isSelected = photo.id === selectedPhoto?.id;
          return (
            <ListRow
              key={photo.id}
              title={t('photos.earlier.photoNumber', {
                number: formatInteger(photo.position + 1),
              })}
              subtitle={
                isSelected || unpairedPhotos.includes(photo)
                  ? photo.caption
                  : t('photos.earlier.alreadyPaired')
              }
              leading={<PhotoThumbnail photo={photo} size={56} />}
              control="radio"
              checked={isSelected}
              onPress={() => selectPhoto(photo.id)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
