import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { IconButton } from '../../components/ui';
import { getEndpoints } from '../../domain/annotationGeometry';
import {
  measurePinch,
  toScreenPoint,
  transformViewport,
  type CanvasLayout,
} from '../../domain/annotationViewport';
import type { Photo } from '../../domain/photo';
import { MAX_ZOOM, type Viewport } from '../../domain/viewport';
import {
  getDraft,
  getSelected,
  type AnnotationStore,
} from '../../store/annotationStore';
import { spacing } from '../../theme';
import { AnnotationListSheet } from './AnnotationListSheet';

const ZOOM_STEP = 2;

interface ViewControlsProps {
  store: AnnotationStore;
  photos: Photo[];
  photoIndex: number;
  /** Null until the canvas has been measured. */
  layout: CanvasLayout | null;
  viewport: SharedValue<Viewport>;
}

/** Paging, zoom without a pinch, and the list of annotations. */
export function ViewControls({
  store,
  photos,
  photoIndex,
  layout,
  viewport,
}: ViewControlsProps): ReactElement {
  const { t } = useTranslation();
  const hasDraft = useStore(store, state => getDraft(state) !== undefined);
  const [showsList, setShowsList] = useState(false);
  const [zoomLimit, setZoomLimit] = useState<number | null>(1);
  const { showPhoto } = store.getState();

  useAnimatedReaction(
    () => {
      const { zoom } = viewport.get();
      return zoom === 1 || zoom === MAX_ZOOM ? zoom : null;
    },
    (limit, previousLimit) => {
      if (limit !== previousLimit) {
        scheduleOnRN(setZoomLimit, limit);
      }
    },
  );

  /** Centers the selected annotation, which replaces panning. */
  function changeZoom(factor: number): void {
    if (!layout) {
      return;
    }
    const current = viewport.get();
    const selected = getSelected(store.getState());
    const { width, height } = layout.canvasSize;
    const to = { x: width / 2, y: height / 2 };
    const focus = selected && measurePinch(getEndpoints(selected, layout.size));
    const from = focus ? toScreenPoint(focus, layout, current) : to;
    viewport.set(transformViewport(current, layout, { from, to, factor }));
  }

  return (
    <View style={styles.row}>
      {photos.length > 1 && (
        <>
          <IconButton
            variant="media"
            icon="chevron-back"
            label={t('annotator.previousPhoto')}
            disabled={photoIndex === 0}
            onPress={() => showPhoto(photos[photoIndex - 1].id)}
          />
          <IconButton
            variant="media"
            icon="chevron-forward"
            label={t('annotator.nextPhoto')}
            disabled={photoIndex === photos.length - 1}
            onPress={() => showPhoto(photos[photoIndex + 1].id)}
          />
        </>
      )}
      <View style={styles.spacer} />
      <IconButton
        variant="media"
        icon="remove"
        label={t('annotator.zoomOut')}
        disabled={zoomLimit === 1}
        onPress={() => changeZoom(1 / ZOOM_STEP)}
      />
      <IconButton
        variant="media"
        icon="add"
        label={t('annotator.zoomIn')}
        disabled={zoomLimit === MAX_ZOOM}
        onPress={() => changeZoom(ZOOM_STEP)}
      />
      <IconButton
        variant="media"
        icon="list"
        label={t('annotator.list.title')}
        disabled={!hasDraft}
        onPress={() => setShowsList(true)}
      />
      {showsList && (
        <AnnotationListSheet
          store={store}
          onClose={() => setShowsList(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.sm },
  spacer: { flex: 1 },
});
