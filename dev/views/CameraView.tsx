import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { CameraViewProps } from '../../src/services/camera';
import { createBreakerPanelPhoto, drawBreakerPanel } from './breakerPanel';
import './views.css';

/** Shows a different panel after each shot. */
export function CameraView({
  ref,
  isActive,
  isTorchOn,
  zoom,
  onReady,
}: CameraViewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [seed, setSeed] = useState(0);
  const reportReady = useEffectEvent(onReady);

  useEffect(() => {
    reportReady({ hasTorch: true, minZoom: 1, maxZoom: 8 });
  }, []);

  useEffect(() => {
    if (isActive) {
      drawBreakerPanel(canvasRef.current!, { seed, zoom, isTorchOn });
    }
  }, [isActive, seed, zoom, isTorchOn]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!isActive) {
        throw new Error('capturePhoto requires isActive=true');
      }
      setSeed(previousSeed => previousSeed + 1);
      return createBreakerPanelPhoto({ seed, zoom, isTorchOn });
    },
  }));

  return (
    <canvas ref={canvasRef} className="camera-view" width={780} height={1040} />
  );
}
