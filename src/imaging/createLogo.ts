import { fitLongEdge } from '../domain/photoGeometry';
import { normalizeImage } from './normalizeImage';
import type { EncodedImage } from './skiaImages';

const LOGO_LONG_EDGE = 600;
const LOGO_QUALITY = 92;

/** A JPEG of at most 600 px, composited on white. */
export function createLogo(imageBytes: Uint8Array): EncodedImage {
  const { width, height, bytes } = normalizeImage(
    imageBytes,
    size => fitLongEdge(size, LOGO_LONG_EDGE),
    LOGO_QUALITY,
  );
  return { width, height, bytes };
}
