import { memo, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Pressable, Text } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles, signatureColors, spacing } from '../../theme';

/** Each thumbnail is a native viewer, so later pages show only their number. */
const MAX_THUMBNAIL_COUNT = 12;
const THUMBNAIL_HEIGHT = 64;

interface PageThumbnailProps {
  path: string;
  pageNumber: number;
  onLoadEnd(pageNumber: number): void;
}

// Memoized because Android reloads the document whenever a prop changes.
const PageThumbnail = memo(
  ({ path, pageNumber, onLoadEnd }: PageThumbnailProps) => {
    const { PdfThumbnail } = useServices();
    return (
      <PdfThumbnail
        path={path}
        pageNumber={pageNumber}
        onLoadEnd={() => onLoadEnd(pageNumber)}
      />
    );
  },
);

interface PageThumbnailsProps {
  /** Null until the main viewer has loaded, which the thumbnails must not delay. */
  path: string | null;
  pageCount: number;
  /** A page's width divided by its height. */
  aspectRatio: number;
  currentPageNumber: number;
  onSelect(pageNumber: number): void;
}

export function PageThumbnails({
  path,
  pageCount,
  aspectRatio,
  currentPageNumber,
  onSelect,
}: PageThumbnailsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [loadedCount, setLoadedCount] = useState(0);
  const markLoaded = useCallback(
    (pageNumber: number) =>
      setLoadedCount(current => Math.max(current, pageNumber)),
    [],
  );
  const mountedCount = Math.min(loadedCount + 1, MAX_THUMBNAIL_COUNT);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {Array.from({ length: pageCount }, (_, index) => index + 1).map(
        pageNumber => (
          <Pressable
            key={pageNumber}
            role="radio"
            aria-label={t('preview.page', { number: pageNumber })}
            aria-checked={pageNumber === currentPageNumber}
            onPress={() => onSelect(pageNumber)}
            style={[
              styles.thumbnail,
              pageNumber === currentPageNumber && styles.selected,
            ]}
          >
            <View aria-hidden style={[styles.page, { aspectRatio }]}>
              <Text
                variant="captionStrong"
                color={signatureColors.hint}
                maxFontSizeMultiplier={1.5}
              >
                {pageNumber}
              </Text>
              {path !== null && pageNumber <= mountedCount && (
                <View style={StyleSheet.absoluteFill}>
                  <PageThumbnail
                    path={path}
                    pageNumber={pageNumber}
                    onLoadEnd={markLoaded}
                  />
                </View>
              )}
            </View>
          </Pressable>
        ),
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  thumbnail: { borderWidth: 2, borderColor: colors.canvas },
  selected: { borderColor: colors.primaryText },
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    height: THUMBNAIL_HEIGHT,
    backgroundColor: signatureColors.paper,
    pointerEvents: 'none',
  },
}));
