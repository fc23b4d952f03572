import type { Annotation } from '../../domain/annotation';
import {
  createAnnotation,
  moveAnnotation,
  resizeAnnotation,
  setEndPoint,
  type EditSurface,
} from '../../domain/annotationEdits';
import {
  getDistance,
  getEndpoints,
  isLabelKind,
  type Point,
} from '../../domain/annotationGeometry';
import {
  findAnnotationAt,
  findHandleAt,
  getRectDistance,
  isInDragArea,
} from '../../domain/annotationHitTest';
import { COUNT_LIMITS, createLimitError } from '../../domain/limits';
import {
  getAnnotations,
  getSelected,
  getToolColor,
  type AnnotationStore,
} from '../../store/annotationStore';

// In dp, so that they stay finger-sized at every zoom.
const TAP_SLOP = 8;
const HIT_TOLERANCE = 12;
const HANDLE_TOLERANCE = 24;

/** A single finger on the canvas. */
export interface PointerInput {
  phase: 'down' | 'move' | 'up' | 'cancel';
  /** In working-image pixels. */
  point: Point;
  /** Working-image pixels per dp. */
  pixelsPerDp: number;
}

interface PointerHandlerOptions {
  store: AnnotationStore;
  surface: EditSurface;
  createId(): string;
  /** Draws the dragged annotation without a render. Null ends the preview. */
  showPreview(annotation: Annotation | null): void;
  showError(error: unknown): void;
}

/** The dragged annotation for a finger at `point`. */
type Drag = (point: Point) => Annotation;

/**
 * There is no selection mode: a tap selects, a drag on the selected annotation
 * moves or resizes it, and any other drag draws with the current tool.
 */
export function createPointerHandler({
  store,
  surface,
  createId,
  showPreview,
  showError,
}: PointerHandlerOptions): (input: PointerInput) => void {
  const { size } = surface;
  let downInput: PointerInput | null = null;
  let drag: Drag | null = null;

  function createAt(point: Point): Annotation | null {
    const state = store.getState();
    const annotations = getAnnotations(state);
    if (annotations.length >= COUNT_LIMITS.annotationLimit) {
      showError(createLimitError('annotationLimit'));
      return null;
    }
    const fields = {
      id: createId(),
      kind: state.tool,
      color: getToolColor(state),
    };
    return createAnnotation(fields, point, size, annotations);
  }

  function findTarget({ point, pixelsPerDp }: PointerInput): Annotation | null {
    const state = store.getState();
    const tolerance = HIT_TOLERANCE * pixelsPerDp;
    const annotations = getAnnotations(state);
    // A label tool must be able to put a label on a highlight or beside a line.
    const candidates = isLabelKind(state.tool)
      ? annotations.filter(({ kind }) => kind !== 'highlight')
      : annotations;
    const maxDistance = isLabelKind(state.tool) ? tolerance / 2 : tolerance;
    return findAnnotationAt(candidates, point, maxDistance, surface);
  }

  function startDrag(input: PointerInput): Drag | null {
    const { point: start, pixelsPerDp } = input;
    const state = store.getState();
    const getOffset = ({ x, y }: Point): Point => ({
      x: x - start.x,
      y: y - start.y,
    });
    const createMove =
      (annotation: Annotation): Drag =>
      point =>
        moveAnnotation(annotation, getOffset(point), surface);

    const selected = getSelected(state);
    if (selected) {
      const maxDistance = HANDLE_TOLERANCE * pixelsPerDp;
      const handle = findHandleAt(selected, start, maxDistance, surface);
      if (handle) {
        return point =>
          resizeAnnotation(selected, handle, getOffset(point), surface);
      }
      if (isInDragArea(selected, start, HIT_TOLERANCE * pixelsPerDp, surface)) {
        return createMove(selected);
      }
    }
    if (isLabelKind(state.tool)) {
      const target = findTarget(input) ?? createAt(start);
      return target && createMove(target);
    }
    const shape = createAt(start);
    return shape && (point => setEndPoint(shape, point, size));
  }

  function commitAnnotation(annotation: Annotation): void {
    const state = store.getState();
    if (annotation.kind === 'text' && annotation.text === '') {
      state.setTextTarget(annotation);
    } else {
      state.putAnnotation(annotation);
    }
  }

  function finishDrag(annotation: Annotation, pixelsPerDp: number): void {
    const length = getDistance(...getEndpoints(annotation, size));
    const isNew = !getAnnotations(store.getState()).some(
      ({ id }) => id === annotation.id,
    );
    const isCollapsedShape =
      !isLabelKind(annotation.kind) && length < TAP_SLOP * pixelsPerDp;
    if (!(isNew && isCollapsedShape)) {
      commitAnnotation(annotation);
    }
  }

  function handleTap(input: PointerInput): void {
    const state = store.getState();
    const target = findTarget(input);
    const isOnPhoto =
      getRectDistance(input.point, { x: 0, y: 0, ...size }) === 0;
    if (target?.id === state.selectedId && isLabelKind(target.kind)) {
      state.setTextTarget(target);
    } else if (!target && isOnPhoto && isLabelKind(state.tool)) {
      const label = createAt(input.point);
      if (label) {
        commitAnnotation(label);
      }
    } else {
      state.selectAnnotation(target?.id ?? null);
    }
  }

  function handleMove(start: PointerInput, { point }: PointerInput): void {
    if (!drag) {
      if (getDistance(start.point, point) < TAP_SLOP * start.pixelsPerDp) {
        return;
      }
      drag = startDrag(start);
    }
    if (drag) {
      showPreview(drag(point));
    } else {
      downInput = null;
    }
  }

  return input => {
    if (input.phase === 'down') {
      downInput = input;
      drag = null;
      store.getState().hideHint();
      return;
    }
    if (!downInput) {
      return;
    }
    if (input.phase === 'move') {
      handleMove(downInput, input);
      return;
    }
    if (input.phase === 'up' && drag) {
      finishDrag(drag(input.point), input.pixelsPerDp);
    } else if (input.phase === 'up') {
      handleTap(downInput);
    }
    downInput = null;
    showPreview(null);
  };
}
