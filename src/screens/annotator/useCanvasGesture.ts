import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../domain/annotationGeometry';
import {
  getScreenScale,
  measurePinch,
  toPhotoPoint,
  transformViewport,
  type CanvasLayout,
  type Pinch,
} from '../../domain/annotationViewport';
import type { Viewport } from '../../domain/viewport';
import type { PointerInput } from './createPointerHandler';

/**
 * Two fingers change `viewport` on the UI thread. A single finger is passed to
 * `handlePointer` on the JavaScript thread, until a second finger cancels it.
 */
export function useCanvasGesture(
  layout: CanvasLayout,
  viewport: SharedValue<Viewport>,
  handlePointer: (input: PointerInput) => void,
): PanGesture {
  const isDrawing = useSharedValue(false);
  const previousPinch = useSharedValue<Pinch | null>(null);

  function sendInput(phase: PointerInput['phase'], touch: Point): void {
    'worklet';
    scheduleOnRN(handlePointer, {
      phase,
      point: toPhotoPoint(touch, layout, viewport.get()),
      pixelsPerDp: 1 / getScreenScale(layout, viewport.get().zoom),
    });
  }

  function stopDrawing(phase: 'up' | 'cancel', touch: Point): void {
    'worklet';
    // The pinch's center jumps when the number of fingers changes.
    previousPinch.set(null);
    if (isDrawing.get()) {
      isDrawing.set(false);
      sendInput(phase, touch);
    }
  }

  return usePanGesture({
    minDistance: 0,
    onTouchesDown: ({ allTouches }) => {
      'worklet';
      if (allTouches.length === 1) {
        isDrawing.set(true);
        sendInput('down', allTouches[0]);
      } else {
        stopDrawing('cancel', allTouches[0]);
        previousPinch.set(measurePinch(allTouches));
      }
    },
    onTouchesMove: ({ allTouches }) => {
      'worklet';
      if (isDrawing.get()) {
        sendInput('move', allTouches[0]);
        return;
      }
      const to = measurePinch(allTouches);
      const from = previousPinch.get() ?? to;
      const factor = to.span / from.span;
      viewport.set(
        transformViewport(viewport.get(), layout, { from, to, factor }),
      );
      previousPinch.set(to);
    },
    onTouchesUp: ({ changedTouches }) => {
      'worklet';
      stopDrawing('up', changedTouches[0]);
    },
    onFinalize: () => {
      'worklet';
      stopDrawing('cancel', { x: 0, y: 0 });
    },
  });
}
