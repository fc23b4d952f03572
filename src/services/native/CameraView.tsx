import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  usePhotoOutput,
  type CameraPhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../camera';

async function captureJpeg(output: CameraPhotoOutput): Promise<Uint8Array> {
  const photo = await output.capturePhoto({ flashMode: 'off' }, {});
  try {
    // On Android the buffer is the camera's own memory, which dispose frees.
    return new Uint8Array(await photo.getFileDataAsync()).slice();
  } finally {
    photo.dispose();
  }
}

/**
 * Android rejects a zoom, torch or focus request that a newer one supersedes.
 * The library's props would report that as a camera failure.
 */
function ignoreRejection(request: Promise<void> | undefined): void {
  request?.catch(() => {});
}

export function CameraView({
  ref,
  isActive,
  isTorchOn,
  zoom,
  focusPoint,
  onReady,
  onError,
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  // The default container on iOS is HEIC.
  const output = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(
    ref,
    () => ({ capturePhoto: () => captureJpeg(output) }),
    [output],
  );

  useEffect(() => {
    if (isRunning) {
      ignoreRejection(cameraRef.current?.controller?.setZoom(zoom));
    }
  }, [isRunning, zoom]);

  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && controller?.device.hasTorch) {
      ignoreRejection(controller.setTorchMode(isTorchOn ? 'on' : 'off'));
    }
  }, [isRunning, isTorchOn]);

  useEffect(() => {
    if (focusPoint) {
      ignoreRejection(cameraRef.current?.focusTo(focusPoint));
    }
  }, [focusPoint]);

  function reportStart(): void {
    setIsRunning(true);
    const controller = cameraRef.current?.controller;
    if (controller) {
      const { device, minZoom, maxZoom } = controller;
      onReady({ hasTorch: device.hasTorch, minZoom, maxZoom });
    }
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[output]}
      isActive={isActive}
      resizeMode="contain"
      // The default SurfaceView on Android ignores clipping and transitions.
      implementationMode="compatible"
      onStarted={reportStart}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
