import {
  FontWeight,
  Skia,
  TextAlign,
  TextDirection,
  type SkCanvas,
  type SkParagraph,
} from '@shopify/react-native-skia';
import type { Annotation } from '../domain/annotation';
import {
  getCenter,
  getLabelRect,
  getUnit,
  type Rect,
} from '../domain/annotationGeometry';
import { getRotatedSize, type Size } from '../domain/photoGeometry';
import type { FontProvider } from '../services/device';
import { getContrastColor, OUTLINE_WIDTH, withPaint } from './annotationPaints';
import type { AnnotationSurface } from './drawAnnotations';

// Labels are laid out in annotation units and scaled by the canvas, so that
// their lines break identically at every resolution.
const FONT_SIZE = 18;
const LONG_NUMBER_FONT_SIZE = 13;
const DISC_DIAMETER = 36;
const PILL_RADIUS = 8;
const PILL_PADDING = { x: 12, y: 7 };
const MAX_WIDTH_FRACTION = 0.8;
const SHRINK_FACTOR = 0.85;

/** Matches when the first letter is Hebrew or Arabic. */
const RTL_TEXT_PATTERN = /^\P{L}*[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;

interface LabelLayout {
  /** As the reader sees it, in annotation units. */
  size: Size;
  /** Working-image pixels per annotation unit. */
  scale: number;
}

function buildParagraph(
  annotation: Annotation,
  fonts: FontProvider,
): SkParagraph {
  const isNumber = annotation.kind === 'number';
  const text = isNumber ? String(annotation.number) : annotation.text;
  const style = {
    textAlign: TextAlign.Center,
    textDirection: RTL_TEXT_PATTERN.test(text)
      ? TextDirection.RTL
      : TextDirection.LTR,
  };
  // The builder is not disposed: on a phone it has no dispose method.
  const builder = Skia.ParagraphBuilder.Make(style, fonts.typefaces);
  builder.pushStyle({
    color: getContrastColor(annotation.color),
    fontFamilies: fonts.families,
    fontSize: isNumber && text.length > 2 ? LONG_NUMBER_FONT_SIZE : FONT_SIZE,
    fontStyle: { weight: FontWeight.Bold },
  });
  builder.addText(text);
  return builder.build();
}

/** Wraps `paragraph`, and shrinks a text that is taller than the photo. */
function layOutLabel(
  annotation: Annotation,
  paragraph: SkParagraph,
  surface: AnnotationSurface,
): LabelLayout {
  const photoSize = getRotatedSize(surface.size, surface.rotation);
  let scale = getUnit(photoSize) * annotation.scale;
  for (;;) {
    const maxWidth = (photoSize.width * MAX_WIDTH_FRACTION) / scale;
    paragraph.layout(Math.max(2 * FONT_SIZE, maxWidth - 2 * PILL_PADDING.x));
    const size =
      annotation.kind === 'number'
        ? { width: DISC_DIAMETER, height: DISC_DIAMETER }
        : {
            width: Math.max(0, paragraph.getLongestLine()) + 2 * PILL_PADDING.x,
            height: paragraph.getHeight() + 2 * PILL_PADDING.y,
          };
    if (
      size.width * scale <= photoSize.width &&
      size.height * scale <= photoSize.height
    ) {
      return { size, scale };
    }
    scale *= SHRINK_FACTOR;
  }
}

function getLayoutRect(
  annotation: Annotation,
  { size, scale }: LabelLayout,
  surface: AnnotationSurface,
): Rect {
  const pixelSize = { width: size.width * scale, height: size.height * scale };
  return getLabelRect(
    annotation,
    surface.size,
    getRotatedSize(pixelSize, surface.rotation),
  );
}

/** The bounds of a text or a number on the upright working image. */
export function measureLabel(
  annotation: Annotation,
  surface: AnnotationSurface,
): Rect {
  const paragraph = buildParagraph(annotation, surface.fonts);
  const layout = layOutLabel(annotation, paragraph, surface);
  paragraph.dispose();
  return getLayoutRect(annotation, layout, surface);
}

export function drawLabel(
  canvas: SkCanvas,
  annotation: Annotation,
  surface: AnnotationSurface,
): void {
  const paragraph = buildParagraph(annotation, surface.fonts);
  const layout = layOutLabel(annotation, paragraph, surface);
  const center = getCenter(getLayoutRect(annotation, layout, surface));
  const width = layout.size.width - OUTLINE_WIDTH;
  const height = layout.size.height - OUTLINE_WIDTH;
  const radius = annotation.kind === 'number' ? width / 2 : PILL_RADIUS;
  const shape = {
    rect: { x: -width / 2, y: -height / 2, width, height },
    rx: radius,
    ry: radius,
  };

  canvas.save();
  canvas.translate(center.x, center.y);
  canvas.rotate(-surface.rotation, 0, 0);
  canvas.scale(layout.scale, layout.scale);
  withPaint({ color: Skia.Color(annotation.color) }, paint =>
    canvas.drawRRect(shape, paint),
  );
  withPaint(
    { color: getContrastColor(annotation.color), strokeWidth: OUTLINE_WIDTH },
    paint => canvas.drawRRect(shape, paint),
  );
  paragraph.paint(
    canvas,
    -paragraph.getMaxWidth() / 2,
    -paragraph.getHeight() / 2,
  );
  canvas.restore();
  paragraph.dispose();
}
