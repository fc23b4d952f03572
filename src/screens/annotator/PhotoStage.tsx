import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { ErrorState, Spinner } from '../../components/ui';
import type { CanvasLayout } from '../../domain/annotationViewport';
import type { Photo } from '../../domain/photo';
import type { Viewport } from '../../domain/viewport';
import { useServices } from '../../hooks/useServices';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { useWorkingImage } from '../../hooks/useWorkingImage';
import { AnnotationRecorder } from '../../imaging/AnnotationRecorder';
import type { AnnotationStore } from '../../store/annotationStore';
import { loadAnnotations } from '../../usecases/photos/loadAnnotations';
import { AnnotationCanvas } from './AnnotationCanvas';
import { ToolHint } from './ToolHint';

interface PhotoStageProps {
  store: AnnotationStore;
  photo: Photo;
  layout: CanvasLayout;
  viewport: SharedValue<Viewport>;
}

/** Loads one photo with its annotations, and shows it once both are ready. */
export function PhotoStage({
  store,
  photo,
  layout,
  viewport,
}: PhotoStageProps): ReactElement {
  const { t } = useTranslation();
  const { fonts } = useServices();
  const workingImage = useWorkingImage(photo);
  const hasDraft = useStore(store, ({ drafts }) => photo.id in drafts);
  const { data, error, refetch } = useStoredQuery({
    queryKey: ['annotations', photo.id],
    tables: ['photoAnnotations'],
    load: context => loadAnnotations(context, photo.id),
    enabled: !hasDraft,
  });
  const { size, rotation } = layout;
  const recorder = useMemo(
    () => new AnnotationRecorder({ size, rotation, fonts }),
    [fonts, rotation, size],
  );

  useEffect(() => {
    if (data !== undefined) {
      store.getState().openDraft(photo.id, data);
    }
  }, [data, photo.id, store]);

  if (workingImage.error || error) {
    return (
      <ErrorState
        title={t('annotator.loadFailed')}
        error={error ?? workingImage.error}
        onRetry={error ? refetch : workingImage.retry}
      />
    );
  }
  if (!workingImage.image || !hasDraft) {
    return (
      <View style={styles.loading}>
        <Spinner />
      </View>
    );
  }
  return (
    <>
      <AnnotationCanvas
        store={store}
        image={workingImage.image}
        recorder={recorder}
        layout={layout}
        viewport={viewport}
      />
      <ToolHint store={store} />
    </>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
