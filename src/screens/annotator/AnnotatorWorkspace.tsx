import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Banner } from '../../components/ui';
import type { Photo } from '../../domain/photo';
import { getWorkingSize, type Size } from '../../domain/photoGeometry';
import { FITTED_VIEWPORT } from '../../domain/viewport';
import { getDraft, type AnnotationStore } from '../../store/annotationStore';
import { spacing } from '../../theme';
import { ColorBar } from './ColorBar';
import { LabelTextDialog } from './LabelTextDialog';
import { PhotoStage } from './PhotoStage';
import { ToolBar } from './ToolBar';
import { ViewControls } from './ViewControls';

interface AnnotatorWorkspaceProps {
  store: AnnotationStore;
  photos: Photo[];
  photoIndex: number;
}

export function AnnotatorWorkspace({
  store,
  photos,
  photoIndex,
}: AnnotatorWorkspaceProps): ReactElement {
  const { t } = useTranslation();
  const photo = photos[photoIndex];
  const isUnreadable = useStore(store, state => getDraft(state)?.isUnreadable);
  const textTarget = useStore(store, state => state.textTarget);
  const [canvasSize, setCanvasSize] = useState<Size | null>(null);
  const viewport = useSharedValue(FITTED_VIEWPORT);

  const { width, height, rotation } = photo;
  const size = useMemo(
    () => getWorkingSize({ width, height }),
    [width, height],
  );
  const layout = useMemo(
    () => canvasSize && { canvasSize, size, rotation },
    [canvasSize, rotation, size],
  );

  useEffect(() => viewport.set(FITTED_VIEWPORT), [photo.id, viewport]);

  return (
    <>
      {isUnreadable && (
        <ScrollView style={styles.banner}>
          <Banner
            variant="warning"
            title={t('annotator.unreadable.title')}
            message={t('annotator.unreadable.message')}
          />
        </ScrollView>
      )}
      <View
        style={styles.stage}
        onLayout={({ nativeEvent: { layout: frame } }) =>
          setCanvasSize({ width: frame.width, height: frame.height })
        }
      >
        {layout && (
          <PhotoStage
            key={photo.id}
            store={store}
            photo={photo}
            layout={layout}
            viewport={viewport}
          />
        )}
      </View>
      <View style={styles.controls}>
        <ViewControls
          store={store}
          photos={photos}
          photoIndex={photoIndex}
          layout={layout}
          viewport={viewport}
        />
        <ColorBar store={store} />
        <ToolBar store={store} />
      </View>
      {textTarget && (
        <LabelTextDialog key={textTarget.id} store={store} label={textTarget} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Large text must leave room for the photo.
  banner: {
    flexGrow: 0,
    maxHeight: '22%',
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
  },
  stage: { flex: 1, overflow: 'hidden' },
  controls: { gap: spacing.sm, paddingVertical: spacing.sm },
});
