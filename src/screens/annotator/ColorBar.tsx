import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton, Pressable } from '../../components/ui';
import { isLabelKind } from '../../domain/annotationGeometry';
import {
  getSelected,
  getToolColor,
  type AnnotationStore,
} from '../../store/annotationStore';
import { annotationColors, mediaColors, radius, spacing } from '../../theme';

const COLOR_NAMES = Object.keys(
  annotationColors,
) as (keyof typeof annotationColors)[];

/** The colors, and the actions on the selected annotation. */
export function ColorBar({ store }: { store: AnnotationStore }): ReactElement {
  const { t } = useTranslation();
  const selected = useStore(store, getSelected);
  const toolColor = useStore(store, getToolColor);
  const tool = useStore(store, state => state.tool);
  const { selectColor, setTextTarget, removeAnnotation } = store.getState();
  const isMask = (selected?.kind ?? tool) === 'mask';
  const currentColor = isMask ? null : (selected?.color ?? toolColor);

  return (
    <View style={styles.row}>
      <View
        role="radiogroup"
        aria-label={t('annotator.colorsLabel')}
        style={[styles.colors, isMask && styles.disabled]}
      >
        {COLOR_NAMES.map(name => {
          const color = annotationColors[name];
          const isChecked = color === currentColor;
          return (
            <Pressable
              key={name}
              role="radio"
              aria-label={t(`annotator.colors.${name}`)}
              aria-checked={isChecked}
              disabled={isMask}
              onPress={() => selectColor(color)}
              style={styles.swatch}
            >
              <View style={[styles.ring, isChecked && styles.checkedRing]}>
                <View style={[styles.dot, { backgroundColor: color }]} />
              </View>
            </Pressable>
          );
        })}
      </View>
      {selected && isLabelKind(selected.kind) && (
        <IconButton
          variant="media"
          icon="create-outline"
          label={t(`annotator.editLabel.${selected.kind}`)}
          onPress={() => setTextTarget(selected)}
        />
      )}
      <IconButton
        variant="media"
        icon="trash-outline"
        label={t('common.delete')}
        disabled={!selected}
        onPress={() => selected && removeAnnotation(selected.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingEnd: spacing.sm,
  },
  colors: { flex: 1, flexDirection: 'row' },
  disabled: { opacity: 0.3 },
  swatch: {
    flex: 1,
    maxWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: mediaColors.background,
    borderRadius: radius.full,
  },
  checkedRing: { borderColor: mediaColors.text },
  dot: { width: 30, height: 30, borderRadius: radius.full },
});
