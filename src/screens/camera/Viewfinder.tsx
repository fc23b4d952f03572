import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Pressable, Text } from '../../components/ui';
import type { Photo } from '../../domain/photo';
import type { Size } from '../../domain/photoGeometry';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import type {
  CameraCapabilities,
  CameraViewProps,
} from '../../services/camera';
import { mediaColors, radius, spacing } from '../../theme';
import { EarlierPhotoOverlay } from './EarlierPhotoOverlay';

const FOCUS_FRAME_SIZE = 72;
const FOCUS_FRAME_DURATION_MS = 1500;
const ZOOM_STEPS = [1, 2, 4];

interface ViewfinderProps {
  size: Size;
  camera: Omit<CameraViewProps, 'zoom' | 'focusPoint'>;
  /** Null until the camera is ready. */
  capabilities: CameraCapabilities | null;
  overlayPhoto: Photo | null;
}

/** The camera preview, with pinch to zoom and tap to focus. */
export function Viewfinder({
  size,
  camera,
  capabilities,
  overlayPhoto,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const { CameraView } = useServices();
  const { minZoom = 1, maxZoom = 1 } = capabilities ?? {};
  const [zoom, setZoom] = useState(1);
  const [focusPoint, setFocusPoint] =
    useState<CameraViewProps['focusPoint']>(null);
  const [isFocusFrameVisible, setIsFocusFrameVisible] = useState(false);

  const gesture = useCompetingGestures(
    usePinchGesture({
      runOnJS: true,
      onUpdate: ({ scaleChange }) =>
        setZoom(current =>
          Math.min(maxZoom, Math.max(minZoom, current * scaleChange)),
        ),
    }),
    useTapGesture({
      runOnJS: true,
      onActivate: ({ x, y }) => {
        setFocusPoint({ x, y });
        setIsFocusFrameVisible(true);
      },
    }),
  );

  useEffect(() => {
    const timer = setTimeout(
      () => setIsFocusFrameVisible(false),
      FOCUS_FRAME_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [focusPoint]);

  const zoomText = t('camera.zoomFactor', {
    factor: formatDecimal(zoom, Number.isInteger(zoom) ? 0 : 1),
  });

  return (
    <View style={[styles.viewfinder, size]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={size}>
          <CameraView {...camera} zoom={zoom} focusPoint={focusPoint} />
        </View>
      </GestureDetector>
      {overlayPhoto && <EarlierPhotoOverlay photo={overlayPhoto} size={size} />}
      {focusPoint && isFocusFrameVisible && (
        <View
          style={[
            styles.focusFrame,
            {
              start: focusPoint.x - FOCUS_FRAME_SIZE / 2,
              top: focusPoint.y - FOCUS_FRAME_SIZE / 2,
            },
          ]}
        />
      )}
      {maxZoom >= ZOOM_STEPS[1] && (
        <Pressable
          aria-label={t('common.labelWithValue', {
            label: t('camera.zoom'),
            value: zoomText,
          })}
          onPress={() =>
            setZoom(
              ZOOM_STEPS.find(step => step > zoom && step <= maxZoom) ?? 1,
            )
          }
          style={styles.zoomButton}
        >
          <Text
            variant="detailStrong"
            color={mediaColors.text}
            maxFontSizeMultiplier={1.5}
          >
            {zoomText}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { overflow: 'hidden', backgroundColor: mediaColors.control },
  focusFrame: {
    position: 'absolute',
    width: FOCUS_FRAME_SIZE,
    height: FOCUS_FRAME_SIZE,
    borderWidth: 2,
    borderColor: mediaColors.active,
    borderRadius: radius.sm,
    pointerEvents: 'none',
  },
  zoomButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: mediaColors.scrim,
  },
});
