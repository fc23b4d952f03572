import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FittedFrame } from '../../components/media/FittedFrame';
import { MediaScreen } from '../../components/media/MediaScreen';
import { IconButton } from '../../components/ui';
import {
  findNextUnpairedPhoto,
  getRemainingPhotoCount,
} from '../../domain/photoList';
import type { RecordTarget } from '../../domain/record';
import type { RecordDetail } from '../../domain/recordDetail';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import type { CameraCapabilities } from '../../services/camera';
import { CameraNotices } from './CameraNotices';
import { CameraUnavailable } from './CameraUnavailable';
import { PairingControls } from './PairingControls';
import { ShutterBar } from './ShutterBar';
import { useCapture } from './useCapture';
import { Viewfinder } from './Viewfinder';

const FRAME_PROPORTIONS = { width: 3, height: 4 };

interface CameraSessionProps {
  target: RecordTarget;
  detail: RecordDetail | null;
  initialPairedPhotoId: string | null;
}

/** The camera once its permission is granted. */
export function CameraSession({
  target,
  detail,
  initialPairedPhotoId,
}: CameraSessionProps): ReactElement {
  const { t } = useTranslation();
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(
    null,
  );
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isInForeground, setIsInForeground] = useState(true);
  const [earlierPhotoId, setEarlierPhotoId] = useState(initialPairedPhotoId);
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);
  const isActive = useIsFocused() && isInForeground;
  useAppStateChange(status => setIsInForeground(status === 'active'));

  const photos = detail?.photos ?? [];
  const isAtLimit = getRemainingPhotoCount(photos) === 0;
  const earlierPhotos = detail?.previous?.photos ?? [];
  const earlierPhoto =
    earlierPhotos.find(({ id }) => id === earlierPhotoId) ?? null;

  const capture = useCapture(target, ({ pairedPhotoId }) => {
    if (detail && earlierPhoto?.id === pairedPhotoId) {
      setEarlierPhotoId(
        findNextUnpairedPhoto(detail, earlierPhoto)?.id ?? null,
      );
    }
  });

  function handleError(): void {
    setCapabilities(null);
    setHasFailed(true);
  }

  if (hasFailed) {
    return (
      <CameraUnavailable
        target={target}
        detail={detail}
        reason="unavailable"
        action={{
          label: t('common.retry'),
          onPress: () => setHasFailed(false),
        }}
      />
    );
  }

  return (
    <MediaScreen
      backIcon="close"
      title={detail?.record.title ?? t('photos.camera')}
      action={
        capabilities?.hasTorch && (
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            variant={isTorchOn ? 'mediaActive' : 'media'}
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={t('camera.torch')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
    >
      <View style={styles.stage}>
        <FittedFrame contentSize={FRAME_PROPORTIONS}>
          {size => (
            <Viewfinder
              size={size}
              capabilities={capabilities}
              overlayPhoto={isOverlayVisible ? earlierPhoto : null}
              camera={{
                ref: capture.cameraRef,
                isActive,
                isTorchOn: isTorchOn && isActive && !!capabilities?.hasTorch,
                onReady: setCapabilities,
                onError: handleError,
              }}
            />
          )}
        </FittedFrame>
        <CameraNotices capture={capture} isAtLimit={isAtLimit} />
      </View>
      {detail && earlierPhotos.length > 0 && (
        <PairingControls
          detail={detail}
          earlierPhoto={earlierPhoto}
          isOverlayVisible={isOverlayVisible}
          onSelect={setEarlierPhotoId}
          onToggleOverlay={() => setIsOverlayVisible(!isOverlayVisible)}
        />
      )}
      <ShutterBar
        recordId={target.id}
        photos={photos}
        capture={capture}
        canShoot={
          capabilities !== null && isActive && !isAtLimit && !capture.failure
        }
        onShoot={() => capture.takePhoto(earlierPhoto?.id ?? null)}
      />
    </MediaScreen>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
