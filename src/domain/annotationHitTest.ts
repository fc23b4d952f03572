import type { Annotation } from './annotation';
import { getHandles, type EditSurface, type Handle } from './annotationEdits';
import {
  clamp,
  compareDrawingOrder,
  getCenter,
  getDistance,
  getEndpoints,
  getMaskRect,
  getShapeRect,
  isLabelKind,
  type Point,
  type Rect,
} from './annotationGeometry';

function getBounds(annotation: Annotation, surface: EditSurface): Rect {
  if (isLabelKind(annotation.kind)) {
    return surface.getLabelRect(annotation);
  }
  return annotation.kind === 'mask'
    ? getMaskRect(annotation, surface.size)
    : getShapeRect(annotation, surface.size);
}

/** Zero inside `rect`. */
export function getRectDistance(point: Point, rect: Rect): number {
  return getDistance(point, {
    x: clamp(point.x, rect.x, rect.x + rect.width),
    y: clamp(point.y, rect.y, rect.y + rect.height),
  });
}

function getSegmentDistance(point: Point, start: Point, end: Point): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const projection = (point.x - start.x) * dx + (point.y - start.y) * dy;
  const fraction = clamp(projection / (dx * dx + dy * dy || 1), 0, 1);
  return getDistance(point, {
    x: start.x + fraction * dx,
    y: start.y + fraction * dy,
  });
}

const ELLIPSE_SEGMENT_COUNT = 32;

function getEllipseDistance(point: Point, rect: Rect): number {
  const center = getCenter(rect);
  const getVertex = (index: number): Point => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return {
      x: center.x + (rect.width / 2) * Math.cos(angle),
      y: center.y + (rect.height / 2) * Math.sin(angle),
    };
  };
  const distances = Array.from({ length: ELLIPSE_SEGMENT_COUNT }, (_, index) =>
    getSegmentDistance(point, getVertex(index), getVertex(index + 1)),
  );
  return Math.min(...distances);
}

/** The distance to what is drawn: the inside of a circle is not part of it. */
function getInkDistance(
  point: Point,
  annotation: Annotation,
  surface: EditSurface,
): number {
  if (annotation.kind === 'arrow') {
    return getSegmentDistance(point, ...getEndpoints(annotation, surface.size));
  }
  const bounds = getBounds(annotation, surface);
  return annotation.kind === 'circle'
    ? getEllipseDistance(point, bounds)
    : getRectDistance(point, bounds);
}

/**
 * The nearest annotation within `tolerance`, and the top one among equals. A
 * highlight yields to any mark on it, which could not be reached otherwise.
 */
export function findAnnotationAt(
  annotations: Annotation[],
  point: Point,
  tolerance: number,
  surface: EditSurface,
): Annotation | null {
  const hits = annotations
    .filter(
      each => getRectDistance(point, getBounds(each, surface)) <= tolerance,
    )
    .map(annotation => ({
      annotation,
      distance: getInkDistance(point, annotation, surface),
    }))
    .filter(({ distance }) => distance <= tolerance)
    .sort(
      (first, second) =>
        first.distance - second.distance ||
        compareDrawingOrder(second.annotation, first.annotation),
    )
    .map(({ annotation }) => annotation);
  return hits.find(({ kind }) => kind !== 'highlight') ?? hits[0] ?? null;
}

/** Whether a drag from `point` moves `selected`, which a circle's inside does. */
export function isInDragArea(
  selected: Annotation,
  point: Point,
  tolerance: number,
  surface: EditSurface,
): boolean {
  const distance =
    selected.kind === 'arrow'
      ? getInkDistance(point, selected, surface)
      : getRectDistance(point, getBounds(selected, surface));
  return distance <= tolerance;
}

/** Near the center no handle matches, so that a small annotation can be moved. */
export function findHandleAt(
  selected: Annotation,
  point: Point,
  tolerance: number,
  surface: EditSurface,
): Handle | null {
  const [nearest] = getHandles(selected, surface).sort(
    (first, second) => getDistance(point, first) - getDistance(point, second),
  );
  const center = getCenter(getBounds(selected, surface));
  const maxDistance = Math.min(tolerance, getDistance(point, center));
  return getDistance(point, nearest) < maxDistance ? nearest : null;
}
