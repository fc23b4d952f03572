import { getDistance, type Point } from './annotationGeometry';
import type { Rotation } from './photo';
import type { Size } from './photoGeometry';
import { zoomViewport, type Viewport } from './viewport';

// These run on the UI thread. A worklet can call only those declared above it.

/** How far a zoomed photo's edge can be pulled in from the screen's edge, in dp. */
const EDGE_MARGIN = 48;

export interface CanvasLayout {
  canvasSize: Size;
  /** The upright working image's size. */
  size: Size;
  rotation: Rotation;
}

/** The center of the touches and the distance between the first two. */
export interface Pinch extends Point {
  span: number;
}

function rotatePoint({ x, y }: Point, degrees: number): Point {
  'worklet';
  const cosine = Math.round(Math.cos((degrees * Math.PI) / 180));
  const sine = Math.round(Math.sin((degrees * Math.PI) / 180));
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

function getDisplayedSize({ size, rotation }: CanvasLayout): Size {
  'worklet';
  const { x, y } = rotatePoint({ x: size.width, y: size.height }, rotation);
  return { width: Math.abs(x), height: Math.abs(y) };
}

/** In dp per working-image pixel. */
export function getScreenScale(layout: CanvasLayout, zoom: number): number {
  'worklet';
  const { width, height } = getDisplayedSize(layout);
  const { canvasSize } = layout;
  return zoom * Math.min(canvasSize.width / width, canvasSize.height / height);
}

export function toScreenPoint(
  { x, y }: Point,
  layout: CanvasLayout,
  viewport: Viewport,
): Point {
  'worklet';
  const { canvasSize, size, rotation } = layout;
  const scale = getScreenScale(layout, viewport.zoom);
  const rotated = rotatePoint(
    { x: x - size.width / 2, y: y - size.height / 2 },
    rotation,
  );
  return {
    x: canvasSize.width / 2 + viewport.x + rotated.x * scale,
    y: canvasSize.height / 2 + viewport.y + rotated.y * scale,
  };
}

export function toPhotoPoint(
  { x, y }: Point,
  layout: CanvasLayout,
  viewport: Viewport,
): Point {
  'worklet';
  const { canvasSize, size, rotation } = layout;
  const scale = getScreenScale(layout, viewport.zoom);
  const upright = rotatePoint(
    {
      x: (x - canvasSize.width / 2 - viewport.x) / scale,
      y: (y - canvasSize.height / 2 - viewport.y) / scale,
    },
    -rotation,
  );
  return { x: upright.x + size.width / 2, y: upright.y + size.height / 2 };
}

/** Zooms by `factor` and moves the photo's point under `from` to `to`. */
export function transformViewport(
  viewport: Viewport,
  layout: CanvasLayout,
  { from, to, factor }: { from: Point; to: Point; factor: number },
): Viewport {
  'worklet';
  const scale = getScreenScale(layout, 1);
  const { width, height } = getDisplayedSize(layout);
  const bounds = {
    frameSize: layout.canvasSize,
    contentSize: { width: width * scale, height: height * scale },
    edgeMargin: EDGE_MARGIN,
  };
  return zoomViewport(viewport, bounds, {
    from,
    to,
    zoom: viewport.zoom * factor,
  });
}

export function measurePinch(touches: Point[]): Pinch {
  'worklet';
  const first = touches[0];
  const second = touches[1] ?? first;
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    span: Math.max(1, getDistance(first, second)),
  };
}
