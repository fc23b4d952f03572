import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EarlierPhotoSheet } from '../../components/media/EarlierPhotoSheet';
import { Chip, useShowError } from '../../components/ui';
import type { Photo } from '../../domain/photo';
import { findPairedPhoto, type RecordDetail } from '../../domain/recordDetail';
import { useAppContext } from '../../hooks/useAppContext';
import { useFormatters } from '../../hooks/useFormatters';
import { pairPhoto } from '../../usecases/photos/editPhoto';

export function PairingChip({
  detail,
  photo,
}: {
  detail: RecordDetail;
  photo: Photo;
}): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const context = useAppContext();
  const showError = useShowError();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pairedPhoto = findPairedPhoto(detail, photo);
  return (
    <>
      <Chip
        icon="link"
        trailingIcon="chevron-down"
        label={
          pairedPhoto
            ? t('photos.earlier.pairedWith', {
                number: formatInteger(pairedPhoto.position + 1),
              })
            : t('photos.earlier.choose')
        }
        onPress={() => setIsSheetOpen(true)}
        style={styles.chip}
      />
      {isSheetOpen && (
        <EarlierPhotoSheet
          detail={detail}
          selectedPhoto={pairedPhoto}
          onSelect={id => pairPhoto(context, photo, id).catch(showError)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chip: { alignSelf: 'center' } });
