import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import {
  DirectionView,
  EmptyState,
  QueryBoundary,
  useShowError,
  useUnsavedChangesGuard,
} from '../../components/ui';
import { useAppContext } from '../../hooks/useAppContext';
import { useRecordDetail } from '../../hooks/useRecordDetail';
import type { ScreenProps } from '../../navigation/routes';
import {
  createAnnotationStore,
  getPendingSaves,
  hasUnsavedChanges,
} from '../../store/annotationStore';
import { mediaColors } from '../../theme';
import { saveAnnotations } from '../../usecases/photos/saveAnnotations';
import { AnnotatorHeader } from './AnnotatorHeader';
import { AnnotatorWorkspace } from './AnnotatorWorkspace';

export function PhotoAnnotatorScreen({
  navigation,
  route,
}: ScreenProps<'PhotoAnnotator'>): ReactElement {
  const { recordId } = route.params;
  const { t } = useTranslation();
  const context = useAppContext();
  const insets = useSafeAreaInsets();
  const showError = useShowError();
  const detailQuery = useRecordDetail(recordId);
  const [store] = useState(() => createAnnotationStore(route.params.photoId));
  const [isSaving, setIsSaving] = useState(false);
  const currentId = useStore(store, state => state.photoId);
  const photos = detailQuery.data?.photos ?? [];
  const photoIndex = photos.findIndex(({ id }) => id === currentId);

  /** After a failure, the photos that were not saved keep their drafts. */
  async function saveDrafts(): Promise<boolean> {
    setIsSaving(true);
    try {
      const state = store.getState();
      for (const { photoId, annotations } of getPendingSaves(state)) {
        await saveAnnotations(context, { id: photoId, recordId }, annotations);
        state.markSaved(photoId, annotations);
      }
      return true;
    } catch (error) {
      showError(error);
      setIsSaving(false);
      return false;
    }
  }

  const allowLeaving = useUnsavedChangesGuard(
    useStore(store, hasUnsavedChanges),
    saveDrafts,
  );

  async function saveAndClose(): Promise<void> {
    if (await saveDrafts()) {
      allowLeaving();
      navigation.goBack();
    }
  }

  return (
    <DirectionView
      direction="ltr"
      style={[
        styles.screen,
        isSaving && styles.locked,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <AnnotatorHeader
        store={store}
        photoIndex={photoIndex}
        photoCount={photos.length}
        isSaving={isSaving}
        onClose={() => navigation.goBack()}
        onSave={saveAndClose}
      />
      <QueryBoundary query={detailQuery} skeleton={null}>
        {() =>
          photoIndex === -1 ? (
            <EmptyState icon="image-outline" title={t('errors.notFound')} />
          ) : (
            <AnnotatorWorkspace
              store={store}
              photos={photos}
              photoIndex={photoIndex}
            />
          )
        }
      </QueryBoundary>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: mediaColors.background },
  locked: { pointerEvents: 'none' },
});
