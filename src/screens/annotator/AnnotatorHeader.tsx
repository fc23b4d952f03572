import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, IconButton, Text } from '../../components/ui';
import { getDraft, type AnnotationStore } from '../../store/annotationStore';
import { mediaColors, sizes, spacing } from '../../theme';

interface AnnotatorHeaderProps {
  store: AnnotationStore;
  photoIndex: number;
  photoCount: number;
  isSaving: boolean;
  onClose(): void;
  onSave(): void;
}

export function AnnotatorHeader({
  store,
  photoIndex,
  photoCount,
  isSaving,
  onClose,
  onSave,
}: AnnotatorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const canUndo = useStore(store, state => !!getDraft(state)?.past.length);
  const canRedo = useStore(store, state => !!getDraft(state)?.future.length);
  const { undoEdit, redoEdit } = store.getState();
  const position = { number: photoIndex + 1, total: photoCount };

  return (
    <View style={styles.row}>
      <IconButton
        variant="media"
        icon="close"
        label={t('common.close')}
        onPress={onClose}
      />
      <View style={styles.title}>
        {photoIndex >= 0 && (
          <Text
            role="heading"
            aria-label={t('annotator.positionLabel', position)}
            variant="headline"
            align="center"
            color={mediaColors.text}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
          >
            {t('annotator.position', position)}
          </Text>
        )}
      </View>
      <IconButton
        variant="media"
        icon="arrow-undo"
        label={t('annotator.undo')}
        disabled={!canUndo}
        onPress={() => undoEdit()}
      />
      <IconButton
        variant="media"
        icon="arrow-redo"
        label={t('annotator.redo')}
        disabled={!canRedo}
        onPress={() => redoEdit()}
      />
      <Button
        size="small"
        label={t('common.save')}
        loading={isSaving}
        onPress={onSave}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.appBar,
    paddingVertical: 6,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1, minWidth: 44 },
  save: { flexShrink: 1, paddingHorizontal: spacing.md },
});
