import type { Size } from '../src/domain/photoGeometry';
import { loadCanvasKit } from './canvasKit';
import { createJpeg, createPng } from './images';

/** Four colored quadrants. `quality` 100 is lossless. */
export async function createWebp(
  size: Size,
  quality: number,
): Promise<Uint8Array> {
  const canvasKit = await loadCanvasKit();
  const image = canvasKit.MakeImageFromEncoded(await createPng(size))!;
  const bytes = image.encodeToBytes(canvasKit.ImageFormat.WEBP, quality)!;
  image.delete();
  return new Uint8Array(bytes);
}

/** Noise without an alpha channel. */
export async function createOpaquePng(size: Size): Promise<Uint8Array> {
  const canvasKit = await loadCanvasKit();
  const jpeg = await createJpeg({ ...size, background: { noiseSeed: 1 } });
  const decodedImage = canvasKit.MakeImageFromEncoded(jpeg)!;
  const bytes = decodedImage.encodeToBytes(canvasKit.ImageFormat.PNG)!;
  decodedImage.delete();
  return new Uint8Array(bytes);
}

/** One red pixel at the top left of an empty canvas. */
export function createGif({ width, height }: Size): Uint8Array {
  const bytes = Buffer.from(
    '47494638396100000000800000ff000000000021f90400000000002c000000000100010000' +
      '02024401003b',
    'hex',
  );
  bytes.writeUInt16LE(width, 6);
  bytes.writeUInt16LE(height, 8);
  return new Uint8Array(bytes);
}

/** White, 24 bits per pixel. `width` is a multiple of 4. */
export function createBmp({ width, height }: Size): Uint8Array {
  const headerLength = 54;
  const bytes = Buffer.alloc(headerLength + width * height * 3);
  bytes.fill(255, headerLength).write('BM');
  bytes.writeUInt32LE(bytes.length, 2);
  bytes.writeUInt32LE(headerLength, 10);
  bytes.writeUInt32LE(40, 14);
  bytes.writeInt32LE(width, 18);
  bytes.writeInt32LE(height, 22);
  bytes.writeUInt16LE(1, 26);
  bytes.writeUInt16LE(24, 28);
  return new Uint8Array(bytes);
}

function createBox(type: string, ...contents: Buffer[]): Buffer {
  const box = Buffer.concat([Buffer.from(`\0\0\0\0${type}`), ...contents]);
  box.writeUInt32BE(box.length);
  return box;
}

/** The metadata of a HEIC file, without pixels. */
export function createHeicHeader({ width, height }: Size): Uint8Array {
  const extents = Buffer.alloc(12);
  extents.writeUInt32BE(width, 4);
  extents.writeUInt32BE(height, 8);
  const properties = createBox('ipco', createBox('ispe', extents));
  return new Uint8Array(
    Buffer.concat([
      createBox('ftyp', Buffer.from('heic\0\0\0\0mif1heic')),
      createBox('meta', Buffer.alloc(4), createBox('iprp', properties)),
    ]),
  );
}
