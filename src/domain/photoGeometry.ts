import type { Rotation } from './photo';

export interface Size {
  width: number;
  height: number;
}

const WORKING_LONG_EDGE = 2048;

/** Scales `size` down to `longEdge`; a smaller size is kept. */
export function fitLongEdge({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** The pixel size of the upright image that annotations are drawn on. */
export function getWorkingSize(photo: Size): Size {
  return fitLongEdge(photo, WORKING_LONG_EDGE);
}

export function getRotatedSize(
  { width, height }: Size,
  rotation: Rotation,
): Size {
  return rotation % 180 === 0
    ? { width, height }
    : { width: height, height: width };
}
