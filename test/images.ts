import type { Canvas, CanvasKit, Image } from 'canvaskit-wasm';
import { loadCanvasKit } from './canvasKit';
import { type ExifOptions, type ExifOrientation, insertExif } from './exif';

export { GPS_MARKER } from './exif';

/** Channels from 0 to 255. */
export type Color = [red: number, green: number, blue: number, alpha: number];

export const COLORS = {
  black: [0, 0, 0, 255],
  white: [255, 255, 255, 255],
  gray: [128, 128, 128, 255],
  red: [255, 0, 0, 255],
  green: [0, 255, 0, 255],
  blue: [0, 0, 255, 255],
  yellow: [255, 255, 0, 255],
  transparent: [0, 0, 0, 0],
} satisfies Record<string, Color>;

/** In upright pixels. */
export interface Region {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** `quadrants` is red and green above blue and yellow. Equal seeds give equal noise. */
export type Fill = Color | 'quadrants' | { noiseSeed: number };

export interface ImageOptions {
  /** The upright size. The default is 400 x 300. */
  width?: number;
  height?: number;
  /** The default is `quadrants`. */
  background?: Fill;
  blocks?: (Region & { fill: Fill })[];
}

export interface JpegOptions extends ImageOptions, ExifOptions {
  quality?: number;
  /** Appended after the end marker, as a motion photo's video is. */
  trailingBytes?: Uint8Array;
}

function getImageInfo(canvasKit: CanvasKit, width: number, height: number) {
  return {
    width,
    height,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Unpremul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
}

/** Opaque pixels from a xorshift generator. The caller deletes the image. */
export function createNoiseImage(
  canvasKit: CanvasKit,
  width: number,
  height: number,
  seed: number,
): Image {
  /* eslint-disable no-bitwise */
  const pixels = new Uint32Array(width * height);
  let state = Math.imul(seed + 1, 0x9e3779b1);
  for (let index = 0; index < pixels.length; index++) {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    pixels[index] = state | 0xff000000;
  }
  /* eslint-enable no-bitwise */
  return canvasKit.MakeImage(
    getImageInfo(canvasKit, width, height),
    new Uint8Array(pixels.buffer),
    width * 4,
  )!;
}

function drawFill(
  canvasKit: CanvasKit,
  canvas: Canvas,
  { x, y, width, height }: Region,
  fill: Fill,
): void {
  if (fill === 'quadrants') {
    [COLORS.red, COLORS.green, COLORS.blue, COLORS.yellow].forEach(
      (color, index) => {
        const quadrant = {
          x: x + ((index % 2) * width) / 2,
          y: y + (Math.floor(index / 2) * height) / 2,
          width: width / 2,
          height: height / 2,
        };
        drawFill(canvasKit, canvas, quadrant, color);
      },
    );
  } else if (Array.isArray(fill)) {
    const [red, green, blue, alpha] = fill;
    const paint = new canvasKit.Paint();
    paint.setAntiAlias(false);
    paint.setBlendMode(canvasKit.BlendMode.Src);
    paint.setColor(canvasKit.Color(red, green, blue, alpha / 255));
    canvas.drawRect(canvasKit.XYWHRect(x, y, width, height), paint);
    paint.delete();
  } else {
    const noise = createNoiseImage(canvasKit, width, height, fill.noiseSeed);
    canvas.drawImage(noise, x, y);
    noise.delete();
  }
}

/** Maps upright coordinates to the stored pixels of an `orientation`. */
function getStorageMatrix(
  orientation: ExifOrientation,
  width: number,
  height: number,
): number[] {
  const rows = {
    1: [1, 0, 0, 0, 1, 0],
    2: [-1, 0, width, 0, 1, 0],
    3: [-1, 0, width, 0, -1, height],
    4: [1, 0, 0, 0, -1, height],
    5: [0, 1, 0, 1, 0, 0],
    6: [0, 1, 0, -1, 0, width],
    7: [0, -1, height, -1, 0, width],
    8: [0, -1, height, 1, 0, 0],
  };
  return [...rows[orientation], 0, 0, 1];
}

async function encodeImage(
  format: 'JPEG' | 'PNG',
  options: JpegOptions,
): Promise<Uint8Array> {
  const { width = 400, height = 300, orientation = 1, quality = 90 } = options;
  const canvasKit = await loadCanvasKit();
  const surface = (
    orientation >= 5
      ? canvasKit.MakeSurface(height, width)
      : canvasKit.MakeSurface(width, height)
  )!;
  const canvas = surface.getCanvas();
  canvas.concat(getStorageMatrix(orientation, width, height));
  const bounds = { x: 0, y: 0, width, height };
  drawFill(canvasKit, canvas, bounds, options.background ?? 'quadrants');
  for (const block of options.blocks ?? []) {
    drawFill(canvasKit, canvas, block, block.fill);
  }
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(canvasKit.ImageFormat[format], quality)!;
  image.delete();
  surface.dispose();
  return new Uint8Array(bytes);
}

export function createPng(options: ImageOptions = {}): Promise<Uint8Array> {
  return encodeImage('PNG', options);
}

/** The picture is the same for every `orientation` once that is applied. */
export async function createJpeg(
  options: JpegOptions = {},
): Promise<Uint8Array> {
  const { orientation, hasGps, thumbnail, trailingBytes } = options;
  const jpeg = await encodeImage('JPEG', options);
  return new Uint8Array(
    Buffer.concat([
      orientation || hasGps || thumbnail ? insertExif(jpeg, options) : jpeg,
      trailingBytes ?? new Uint8Array(),
    ]),
  );
}

export interface DecodedImage {
  width: number;
  height: number;
  /** RGBA, not premultiplied. */
  pixels: Uint8Array;
  getPixel(x: number, y: number): Color;
}

/** Applies the EXIF orientation. */
export async function decodeImage(bytes: Uint8Array): Promise<DecodedImage> {
  const canvasKit = await loadCanvasKit();
  const image = canvasKit.MakeImageFromEncoded(bytes);
  if (!image) {
    throw new Error(`Image is not decodable: byteCount=${bytes.length}`);
  }
  const width = image.width();
  const height = image.height();
  const imageInfo = getImageInfo(canvasKit, width, height);
  const pixels = image.readPixels(0, 0, imageInfo) as Uint8Array;
  image.delete();
  return {
    width,
    height,
    pixels,
    getPixel(x, y) {
      const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
      return [...pixels.subarray(offset, offset + 4)] as Color;
    },
  };
}

/** The nearest member of `COLORS`, so that assertions tolerate JPEG loss. */
export function getColorName(color: Color): keyof typeof COLORS {
  const getDistance = (name: keyof typeof COLORS) =>
    Math.hypot(...COLORS[name].map((value, index) => value - color[index]));
  const names = Object.keys(COLORS) as (keyof typeof COLORS)[];
  return names.sort((a, b) => getDistance(a) - getDistance(b))[0];
}

/** Top left, top right, bottom left, bottom right. */
export function getQuadrantColorNames(image: DecodedImage): string[] {
  return [0.25, 0.75].flatMap(y =>
    [0.25, 0.75].map(x =>
      getColorName(image.getPixel(x * image.width, y * image.height)),
    ),
  );
}

export function containsBytes(
  bytes: Uint8Array,
  pattern: string | Uint8Array,
): boolean {
  return Buffer.from(bytes).includes(Buffer.from(pattern));
}
