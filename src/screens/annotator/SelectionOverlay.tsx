import { Points } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import {
  toScreenPoint,
  type CanvasLayout,
} from '../../domain/annotationViewport';
import type { Viewport } from '../../domain/viewport';
import { mediaColors } from '../../theme';
import type { Selection } from './useAnnotationLayer';

const HANDLE_DIAMETER = 18;
const HANDLE_BORDER_WIDTH = 3;

interface SelectionOverlayProps {
  selection: SharedValue<Selection>;
  layout: CanvasLayout;
  viewport: SharedValue<Viewport>;
}

/** Drawn in screen coordinates, so that handles keep their size when zoomed. */
export function SelectionOverlay({
  selection,
  layout,
  viewport,
}: SelectionOverlayProps): ReactElement {
  const outline = useDerivedValue(() =>
    selection
      .get()
      .outline.map(point => toScreenPoint(point, layout, viewport.get())),
  );
  const handles = useDerivedValue(() =>
    selection
      .get()
      .handles.map(point => toScreenPoint(point, layout, viewport.get())),
  );
  const { handleBorder, handleFill } = mediaColors;
  const strokes = [
    [outline, 'polygon', handleFill, 3.5],
    [outline, 'polygon', handleBorder, 2],
    [handles, 'points', handleBorder, HANDLE_DIAMETER],
    [handles, 'points', handleFill, HANDLE_DIAMETER - 2 * HANDLE_BORDER_WIDTH],
  ] as const;

  return (
    <>
      {strokes.map(([points, mode, color, strokeWidth]) => (
        <Points
          key={strokeWidth}
          points={points}
          mode={mode}
          color={color}
          strokeWidth={strokeWidth}
          strokeCap="round"
        />
      ))}
    </>
  );
}
