import {
  Skia,
  type SkCanvas,
  type SkPicture,
} from '@shopify/react-native-skia';
import type { Annotation } from '../domain/annotation';
import type { EditSurface } from '../domain/annotationEdits';
import { compareDrawingOrder, type Rect } from '../domain/annotationGeometry';
import type { Size } from '../domain/photoGeometry';
import { measureLabel } from './annotationLabels';
import { drawAnnotations, type AnnotationSurface } from './drawAnnotations';

/**
 * Records the annotator's pictures. Annotations are immutable, so each one is
 * drawn and measured once.
 *
 * The pictures are left to the garbage collector: the UI thread reads them
 * later than this thread replaces them, and they hold no pixels.
 */
export class AnnotationRecorder implements EditSurface {
  readonly size: Size;
  private readonly surface: AnnotationSurface;
  private readonly pictures = new WeakMap<Annotation, SkPicture>();
  private readonly labelRects = new WeakMap<Annotation, Rect>();

  constructor(surface: AnnotationSurface) {
    this.surface = surface;
    this.size = surface.size;
  }

  readonly getLabelRect = (label: Annotation): Rect => {
    const rect =
      this.labelRects.get(label) ?? measureLabel(label, this.surface);
    this.labelRects.set(label, rect);
    return rect;
  };

  recordAnnotations(annotations: Annotation[]): SkPicture {
    const pictures = [...annotations]
      .sort(compareDrawingOrder)
      .map(annotation => this.getPicture(annotation));
    return this.recordPicture(canvas =>
      pictures.forEach(picture => canvas.drawPicture(picture)),
    );
  }

  /**
   * Returns a function that records one frame of a drag of `dragged`, at a cost
   * that does not depend on the number of `annotations`.
   */
  prepareDrag(
    annotations: Annotation[],
    dragged: Annotation,
  ): (current: Annotation) => SkPicture {
    const others = annotations.filter(({ id }) => id !== dragged.id);
    const isBelow = (other: Annotation): boolean =>
      compareDrawingOrder(other, dragged) < 0;
    const below = this.recordAnnotations(others.filter(isBelow));
    const above = this.recordAnnotations(others.filter(each => !isBelow(each)));
    return current =>
      this.recordPicture(canvas => {
        canvas.drawPicture(below);
        drawAnnotations(canvas, [current], this.surface);
        canvas.drawPicture(above);
      });
  }

  private getPicture(annotation: Annotation): SkPicture {
    const picture =
      this.pictures.get(annotation) ??
      this.recordPicture(canvas =>
        drawAnnotations(canvas, [annotation], this.surface),
      );
    this.pictures.set(annotation, picture);
    return picture;
  }

  private recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
    const recorder = Skia.PictureRecorder();
    draw(recorder.beginRecording({ x: 0, y: 0, ...this.size }));
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
  }
}
