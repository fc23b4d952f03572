import { toScreenPoint, type CanvasLayout } from './annotationViewport';
import type { PhotoImage, Rotation } from './photo';
import { getRotatedSize, type Size } from './photoGeometry';

/** A landscape photo is taken with the phone on its side. */
export function getViewfinderRotation({ width, height }: Size): Rotation {
  return width > height ? 90 : 0;
}

/**
 * Maps a mask's `corners` from fractions of `earlierPhoto` to fractions of the
 * retake, by the overlay's transform: rotated, centered and scaled to fit.
 */
export function mapCornersToRetake(
  corners: number[],
  earlierPhoto: PhotoImage,
  retakeSize: Size,
): number[] {
  const { width, height, rotation } = earlierPhoto;
  const degrees =
    rotation +
    getViewfinderRotation(getRotatedSize(earlierPhoto, rotation)) -
    getViewfinderRotation(retakeSize);
  const layout: CanvasLayout = {
    canvasSize: retakeSize,
    size: earlierPhoto,
    rotation: ((degrees + 360) % 360) as Rotation,
  };
  return (
    [corners.slice(0, 2), corners.slice(-2)]
      .map(([x, y]) =>
        toScreenPoint({ x: x * width, y: y * height }, layout, {
          x: 0,
          y: 0,
          zoom: 1,
        }),
      )
      .flatMap(({ x, y }) => [x / retakeSize.width, y / retakeSize.height])
      // Floating-point error can exceed the schema's range of 0 to 1.
      .map(fraction => Math.min(1, Math.max(0, fraction)))
  );
}
