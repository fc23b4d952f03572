import { clamp, getDistance, type Point } from './annotationGeometry';
import { SIGNATURE_VIEW_BOX } from './signature';

// These run on the UI thread. A worklet can call only those declared above it.

/** Closer samples add jitter and bytes, but no shape. In view box units. */
const MIN_SAMPLE_DISTANCE = 2;

export interface Strokes {
  /** SVG path data, complete up to the last midpoint. */
  pathData: string;
  /** The finger's position while it is down. */
  lastPoint: Point | null;
}

export const NO_STROKES: Strokes = { pathData: '', lastPoint: null };

function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Starts a stroke, or curves it through the midpoint between two samples. */
export function addStrokePoint(strokes: Strokes, sample: Point): Strokes {
  'worklet';
  const { pathData, lastPoint } = strokes;
  const point = {
    x: clamp(sample.x, 0, SIGNATURE_VIEW_BOX.width),
    y: clamp(sample.y, 0, SIGNATURE_VIEW_BOX.height),
  };
  if (!lastPoint) {
    return { pathData: `${pathData}M${formatPoint(point)}`, lastPoint: point };
  }
  if (getDistance(lastPoint, point) < MIN_SAMPLE_DISTANCE) {
    return strokes;
  }
  const midpoint = {
    x: (lastPoint.x + point.x) / 2,
    y: (lastPoint.y + point.y) / 2,
  };
  return {
    pathData: `${pathData}Q${formatPoint(lastPoint)} ${formatPoint(midpoint)}`,
    lastPoint: point,
  };
}

/** Draws the stroke up to the finger. A single sample becomes a dot. */
export function finishStroke(strokes: Strokes): Strokes {
  'worklet';
  const { pathData, lastPoint } = strokes;
  return lastPoint
    ? { pathData: `${pathData}L${formatPoint(lastPoint)}`, lastPoint: null }
    : strokes;
}
