import type { SkCanvas } from '@shopify/react-native-skia';
import type { Rotation } from '../domain/photo';
import { getRotatedSize, type Size } from '../domain/photoGeometry';

/** Afterwards, drawing an upright image of `size` fills the rotated bounds. */
export function applyRotation(
  canvas: SkCanvas,
  size: Size,
  rotation: Rotation,
): void {
  const rotatedSize = getRotatedSize(size, rotation);
  canvas.translate(rotatedSize.width / 2, rotatedSize.height / 2);
  canvas.rotate(rotation, 0, 0);
  canvas.translate(-size.width / 2, -size.height / 2);
}
