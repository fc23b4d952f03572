import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '../../components/ui';
import type { Size } from '../../domain/photoGeometry';
import { MOTION_DURATION_MS, spacing } from '../../theme';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 2.5;
const TAP_TOLERANCE = 12;
const SWIPE_DISTANCE = 70;
/** A flick counts with the distance that it would travel in this time. */
const SWIPE_PROJECTION_SECONDS = 0.1;

interface Viewport {
  scale: number;
  x: number;
  y: number;
}

const FITTED: Viewport = { scale: 1, x: 0, y: 0 };
const TIMING = { duration: MOTION_DURATION_MS };

interface ZoomSurfaceProps {
  frameSize: Size;
  /** The content's size at scale 1. */
  contentSize: Size;
  /** The accessible name of the content. */
  label: string;
  /** Called only at scale 1. `direction` is the sign of the finger's travel. */
  onSwipe(direction: number): void;
  children: ReactNode;
}

export function ZoomSurface({
  frameSize,
  contentSize,
  label,
  onSwipe,
  children,
}: ZoomSurfaceProps): ReactElement {
  const { t } = useTranslation();
  const viewport = useSharedValue({ ...FITTED });
  const isSwiping = useSharedValue(false);
  const [isZoomed, setIsZoomed] = useState(false);

  /** Keeps the content's edges from moving inside the frame. */
  function constrainViewport({ scale, x, y }: Viewport): Viewport {
    'worklet';
    const maxX = Math.max(0, contentSize.width * scale - frameSize.width) / 2;
    const maxY = Math.max(0, contentSize.height * scale - frameSize.height) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** The point at `focalX`, `focalY` in the frame stays under the finger. */
  function zoomAround(scale: number, focalX: number, focalY: number): Viewport {
    'worklet';
    const current = viewport.value;
    const ratio = scale / current.scale;
    const offsetX = focalX - frameSize.width / 2;
    const offsetY = focalY - frameSize.height / 2;
    return constrainViewport({
      scale,
      x: offsetX - (offsetX - current.x) * ratio,
      y: offsetY - (offsetY - current.y) * ratio,
    });
  }

  function toggleZoom(focalX: number, focalY: number): void {
    'worklet';
    const scale = viewport.value.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
    viewport.value = withTiming(
      { ...zoomAround(scale, focalX, focalY) },
      TIMING,
    );
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      isSwiping.value = false;
      const scale = clamp(viewport.value.scale * scaleChange, 1, MAX_SCALE);
      viewport.value = zoomAround(scale, focalX, focalY);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onActivate: () => {
      'worklet';
      isSwiping.value = viewport.value.scale === 1;
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = viewport.value;
      viewport.value = isSwiping.value
        ? { scale, x: x + changeX, y }
        : constrainViewport({ scale, x: x + changeX, y: y + changeY });
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      if (!isSwiping.value) {
        return;
      }
      viewport.value = withTiming({ ...FITTED }, TIMING);
      const distance = translationX + velocityX * SWIPE_PROJECTION_SECONDS;
      if (!canceled && Math.abs(distance) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, Math.sign(distance));
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: TAP_TOLERANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      toggleZoom(x, y);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  useAnimatedReaction(
    () => viewport.value.scale > 1,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setIsZoomed, current);
      }
    },
  );
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.value;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          style={styles.surface}
        >
          <Animated.View style={[contentSize, transformStyle]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        variant="media"
        icon={isZoomed ? 'contract-outline' : 'expand-outline'}
        label={
          isZoomed ? t('photos.viewer.zoomOut') : t('photos.viewer.zoomIn')
        }
        onPress={() => toggleZoom(frameSize.width / 2, frameSize.height / 2)}
        style={styles.zoomButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  surface: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  zoomButton: { position: 'absolute', end: spacing.gutter, bottom: spacing.sm },
});
