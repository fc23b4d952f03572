import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FittedFrame } from '../../components/media/FittedFrame';
import { RotatedImage } from '../../components/media/RotatedImage';
import { ErrorState, Spinner } from '../../components/ui';
import type { Photo } from '../../domain/photo';
import { getRotatedSize } from '../../domain/photoGeometry';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { REPORT_FORMATS } from '../../imaging/renditionFormats';
import { ZoomSurface } from './ZoomSurface';

export type PhotoVersion = 'annotated' | 'original';

interface PhotoStageProps {
  photo: Photo;
  version: PhotoVersion;
  onSwipe(direction: number): void;
}

/** The zoom survives a change of `version`, so that the two can be compared. */
export function PhotoStage({
  photo,
  version,
  onSwipe,
}: PhotoStageProps): ReactElement {
  const { t } = useTranslation();
  const isOriginal = version === 'original';
  const {
    data: uri,
    error,
    refetch,
  } = usePhotoUri(photo, isOriginal ? 'working' : REPORT_FORMATS.high);

  if (error) {
    return (
      <ErrorState
        compact
        title={t('photos.unreadable')}
        error={error}
        onRetry={refetch}
      />
    );
  }
  return (
    <FittedFrame contentSize={getRotatedSize(photo, photo.rotation)}>
      {(contentSize, frameSize) => (
        <>
          <ZoomSurface
            key={`${photo.id}/${photo.rotation}`}
            frameSize={frameSize}
            contentSize={contentSize}
            label={t(`photos.viewer.${version}`)}
            onSwipe={onSwipe}
          >
            {uri !== undefined && (
              <RotatedImage
                uri={uri}
                size={contentSize}
                rotation={isOriginal ? photo.rotation : 0}
              />
            )}
          </ZoomSurface>
          {uri === undefined && <Spinner size="large" />}
        </>
      )}
    </FittedFrame>
  );
}
