import {
  Canvas,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Picture,
  type SkImage,
} from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { useShowError } from '../../components/ui';
import {
  getScreenScale,
  toScreenPoint,
  type CanvasLayout,
} from '../../domain/annotationViewport';
import type { Viewport } from '../../domain/viewport';
import { useIdFactory } from '../../hooks/useIdFactory';
import type { AnnotationRecorder } from '../../imaging/AnnotationRecorder';
import type { AnnotationStore } from '../../store/annotationStore';
import { createPointerHandler } from './createPointerHandler';
import { SelectionOverlay } from './SelectionOverlay';
import { useAnnotationLayer } from './useAnnotationLayer';
import { useCanvasGesture } from './useCanvasGesture';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

interface AnnotationCanvasProps {
  store: AnnotationStore;
  image: SkImage;
  recorder: AnnotationRecorder;
  layout: CanvasLayout;
  viewport: SharedValue<Viewport>;
}

export function AnnotationCanvas({
  store,
  image,
  recorder,
  layout,
  viewport,
}: AnnotationCanvasProps): ReactElement {
  const { t } = useTranslation();
  const createId = useIdFactory();
  const showError = useShowError();
  const { picture, selection, showPreview } = useAnnotationLayer(
    store,
    recorder,
  );
  const handlePointer = useMemo(
    () =>
      createPointerHandler({
        store,
        surface: recorder,
        createId,
        showPreview,
        showError,
      }),
    [createId, recorder, showError, showPreview, store],
  );
  const gesture = useCanvasGesture(layout, viewport, handlePointer);

  const transform = useDerivedValue(() => {
    const origin = toScreenPoint({ x: 0, y: 0 }, layout, viewport.get());
    return [
      { translateX: origin.x },
      { translateY: origin.y },
      { scale: getScreenScale(layout, viewport.get().zoom) },
      { rotate: (layout.rotation * Math.PI) / 180 },
    ];
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('annotator.canvas')}
        accessibilityHint={t('annotator.canvasHint')}
        style={StyleSheet.absoluteFill}
      >
        <Canvas style={styles.canvas}>
          <Group transform={transform}>
            <Image
              image={image}
              fit="fill"
              sampling={SAMPLING}
              x={0}
              y={0}
              {...layout.size}
            />
            <Picture picture={picture} />
          </Group>
          <SelectionOverlay
            selection={selection}
            layout={layout}
            viewport={viewport}
          />
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' },
});
