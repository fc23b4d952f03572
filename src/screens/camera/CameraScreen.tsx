import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaScreen } from '../../components/media/MediaScreen';
import { ErrorState, useShowError } from '../../components/ui';
import { useRecordDetail } from '../../hooks/useRecordDetail';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { CameraSession } from './CameraSession';
import { CameraUnavailable } from './CameraUnavailable';
import { useCameraPermission } from './useCameraPermission';

export function CameraScreen({ route }: ScreenProps<'Camera'>): ReactElement {
  const { target, pairedPhotoId = null } = route.params;
  const { t } = useTranslation();
  const { permissions } = useServices();
  const showError = useShowError();
  const { status, requestPermission } = useCameraPermission();
  const { data: detail, error, refetch } = useRecordDetail(target.id);

  if (detail === undefined || status === null) {
    return (
      <MediaScreen backIcon="close">
        {error && <ErrorState error={error} onRetry={refetch} />}
      </MediaScreen>
    );
  }
  if (status === 'granted') {
    return (
      <CameraSession
        target={target}
        detail={detail}
        initialPairedPhotoId={pairedPhotoId}
      />
    );
  }
  return (
    <CameraUnavailable
      target={target}
      detail={detail}
      reason="denied"
      action={
        status === 'undetermined'
          ? { label: t('camera.denied.allow'), onPress: requestPermission }
          : {
              label: t('common.openSettings'),
              onPress: () => permissions.openSettings().catch(showError),
            }
      }
    />
  );
}
