import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaScreen } from '../../components/media/MediaScreen';
import { EmptyState, QueryBoundary } from '../../components/ui';
import { useRecordDetail } from '../../hooks/useRecordDetail';
import type { ScreenProps } from '../../navigation/routes';
import { PhotoViewer } from './PhotoViewer';

export function PhotoViewerScreen({
  route,
}: ScreenProps<'PhotoViewer'>): ReactElement {
  const { recordId, photoId } = route.params;
  const { t } = useTranslation();
  const query = useRecordDetail(recordId);
  if (query.data?.photos.length) {
    return <PhotoViewer detail={query.data} initialPhotoId={photoId} />;
  }
  return (
    <MediaScreen backIcon="back">
      <QueryBoundary query={query} skeleton={null}>
        {() => <EmptyState icon="image-outline" title={t('errors.notFound')} />}
      </QueryBoundary>
    </MediaScreen>
  );
}
