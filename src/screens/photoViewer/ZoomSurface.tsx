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
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '../../components/ui';
import type { Size } from '../../domain/photoGeometry';
import {
  constrainViewport,
  FITTED_VIEWPORT,
  zoomViewport,
  type Viewport,
} from '../../domain/viewport';
import { MOTION_DURATION_MS, spacing } from '../../theme';

const DOUBLE_TAP_ZOOM = 2.5;
const TAP_TOLERANCE = 12;
const SWIPE_DISTANCE = 70;
/** A flick counts with the distance that it would travel in this time. */
const SWIPE_PROJECTION_SECONDS = 0.1;

const TIMING = { duration: MOTION_DURATION_MS };

interface ZoomSurfaceProps {
  frameSize: Size;
  /** The content's size at zoom 1. */
  contentSize: Size;
  /** The accessible name of the content. */
  label: string;
  /** Called only at zoom 1. `direction` is the sign of the finger's travel. */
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
  const viewport = useSharedValue({ ...FITTED_VIEWPORT });
  const isSwiping = useSharedValue(false);
  const [isZoomed, setIsZoomed] = useState(false);
  const bounds = { frameSize, contentSize, edgeMargin: 0 };

  /** The point at `focalX`, `focalY` in the frame stays under the finger. */
  function zoomAround(zoom: number, focalX: number, focalY: number): Viewport {
    'worklet';
    const point = { x: focalX, y: focalY };
    return zoomViewport(viewport.value, bounds, {
      from: point,
      to: point,
      zoom,
    });
  }

  function toggleZoom(focalX: number, focalY: number): void {
    'worklet';
    const zoom = viewport.value.zoom > 1 ? 1 : DOUBLE_TAP_ZOOM;
    viewport.value = withTiming(
      { ...zoomAround(zoom, focalX, focalY) },
      TIMING,
    );
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      isSwiping.value = false;
      const zoom = viewport.value.zoom * scaleChange;
      viewport.value = zoomAround(zoom, focalX, focalY);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onActivate: () => {
      'worklet';
      isSwiping.value = viewport.value.zoom === 1;
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { zoom, x, y } = viewport.value;
      viewport.value = isSwiping.value
        ? { zoom, x: x + changeX, y }
        : constrainViewport({ zoom, x: x + changeX, y: y + changeY }, bounds);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      if (!isSwiping.value) {
        return;
      }
      viewport.value = withTiming({ ...FITTED_VIEWPORT }, TIMING);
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
    () => viewport.value.zoom > 1,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setIsZoomed, current);
      }
    },
  );
  const transformStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = viewport.value;
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: zoom }],
    };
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
