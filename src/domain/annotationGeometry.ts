import type { Annotation, AnnotationKind } from './annotation';
import type { Size } from './photoGeometry';

// Points and rectangles are in pixels of the upright working image.

export interface Point {
  x: number;
  y: number;
}

export type Rect = Point & Size;

const MASK_GRID_SIZE = 16;
const MASK_INNER_MARGIN = 2;
const MASK_OUTER_MARGIN = 1;
const MIN_SHAPE_UNITS = 8;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Labels have a center and a scale; the other kinds have two points. */
export function isLabelKind(kind: AnnotationKind): kind is 'text' | 'number' {
  return kind === 'text' || kind === 'number';
}

/**
 * The length that stroke widths and font sizes are multiples of. It equals
 * 1 dp when a 3:4 photo fills a phone's width, and is capped for panoramas.
 */
export function getUnit({ width, height }: Size): number {
  return Math.min(
    Math.sqrt(width * height) / 450,
    Math.min(width, height) / 120,
  );
}

/** Both points of a label are its center. */
export function getEndpoints(
  { points }: Annotation,
  { width, height }: Size,
): [start: Point, end: Point] {
  const [x1, y1, x2 = x1, y2 = y1] = points;
  return [
    { x: x1 * width, y: y1 * height },
    { x: x2 * width, y: y2 * height },
  ];
}

/** The bounds of a circle or a highlight, which stays visible when it is flat. */
export function getShapeRect(annotation: Annotation, size: Size): Rect {
  const [start, end] = getEndpoints(annotation, size);
  const minLength = MIN_SHAPE_UNITS * getUnit(size);
  const width = Math.max(minLength, Math.abs(end.x - start.x));
  const height = Math.max(minLength, Math.abs(end.y - start.y));
  return {
    x: (start.x + end.x - width) / 2,
    y: (start.y + end.y - height) / 2,
    width,
    height,
  };
}

function expandToGrid(first: number, second: number): [number, number] {
  const min = Math.min(first, second) - MASK_INNER_MARGIN;
  const max = Math.max(first, second) + MASK_INNER_MARGIN;
  return [
    Math.floor(min / MASK_GRID_SIZE) * MASK_GRID_SIZE - MASK_OUTER_MARGIN,
    Math.ceil(max / MASK_GRID_SIZE) * MASK_GRID_SIZE + MASK_OUTER_MARGIN,
  ];
}

/**
 * Scaling and JPEG blocks spread a pixel's value to its neighbors, so a mask
 * covers every block of the working image that a hidden pixel can influence.
 */
export function getMaskRect(annotation: Annotation, size: Size): Rect {
  const [start, end] = getEndpoints(annotation, size);
  const [left, right] = expandToGrid(start.x, end.x);
  const [top, bottom] = expandToGrid(start.y, end.y);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** The bounds of a label of `labelSize`, shifted to lie inside the photo. */
export function getLabelRect(
  annotation: Annotation,
  size: Size,
  { width, height }: Size,
): Rect {
  const [center] = getEndpoints(annotation, size);
  return {
    x: clamp(center.x - width / 2, 0, size.width - width),
    y: clamp(center.y - height / 2, 0, size.height - height),
    width,
    height,
  };
}

/** A highlight must not tint other marks, and no stroke may cross a label. */
const LAYER_INDEXES: Record<AnnotationKind, number> = {
  highlight: 0,
  arrow: 1,
  circle: 1,
  text: 2,
  number: 2,
  mask: 3,
};

/** Negative when `first` is drawn below `second`. */
export function compareDrawingOrder(
  first: Annotation,
  second: Annotation,
): number {
  return (
    LAYER_INDEXES[first.kind] - LAYER_INDEXES[second.kind] || first.z - second.z
  );
}
