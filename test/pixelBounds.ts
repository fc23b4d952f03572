import type { Color, DecodedImage, Region } from './images';

/** The smallest region that holds every matching pixel, or null without one. */
export function findPixelBounds(
  image: DecodedImage,
  isMatch: (color: Color) => boolean,
): Region | null {
  const { width, height, pixels } = image;
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = (y * width + x) * 4;
      const color: Color = [
        pixels[offset],
        pixels[offset + 1],
        pixels[offset + 2],
        pixels[offset + 3],
      ];
      if (isMatch(color)) {
        left = Math.min(left, x);
        right = Math.max(right, x);
        top = Math.min(top, y);
        bottom = y;
      }
    }
  }
  return right === -1
    ? null
    : { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}

/** Also matches the annotation red. These checks are fast enough for each pixel. */
export function isRed([red, green, blue]: Color): boolean {
  return red > 180 && green < 90 && blue < 90;
}

export function isBlack([red, green, blue]: Color): boolean {
  return Math.max(red, green, blue) < 40;
}
