import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast, useUnsavedChangesGuard } from '../../components/ui';
import type { Photo } from '../../domain/photo';
import type { RecordTarget } from '../../domain/record';
import { useAppContext } from '../../hooks/useAppContext';
import { toJpegUri } from '../../imaging/toJpegUri';
import type { CameraHandle } from '../../services/camera';
import { storeCapturedPhoto } from '../../usecases/photos/storeCapturedPhoto';

interface Shot {
  bytes: Uint8Array;
  pairedPhotoId: string | null;
}

export interface Capture {
  cameraRef: RefObject<CameraHandle | null>;
  isBusy: boolean;
  /** The system decodes `uri` off the JavaScript thread, unlike a rendition. */
  lastShot: { photoId: string; uri: string } | null;
  /** A shot that could not be stored. It is kept for `retrySave`. */
  failure: { shot: Shot; error: unknown } | null;
  takePhoto(pairedPhotoId: string | null): void;
  retrySave(): void;
  discardFailure(): void;
}

/** Takes one shot at a time, and commits it before the next can start. */
export function useCapture(
  target: RecordTarget,
  onStored: (photo: Photo) => void,
): Capture {
  const { t } = useTranslation();
  const context = useAppContext();
  const toast = useToast();
  const cameraRef = useRef<CameraHandle>(null);
  // A second press can arrive before the render that disables the shutter.
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [lastShot, setLastShot] = useState<Capture['lastShot']>(null);
  const [failure, setFailure] = useState<Capture['failure']>(null);

  useUnsavedChangesGuard(failure !== null);
  useFocusEffect(
    useCallback(() => {
      context.renditions.pause();
      return () => {
        context.renditions.resume();
        // The viewer can change or delete the photo.
        setLastShot(null);
      };
    }, [context]),
  );

  async function storeShot(shot: Shot): Promise<void> {
    const { bytes, pairedPhotoId } = shot;
    try {
      const photo = await storeCapturedPhoto(
        context,
        target,
        bytes,
        pairedPhotoId,
      );
      setFailure(null);
      setLastShot({
        photoId: photo.id,
        uri: toJpegUri(context.services.codec, bytes),
      });
      onStored(photo);
    } catch (error) {
      setFailure({ shot, error });
    }
  }

  async function runExclusively(work: () => Promise<void>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    try {
      await work();
    } catch {
      toast.showError(t('camera.captureFailed'));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return {
    cameraRef,
    isBusy,
    lastShot,
    failure,
    takePhoto: pairedPhotoId =>
      runExclusively(async () => {
        const bytes = await cameraRef.current?.capturePhoto();
        if (bytes) {
          await storeShot({ bytes, pairedPhotoId });
        }
      }),
    retrySave: () => failure && runExclusively(() => storeShot(failure.shot)),
    discardFailure: () => setFailure(null),
  };
}
