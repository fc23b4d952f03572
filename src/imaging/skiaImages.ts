import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import { AppError } from '../domain/errors';
import type { Size } from '../domain/photoGeometry';

const MAX_BILINEAR_RATIO = 1.5;

export interface EncodedImage extends Size {
  bytes: Uint8Array;
}

/** Skia's pixel memory is invisible to the garbage collector. */
export function withDisposal<Resource extends { dispose(): void }, Result>(
  resource: Resource,
  work: (resource: Resource) => Result,
): Result {
  try {
    return work(resource);
  } finally {
    resource.dispose();
  }
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/**
 * The image is upright, and its pixels are decoded when it is first drawn. The
 * caller disposes it.
 */
export function openImage(bytes: Uint8Array): SkImage {
  // On a phone, `fromBytes` copies the whole buffer behind a view.
  const tightBytes =
    bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
  const image = withDisposal(Skia.Data.fromBytes(tightBytes), data =>
    Skia.Image.MakeImageFromEncoded(data),
  );
  if (image === null) {
    throw new AppError(
      'imageCorrupt',
      `Skia rejects the image of byteCount=${bytes.length}`,
    );
  }
  return image;
}

/** Draws on the CPU, which has no texture limit. The caller disposes the result. */
export function renderImage(
  { width, height }: Size,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) {
    throw new Error(
      `Surface allocation failed: width=${width} height=${height}`,
    );
  }
  return withDisposal(surface, () => {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  });
}

/**
 * The caller disposes the result. Mipmaps average the pixels that bilinear
 * sampling alone would skip; `drawImageRectOptions` would ignore them.
 */
export function scaleImage(image: SkImage, size: Size): SkImage {
  const ratio = image.width() / size.width;
  // Blending two mipmap levels is slow, and a slight reduction gains nothing.
  const mipmapMode =
    ratio > MAX_BILINEAR_RATIO ? MipmapMode.Linear : MipmapMode.None;
  return renderImage(size, canvas => {
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, mipmapMode);
  });
}

/** The result carries no metadata. */
export function encodeJpeg(image: SkImage, quality: number): Uint8Array {
  const bytes = image.encodeToBytes(ImageFormat.JPEG, quality);
  if (!bytes) {
    throw new Error(`JPEG encoding failed: quality=${quality}`);
  }
  return bytes;
}
