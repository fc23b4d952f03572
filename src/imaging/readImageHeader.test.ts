import fc from 'fast-check';
import { insertExif, type ExifOrientation } from '../../test/exif';
import {
  createBmp,
  createGif,
  createHeicHeader,
  createWebp,
} from '../../test/imageFormats';
import { createJpeg, createPng, decodeImage } from '../../test/images';
import { AppError } from '../domain/errors';
import { readImageHeader } from './readImageHeader';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };
const SIZE = { width: 40, height: 30 };
const CREATORS = {
  jpeg: () => createJpeg({ ...SIZE, orientation: 6, hasGps: true }),
  png: () => createPng(SIZE),
  webp: () => createWebp(SIZE, 80),
  gif: async () => createGif(SIZE),
  bmp: async () => createBmp(SIZE),
};

function getErrorCode(bytes: Uint8Array) {
  try {
    readImageHeader(bytes);
    return null;
  } catch (error) {
    if (error instanceof AppError) {
      return error.code;
    }
    throw error;
  }
}

describe.each(Object.entries(CREATORS))('%s', (format, createImage) => {
  it('reports the format and the size that Skia decodes', async () => {
    const bytes = await createImage();
    const { width, height } = await decodeImage(bytes);
    expect(readImageHeader(bytes)).toEqual({ format, width, height });
  });

  it('rejects every truncation of the pixel data', async () => {
    const bytes = await createImage();
    // A GIF's last byte is a trailer that holds no pixels.
    for (let length = 1; length < bytes.length - 1; length++) {
      expect(getErrorCode(bytes.subarray(0, length))).toMatch(
        /imageCorrupt|imageUnsupported/,
      );
    }
  });

  it('gives a positive size or an AppError for any damaged bytes', async () => {
    const bytes = await createImage();
    const edit = fc.tuple(fc.nat(Math.min(400, bytes.length - 1)), fc.nat(255));
    fc.assert(
      fc.property(fc.array(edit, { maxLength: 8 }), edits => {
        const damagedBytes = new Uint8Array(bytes);
        edits.forEach(([offset, value]) =>
          damagedBytes.fill(value, offset, offset + 1),
        );
        if (getErrorCode(damagedBytes) === null) {
          const { width, height } = readImageHeader(damagedBytes);
          expect(Math.min(width, height)).toBeGreaterThan(0);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

it('agrees with Skia on the upright size of any JPEG', async () => {
  const side = fc.integer({ min: 1, max: 300 });
  await fc.assert(
    fc.asyncProperty(
      side,
      side,
      fc.integer({ min: 0, max: 9 }),
      fc.uint8Array(),
      async (width, height, orientation, trailingBytes) => {
        const bytes = insertExif(
          await createJpeg({ width, height, trailingBytes }),
          { orientation: orientation as ExifOrientation },
        );
        const image = await decodeImage(bytes);
        expect(readImageHeader(bytes)).toEqual({
          format: 'jpeg',
          width: image.width,
          height: image.height,
        });
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 60 },
  );
});

it('reads the size of a lossless WebP', async () => {
  expect(readImageHeader(await createWebp(SIZE, 100))).toMatchObject(SIZE);
});

it('does not take the end of an EXIF thumbnail for the end of the photo', async () => {
  const bytes = await createJpeg({ thumbnail: await createJpeg(SIZE) });
  expect(getErrorCode(bytes.subarray(0, -10))).toBe('imageCorrupt');
});

it('reads an image that is a view into a larger buffer', async () => {
  const bytes = Buffer.concat([Buffer.alloc(7), await createPng(SIZE)]);
  expect(readImageHeader(bytes.subarray(7))).toMatchObject(SIZE);
});

it('rejects text as unsupported', () => {
  expect(getErrorCode(Buffer.from('BMW service notes, January'))).toBe(
    'imageUnsupported',
  );
});

it('rejects more than 52 megapixels from the header alone', async () => {
  const bytes = Buffer.from(await createPng(SIZE));
  bytes.writeUInt32BE(10_000, 16);
  bytes.writeUInt32BE(5_201, 20);
  expect(() => readImageHeader(bytes)).toThrow(
    expect.objectContaining({
      code: 'imageTooManyPixels',
      details: { max: 52 },
    }),
  );
});

it('applies the pixel limit to HEIC before it is converted', () => {
  const bytes = createHeicHeader({ width: 16_320, height: 12_240 });
  expect(getErrorCode(bytes)).toBe('imageTooManyPixels');
});

it('rejects more than 60 MB', () => {
  expect(() => readImageHeader(new Uint8Array(60_000_001))).toThrow(
    expect.objectContaining({
      code: 'imageFileTooLarge',
      details: { max: 60 },
    }),
  );
});
