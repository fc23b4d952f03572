import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DirectionView, Text } from '../../components/ui';
import type { Point } from '../../domain/annotationGeometry';
import { SIGNATURE_VIEW_BOX } from '../../domain/signature';
import {
  addStrokePoint,
  finishStroke,
  NO_STROKES,
} from '../../domain/signatureStrokes';
import {
  createThemedStyles,
  radius,
  signatureColors,
  spacing,
} from '../../theme';

const STROKE_WIDTH = 4.5;

/** A valid path that draws nothing. */
const EMPTY_PATH_DATA = 'M0 0';

interface SignaturePadProps {
  /** Setting it to an empty string clears the pad. */
  strokesSvg: string;
  hasError: boolean;
  /** Called after each stroke. */
  onChange(strokesSvg: string): void;
}

/** Follows the finger on the UI thread. */
export function SignaturePad({
  strokesSvg,
  hasError,
  onChange,
}: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [scale, setScale] = useState(1);
  const strokes = useSharedValue(NO_STROKES);
  const path = useDerivedValue(
    () => finishStroke(strokes.get()).pathData || EMPTY_PATH_DATA,
  );

  useEffect(() => {
    if (strokesSvg === '') {
      strokes.set(NO_STROKES);
    }
  }, [strokes, strokesSvg]);

  function addSample({ x, y }: Point): void {
    'worklet';
    strokes.set(addStrokePoint(strokes.get(), { x: x / scale, y: y / scale }));
  }

  // Activating at once keeps the surrounding scroll view from taking the touch.
  const gesture = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    onBegin: addSample,
    onUpdate: addSample,
    onFinalize: () => {
      'worklet';
      strokes.set(finishStroke(strokes.get()));
      scheduleOnRN(onChange, strokes.get().pathData);
    },
  });

  return (
    <DirectionView
      direction="ltr"
      style={[styles.frame, hasError && styles.errorFrame]}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('signature.pad.label')}
          style={styles.paper}
          onLayout={({ nativeEvent: { layout } }) =>
            setScale(layout.width / SIGNATURE_VIEW_BOX.width)
          }
        >
          <View style={styles.baseline}>
            <Text
              variant="detail"
              align="center"
              color={signatureColors.hint}
              maxFontSizeMultiplier={1.3}
            >
              {t('signature.pad.hint')}
            </Text>
          </View>
          <Canvas style={styles.canvas}>
            <Group transform={[{ scale }]}>
              <Path
                path={path}
                style="stroke"
                color={signatureColors.ink}
                strokeWidth={STROKE_WIDTH}
                strokeCap="round"
                strokeJoin="round"
              />
            </Group>
          </Canvas>
        </View>
      </GestureDetector>
    </DirectionView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.md,
    backgroundColor: signatureColors.paper,
    overflow: 'hidden',
  },
  errorFrame: { borderColor: colors.dangerText },
  paper: { aspectRatio: SIGNATURE_VIEW_BOX.width / SIGNATURE_VIEW_BOX.height },
  baseline: {
    position: 'absolute',
    top: '76%',
    start: spacing.xl,
    end: spacing.xl,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: signatureColors.baseline,
  },
  canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
}));
