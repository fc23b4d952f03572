import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkColor,
  type SkPaint,
} from '@shopify/react-native-skia';

const MAX_DARK_LUMA = 0.55;

/** In annotation units. */
export const OUTLINE_WIDTH = 1.75;

/** The color of the outline around `color`, and of text on it. */
export function getContrastColor(color: string): SkColor {
  const [red, green, blue] = Skia.Color(color);
  const luma = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  return Skia.Color(luma > MAX_DARK_LUMA ? 'black' : 'white');
}

/** Calls `draw` with a paint that fills, or that strokes at `strokeWidth`. */
export function withPaint(
  { color, strokeWidth }: { color: SkColor; strokeWidth?: number },
  draw: (paint: SkPaint) => void,
): void {
  const paint = Skia.Paint();
  paint.setColor(color);
  if (strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  draw(paint);
  paint.dispose();
}
