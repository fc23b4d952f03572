import { AppError } from '../domain/errors';
import { MAX_IMAGE_BYTE_COUNT, MAX_IMAGE_PIXEL_COUNT } from '../domain/limits';
import type { Size } from '../domain/photoGeometry';
import { readAscii } from './headers/ByteReader';
import { readHeicSize } from './headers/parseHeic';
import { parseJpeg } from './headers/parseJpeg';
import {
  parseBmp,
  parseGif,
  parsePng,
  parseWebp,
} from './headers/parseRasterFormats';

const SIGNATURE_LENGTH = 18;

/* eslint-disable no-control-regex */
const SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG\r\n\x1a\n/,
  webp: /^RIFF[^]{4}WEBP/,
  gif: /^GIF8[79]a/,
  // The last four bytes are the length of a known information header.
  bmp: /^BM[^]{12}[\x28\x34\x38\x6c\x7c]\0\0\0/,
  heic: /^[^]{4}ftyp(hei[cxms]|hev[cx]|mif1|msf1)/,
};
/* eslint-enable no-control-regex */

const PARSERS = {
  jpeg: parseJpeg,
  png: parsePng,
  webp: parseWebp,
  gif: parseGif,
  bmp: parseBmp,
};

export type ImageFormatName = keyof typeof SIGNATURES;

export interface ImageHeader extends Size {
  format: ImageFormatName;
}

export function assertImageByteCount(byteCount: number): void {
  if (byteCount === 0) {
    throw new AppError('imageEmpty', 'Image has byteCount=0');
  }
  if (byteCount > MAX_IMAGE_BYTE_COUNT) {
    throw new AppError(
      'imageFileTooLarge',
      `Image byteCount=${byteCount} exceeds ${MAX_IMAGE_BYTE_COUNT}`,
      { max: MAX_IMAGE_BYTE_COUNT / 1_000_000 },
    );
  }
}

function detectFormat(bytes: Uint8Array): ImageFormatName {
  const signature = readAscii(bytes, 0, SIGNATURE_LENGTH);
  const formats = Object.keys(SIGNATURES) as ImageFormatName[];
  const format = formats.find(name => SIGNATURES[name].test(signature));
  if (format === undefined) {
    throw new AppError('imageUnsupported', 'Image signature is unknown');
  }
  return format;
}

/** Null when the file is truncated or its structure is damaged. */
function findSize(bytes: Uint8Array, format: ImageFormatName): Size | null {
  try {
    if (format === 'heic') {
      return readHeicSize(bytes);
    }
    const { width, height, isComplete } = PARSERS[format](bytes);
    return isComplete && width > 0 && height > 0 ? { width, height } : null;
  } catch (error) {
    if (error instanceof RangeError) {
      return null;
    }
    throw error;
  }
}

/**
 * Recognizes an image by its content and enforces the limits without decoding
 * it. A JPEG's size is upright. A HEIC's size serves only the pixel limit.
 */
export function readImageHeader(bytes: Uint8Array): ImageHeader {
  assertImageByteCount(bytes.length);
  const format = detectFormat(bytes);
  const size = findSize(bytes, format);
  if (size === null) {
    throw new AppError(
      'imageCorrupt',
      `Image of format=${format} is truncated or malformed`,
    );
  }
  const pixelCount = size.width * size.height;
  if (pixelCount > MAX_IMAGE_PIXEL_COUNT) {
    throw new AppError(
      'imageTooManyPixels',
      `Image pixelCount=${pixelCount} exceeds ${MAX_IMAGE_PIXEL_COUNT}`,
      { max: MAX_IMAGE_PIXEL_COUNT / 1_000_000 },
    );
  }
  return { format, ...size };
}
