import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import { AppError } from '../domain/errors';
import type { Size } from '../domain/photoGeometry';
import {
  encodeJpeg,
  getImageSize,
  openImage,
  renderImage,
  scaleImage,
  withDisposal,
  type EncodedImage,
} from './skiaImages';

const PROBE_SIZE: Size = { width: 32, height: 32 };

export interface NormalizedImage extends EncodedImage {
  /** The upright size of the source. */
  originalSize: Size;
}

function readAlphaValues(
  image: SkImage,
  x: number,
  y: number,
  size: Size,
): Uint8Array | Float32Array {
  const pixels = image.readPixels(x, y, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  return pixels?.filter((_, index) => index % 4 === 3) ?? new Uint8Array(0);
}

/** Skia reports no decoding error: it leaves the missing rows transparent. */
function hasMissingRows(scaledImage: SkImage): boolean {
  const { width, height } = getImageSize(scaledImage);
  // Opposite corners include the last stored row in every orientation.
  return [
    [0, 0],
    [width - 1, height - 1],
  ].some(
    ([x, y]) => !readAlphaValues(scaledImage, x, y, { width: 1, height: 1 })[0],
  );
}

function isBlank(scaledImage: SkImage): boolean {
  return withDisposal(scaleImage(scaledImage, PROBE_SIZE), probe =>
    readAlphaValues(probe, 0, 0, PROBE_SIZE).every(alpha => alpha === 0),
  );
}

function encodeOnWhite(image: SkImage, quality: number): Uint8Array {
  const opaqueImage = renderImage(getImageSize(image), canvas => {
    canvas.clear(Skia.Color('white'));
    canvas.drawImage(image, 0, 0);
  });
  return withDisposal(opaqueImage, () => encodeJpeg(opaqueImage, quality));
}

/**
 * Decodes any supported image once and returns an upright JPEG with
 * transparency on white. `getSize` receives the source's upright size.
 */
export function normalizeImage(
  bytes: Uint8Array,
  getSize: (originalSize: Size) => Size,
  quality: number,
): NormalizedImage {
  // The full-size pixels are released before anything else is allocated.
  const { originalSize, isOpaque, scaledImage } = withDisposal(
    openImage(bytes),
    image => ({
      originalSize: getImageSize(image),
      isOpaque: image.getImageInfo().alphaType === AlphaType.Opaque,
      scaledImage: scaleImage(image, getSize(getImageSize(image))),
    }),
  );
  return withDisposal(scaledImage, () => {
    if (isOpaque ? hasMissingRows(scaledImage) : isBlank(scaledImage)) {
      throw new AppError('imageCorrupt', 'Image pixels failed to decode');
    }
    return {
      ...getImageSize(scaledImage),
      originalSize,
      bytes: isOpaque
        ? encodeJpeg(scaledImage, quality)
        : encodeOnWhite(scaledImage, quality),
    };
  });
}
