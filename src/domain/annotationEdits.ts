import type { Annotation, AnnotationKind } from './annotation';
import {
  clamp,
  getCenter,
  getDistance,
  getEndpoints,
  isLabelKind,
  type Point,
  type Rect,
} from './annotationGeometry';
import type { Size } from './photoGeometry';

const MASK_COLOR = '#000000';
const MIN_LABEL_SCALE = 0.4;
const MAX_LABEL_SCALE = 4;

/** What editing needs to know about the photo. */
export interface EditSurface {
  size: Size;
  /** Only the renderer knows how large a text is. */
  getLabelRect(label: Annotation): Rect;
}

/** A control point that resizes an annotation. */
export interface Handle extends Point {
  /** The indexes in `points` that follow it. Null scales a label. */
  pointIndexes: [x: number, y: number] | null;
}

function toFractions({ x, y }: Point, size: Size): [number, number] {
  return [clamp(x / size.width, 0, 1), clamp(y / size.height, 0, 1)];
}

/** Points are never renumbered, so a deleted number leaves a gap. */
function getNextNumber(annotations: Annotation[]): number {
  return Math.max(0, ...annotations.map(({ number }) => number ?? 0)) + 1;
}

/** A new annotation above `existing`. A shape starts with both points at `point`. */
export function createAnnotation(
  { id, kind, color }: { id: string; kind: AnnotationKind; color: string },
  point: Point,
  size: Size,
  existing: Annotation[],
): Annotation {
  const fractions = toFractions(point, size);
  return {
    id,
    kind,
    points: isLabelKind(kind) ? fractions : [...fractions, ...fractions],
    color: kind === 'mask' ? MASK_COLOR : color,
    text: '',
    number: kind === 'number' ? getNextNumber(existing) : null,
    scale: 1,
    z: Math.max(-1, ...existing.map(({ z }) => z)) + 1,
  };
}

export function setEndPoint(
  shape: Annotation,
  point: Point,
  size: Size,
): Annotation {
  return {
    ...shape,
    points: [...shape.points.slice(0, 2), ...toFractions(point, size)],
  };
}

/** Stops at the photo's edges, so that a shape keeps its size. */
export function moveAnnotation(
  annotation: Annotation,
  offset: Point,
  { size, getLabelRect }: EditSurface,
): Annotation {
  const points = isLabelKind(annotation.kind)
    ? [getCenter(getLabelRect(annotation))]
    : getEndpoints(annotation, size);
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const dx = clamp(offset.x, -Math.min(...xs), size.width - Math.max(...xs));
  const dy = clamp(offset.y, -Math.min(...ys), size.height - Math.max(...ys));
  return {
    ...annotation,
    points: points.flatMap(({ x, y }) =>
      toFractions({ x: x + dx, y: y + dy }, size),
    ),
  };
}

/** A label has one handle, at the corner that faces the photo's center. */
export function getHandles(
  annotation: Annotation,
  { size, getLabelRect }: EditSurface,
): Handle[] {
  if (isLabelKind(annotation.kind)) {
    const rect = getLabelRect(annotation);
    const center = getCenter(rect);
    const x = center.x > size.width / 2 ? rect.x : rect.x + rect.width;
    const y = center.y > size.height / 2 ? rect.y : rect.y + rect.height;
    return [{ x, y, pointIndexes: null }];
  }
  const [start, end] = getEndpoints(annotation, size);
  const endpointHandles: Handle[] = [
    { ...start, pointIndexes: [0, 1] },
    { ...end, pointIndexes: [2, 3] },
  ];
  return annotation.kind === 'arrow'
    ? endpointHandles
    : [
        ...endpointHandles,
        { x: start.x, y: end.y, pointIndexes: [0, 3] },
        { x: end.x, y: start.y, pointIndexes: [2, 1] },
      ];
}

export function resizeAnnotation(
  annotation: Annotation,
  handle: Handle,
  offset: Point,
  { size, getLabelRect }: EditSurface,
): Annotation {
  const target = { x: handle.x + offset.x, y: handle.y + offset.y };
  if (handle.pointIndexes === null) {
    const center = getCenter(getLabelRect(annotation));
    const factor = getDistance(center, target) / getDistance(center, handle);
    return {
      ...annotation,
      scale: clamp(annotation.scale * factor, MIN_LABEL_SCALE, MAX_LABEL_SCALE),
    };
  }
  const [xIndex, yIndex] = handle.pointIndexes;
  const points = [...annotation.points];
  [points[xIndex], points[yIndex]] = toFractions(target, size);
  return { ...annotation, points };
}
