import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState, IconButton, ListRow, Sheet } from '../../components/ui';
import type { Annotation } from '../../domain/annotation';
import { isLabelKind } from '../../domain/annotationGeometry';
import {
  getAnnotations,
  type AnnotationStore,
} from '../../store/annotationStore';
import { spacing } from '../../theme';
import { ToolIcon } from './ToolIcon';

interface AnnotationListSheetProps {
  store: AnnotationStore;
  onClose(): void;
}

/** Reaches every annotation without the canvas, also one under a mask. */
export function AnnotationListSheet({
  store,
  onClose,
}: AnnotationListSheetProps): ReactElement {
  const { t } = useTranslation();
  const annotations = useStore(store, getAnnotations);
  const { selectAnnotation, setTextTarget, removeAnnotation } =
    store.getState();

  const kindCounts = new Map<string, number>();
  function getName({ kind, number }: Annotation): string {
    const ordinal = (kindCounts.get(kind) ?? 0) + 1;
    kindCounts.set(kind, ordinal);
    return t(`annotator.names.${kind}`, { number: number ?? ordinal });
  }

  return (
    <Sheet title={t('annotator.list.title')} padded={false} onClose={onClose}>
      {annotations.length === 0 && (
        <EmptyState
          compact
          icon="brush-outline"
          title={t('annotator.list.emptyTitle')}
          message={t('annotator.list.emptyMessage')}
        />
      )}
      {annotations.map(annotation => {
        const { id, kind, color, text } = annotation;
        const name = getName(annotation);
        return (
          <View key={id} style={styles.row}>
            <ListRow
              title={name}
              subtitle={text}
              leading={
                <ToolIcon
                  kind={kind}
                  color={kind === 'mask' ? undefined : color}
                />
              }
              chevron={false}
              style={styles.name}
              onPress={() => {
                selectAnnotation(id);
                onClose();
              }}
            />
            {isLabelKind(kind) && (
              <IconButton
                icon="create-outline"
                label={t('annotator.list.edit', { name })}
                onPress={() => setTextTarget(annotation)}
              />
            )}
            <IconButton
              icon="trash-outline"
              tone="danger"
              label={t('annotator.list.delete', { name })}
              onPress={() => removeAnnotation(id)}
            />
          </View>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  name: { flex: 1 },
});
