import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Pressable, Text } from '../../components/ui';
import { ANNOTATION_KINDS } from '../../domain/annotation';
import type { AnnotationStore } from '../../store/annotationStore';
import { createThemedStyles, mediaColors, radius, spacing } from '../../theme';
import { ToolIcon } from './ToolIcon';

/** Scrolls only when long or large labels do not fit. */
export function ToolBar({ store }: { store: AnnotationStore }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const tool = useStore(store, state => state.tool);

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      style={styles.scrollView}
      contentContainerStyle={styles.fill}
    >
      <View
        role="toolbar"
        aria-label={t('annotator.toolsLabel')}
        style={[styles.fill, styles.row]}
      >
        {ANNOTATION_KINDS.map(kind => (
          <Pressable
            key={kind}
            aria-label={t(`annotator.tools.${kind}`)}
            aria-pressed={kind === tool}
            // Android and iOS have no pressed state for a button.
            accessibilityState={{ selected: kind === tool }}
            onPress={() => store.getState().selectTool(kind)}
            style={[styles.tool, kind === tool && styles.selectedTool]}
          >
            <ToolIcon kind={kind} />
            <Text
              variant="captionStrong"
              color={mediaColors.text}
              maxFontSizeMultiplier={1.5}
            >
              {t(`annotator.tools.${kind}`)}
            </Text>
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tool: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 60,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md,
  },
  selectedTool: { backgroundColor: colors.primary },
}));
