import {
  ClipOp,
  Skia,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia';
import type { Annotation } from '../domain/annotation';
import {
  compareDrawingOrder,
  getDistance,
  getEndpoints,
  getMaskRect,
  getShapeRect,
  getUnit,
} from '../domain/annotationGeometry';
import type { Rotation } from '../domain/photo';
import type { Size } from '../domain/photoGeometry';
import type { FontProvider } from '../services/device';
import { drawLabel } from './annotationLabels';
import { getContrastColor, OUTLINE_WIDTH, withPaint } from './annotationPaints';

/** Part of every flattened rendition's key. Raise it when drawing changes. */
export const RENDERER_VERSION = 1;

export interface AnnotationSurface {
  /** The upright working image's size, which is the canvas's unit. */
  size: Size;
  /** Already applied to the canvas; labels are turned back to stay readable. */
  rotation: Rotation;
  fonts: FontProvider;
}

// Lengths are in annotation units.
const STROKE_WIDTH = 4.5;
const ARROWHEAD_LENGTH = 26;
const ARROWHEAD_ANGLE = Math.PI / 6;
const HIGHLIGHT_RADIUS = 3;
const HIGHLIGHT_OPACITY = 0.38;

/** Calls `draw` for the contrasting outline, then for the stroke above it. */
function drawOutlined(
  color: string,
  unit: number,
  draw: (paint: SkPaint) => void,
): void {
  const outlineWidth = (STROKE_WIDTH + 2 * OUTLINE_WIDTH) * unit;
  withPaint(
    { color: getContrastColor(color), strokeWidth: outlineWidth },
    draw,
  );
  withPaint(
    { color: Skia.Color(color), strokeWidth: STROKE_WIDTH * unit },
    draw,
  );
}

function drawArrow(canvas: SkCanvas, arrow: Annotation, size: Size): void {
  const unit = getUnit(size);
  const [tail, tip] = getEndpoints(arrow, size);
  const angle = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const headLength = Math.min(
    ARROWHEAD_LENGTH * unit,
    getDistance(tail, tip) / 2,
  );
  const headEnds = [angle - ARROWHEAD_ANGLE, angle + ARROWHEAD_ANGLE].map(
    headAngle => ({
      x: tip.x + headLength * Math.cos(headAngle),
      y: tip.y + headLength * Math.sin(headAngle),
    }),
  );
  drawOutlined(arrow.color, unit, paint => {
    for (const { x, y } of [tail, ...headEnds]) {
      canvas.drawLine(x, y, tip.x, tip.y, paint);
    }
  });
}

function drawCircle(canvas: SkCanvas, circle: Annotation, size: Size): void {
  const rect = getShapeRect(circle, size);
  drawOutlined(circle.color, getUnit(size), paint =>
    canvas.drawOval(rect, paint),
  );
}

/** The opaque border keeps a highlight visible in grayscale print. */
function drawHighlight(
  canvas: SkCanvas,
  highlight: Annotation,
  size: Size,
): void {
  const unit = getUnit(size);
  const radius = HIGHLIGHT_RADIUS * unit;
  const shape = { rect: getShapeRect(highlight, size), rx: radius, ry: radius };
  const color = Skia.Color(highlight.color);
  withPaint({ color }, paint => {
    paint.setAlphaf(HIGHLIGHT_OPACITY);
    canvas.drawRRect(shape, paint);
  });
  withPaint({ color, strokeWidth: OUTLINE_WIDTH * unit }, paint =>
    canvas.drawRRect(shape, paint),
  );
}

function drawMask(canvas: SkCanvas, mask: Annotation, size: Size): void {
  withPaint({ color: Skia.Color('black') }, paint => {
    paint.setAntiAlias(false);
    canvas.drawRect(getMaskRect(mask, size), paint);
  });
}

const SHAPE_PAINTERS = {
  arrow: drawArrow,
  circle: drawCircle,
  highlight: drawHighlight,
  mask: drawMask,
};

/** Draws the annotator's canvas and every flattened rendition. */
export function drawAnnotations(
  canvas: SkCanvas,
  annotations: Annotation[],
  surface: AnnotationSurface,
): void {
  const { size } = surface;
  canvas.save();
  canvas.clipRect({ x: 0, y: 0, ...size }, ClipOp.Intersect, false);
  for (const annotation of [...annotations].sort(compareDrawingOrder)) {
    if (annotation.kind === 'text' || annotation.kind === 'number') {
      drawLabel(canvas, annotation, surface);
    } else {
      SHAPE_PAINTERS[annotation.kind](canvas, annotation, size);
    }
  }
  canvas.restore();
}
