import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components/ui';
import {
  getAnnotations,
  type AnnotationStore,
} from '../../store/annotationStore';
import { mediaColors, radius, spacing } from '../../theme';

/** Explains a tool that this photo has no mark of, until the next touch. */
export function ToolHint({
  store,
}: {
  store: AnnotationStore;
}): ReactElement | null {
  const { t } = useTranslation();
  const tool = useStore(store, state => state.tool);
  const isVisible = useStore(
    store,
    state =>
      state.showsHint &&
      !getAnnotations(state).some(({ kind }) => kind === state.tool),
  );
  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.hint}>
      <Text
        variant="label"
        align="center"
        color={mediaColors.text}
        maxFontSizeMultiplier={1.5}
      >
        {t(`annotator.hints.${tool}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: 'center',
    maxWidth: 280,
    marginTop: 'auto',
    marginBottom: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: mediaColors.scrim,
    pointerEvents: 'none',
  },
});
