import type { Ref } from 'react';

export interface CameraHandle {
  /** Resolves to JPEG bytes without writing a file. */
  capturePhoto(): Promise<Uint8Array>;
}

/** The back camera. It fills its parent and shows the whole 3:4 frame. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** 1 is the wide lens. */
  zoom: number;
  /** In the view's coordinates. Each new object focuses again. */
  focusPoint: { x: number; y: number } | null;
  onReady(capabilities: CameraCapabilities): void;
  /** Also called when the device has no back camera. */
  onError(error: Error): void;
}

export interface CameraCapabilities {
  hasTorch: boolean;
  minZoom: number;
  maxZoom: number;
}
