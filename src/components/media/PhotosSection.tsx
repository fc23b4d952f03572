import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNT_LIMITS, createLimitError } from '../../domain/limits';
import {
  getRemainingPhotoCount,
  getUnpairedPhotos,
} from '../../domain/photoList';
import type { RecordTarget } from '../../domain/record';
import type { RecordDetail } from '../../domain/recordDetail';
import { useFormatters } from '../../hooks/useFormatters';
import { UnreadableItems } from '../records/UnreadableItems';
import { ActionSheet, Button, Section, useShowError } from '../ui';
import { PhotoGrid } from './PhotoGrid';
import { PhotoImportStatus } from './PhotoImportStatus';
import { ReorderPhotosSheet } from './ReorderPhotosSheet';
import { RetakeStrip } from './RetakeStrip';
import { usePhotoImport } from './usePhotoImport';

export interface PhotosSectionProps {
  target: RecordTarget;
  detail: RecordDetail | null;
}

/** The Photos section of the Record Editor. */
export function PhotosSection({
  target,
  detail,
}: PhotosSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const navigation = useNavigation();
  const showError = useShowError();
  const photoImport = usePhotoImport(target);
  const [openSheet, setOpenSheet] = useState<'add' | 'reorder' | null>(null);
  const photos = detail?.photos ?? [];
  const remainingCount = getRemainingPhotoCount(photos);
  const unpairedPhotos = detail ? getUnpairedPhotos(detail) : [];

  function openSourceSheet(): void {
    if (remainingCount === 0) {
      showError(createLimitError('photoLimit'));
    } else {
      setOpenSheet('add');
    }
  }

  return (
    <Section
      title={
        photos.length === 0
          ? t('photos.title')
          : t('photos.titleWithCount', {
              current: formatInteger(photos.length),
              max: formatInteger(COUNT_LIMITS.photoLimit),
            })
      }
      action={
        photos.length > 1 && (
          <Button
            variant="text"
            size="small"
            label={t('photos.reorder.action')}
            onPress={() => setOpenSheet('reorder')}
          />
        )
      }
    >
      <PhotoImportStatus photoImport={photoImport} />
      <PhotoGrid detail={detail} onAddPhoto={openSourceSheet} />
      {detail && <UnreadableItems detail={detail} tableName="photos" />}
      {unpairedPhotos.length > 0 && remainingCount > 0 && (
        <RetakeStrip
          photos={unpairedPhotos}
          onRetake={({ id }) =>
            navigation.navigate('Camera', { target, pairedPhotoId: id })
          }
        />
      )}
      <ActionSheet
        visible={openSheet === 'add'}
        title={t('photos.addPhoto')}
        onClose={() => setOpenSheet(null)}
        actions={[
          {
            label: t('photos.camera'),
            icon: 'camera-outline',
            onPress: () => navigation.navigate('Camera', { target }),
          },
          {
            label: t('photos.import'),
            icon: 'images-outline',
            onPress: () => photoImport.startImport('library', remainingCount),
          },
          {
            label: t('photos.importFromFiles'),
            icon: 'folder-outline',
            onPress: () => photoImport.startImport('files', remainingCount),
          },
        ]}
      />
      {openSheet === 'reorder' && (
        <ReorderPhotosSheet
          photos={photos}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Section>
  );
}
