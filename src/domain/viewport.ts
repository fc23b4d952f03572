import { clamp, type Point } from './annotationGeometry';
import type { Size } from './photoGeometry';

// These run on the UI thread. A worklet can call only those declared above it.

export const MAX_ZOOM = 8;

/** `x` and `y` are the offset of the content's center from the frame's, in dp. */
export interface Viewport extends Point {
  zoom: number;
}

export const FITTED_VIEWPORT: Viewport = { zoom: 1, x: 0, y: 0 };

/** In dp. */
export interface ViewportBounds {
  frameSize: Size;
  /** The content's size at zoom 1. */
  contentSize: Size;
  /** How far zoomed content's edge can be pulled in from the frame's edge. */
  edgeMargin: number;
}

export function constrainViewport(
  { zoom, x, y }: Viewport,
  { frameSize, contentSize, edgeMargin }: ViewportBounds,
): Viewport {
  'worklet';
  const margin = edgeMargin * Math.min(1, zoom - 1);
  const maxX =
    Math.max(0, contentSize.width * zoom - frameSize.width) / 2 + margin;
  const maxY =
    Math.max(0, contentSize.height * zoom - frameSize.height) / 2 + margin;
  return { zoom, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Sets `zoom` and moves the content under the frame's point `from` to `to`. */
export function zoomViewport(
  viewport: Viewport,
  bounds: ViewportBounds,
  { from, to, zoom }: { from: Point; to: Point; zoom: number },
): Viewport {
  'worklet';
  const nextZoom = clamp(zoom, 1, MAX_ZOOM);
  const ratio = nextZoom / viewport.zoom;
  const centerX = bounds.frameSize.width / 2;
  const centerY = bounds.frameSize.height / 2;
  return constrainViewport(
    {
      zoom: nextZoom,
      x: to.x - centerX - (from.x - centerX - viewport.x) * ratio,
      y: to.y - centerY - (from.y - centerY - viewport.y) * ratio,
    },
    bounds,
  );
}
