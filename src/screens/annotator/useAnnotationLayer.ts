import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Annotation } from '../../domain/annotation';
import { getHandles, type EditSurface } from '../../domain/annotationEdits';
import { isLabelKind, type Point } from '../../domain/annotationGeometry';
import type { AnnotationRecorder } from '../../imaging/AnnotationRecorder';
import {
  getAnnotations,
  getSelected,
  type AnnotationStore,
} from '../../store/annotationStore';

/** In working-image pixels. */
export interface Selection {
  handles: Point[];
  outline: Point[];
}

const NO_SELECTION: Selection = { handles: [], outline: [] };

function getSelection(
  annotation: Annotation | null,
  surface: EditSurface,
): Selection {
  if (!annotation) {
    return NO_SELECTION;
  }
  const handles = getHandles(annotation, surface);
  if (!isLabelKind(annotation.kind)) {
    return { handles, outline: [] };
  }
  const { x, y, width, height } = surface.getLabelRect(annotation);
  const outline = [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
    { x, y },
  ];
  return { handles, outline };
}

interface AnnotationLayer {
  picture: SharedValue<SkPicture>;
  selection: SharedValue<Selection>;
  /** Shows `dragged` in place of its stored version. Null shows the draft. */
  showPreview(dragged: Annotation | null): void;
}

/** Mirrors the store into shared values, which Skia draws without a render. */
export function useAnnotationLayer(
  store: AnnotationStore,
  recorder: AnnotationRecorder,
): AnnotationLayer {
  // The first frame must not show the photo without its masks.
  const [initialPicture] = useState(() =>
    recorder.recordAnnotations(getAnnotations(store.getState())),
  );
  const picture = useSharedValue(initialPicture);
  const selection = useSharedValue(NO_SELECTION);

  const layer = useMemo<AnnotationLayer>(() => {
    let recordFrame: ((dragged: Annotation) => SkPicture) | null = null;
    function showPreview(dragged: Annotation | null): void {
      const state = store.getState();
      const annotations = getAnnotations(state);
      if (dragged) {
        recordFrame ??= recorder.prepareDrag(annotations, dragged);
        picture.set(recordFrame(dragged));
      } else {
        recordFrame = null;
        picture.set(recorder.recordAnnotations(annotations));
      }
      selection.set(getSelection(dragged ?? getSelected(state), recorder));
    }
    return { picture, selection, showPreview };
  }, [picture, recorder, selection, store]);

  useEffect(
    () =>
      store.subscribe((state, previous) => {
        const hasChanged =
          getAnnotations(state) !== getAnnotations(previous) ||
          state.selectedId !== previous.selectedId;
        // Another photo gets a canvas of its own.
        if (hasChanged && state.photoId === previous.photoId) {
          layer.showPreview(null);
        }
      }),
    [layer, store],
  );

  return layer;
}
