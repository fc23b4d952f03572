import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { OverlayFrame } from './OverlayFrame';
import { Portal } from './OverlayHost';
import { Text } from './Text';

export interface SheetProps {
  /** Defaults to true, for a sheet that is mounted only while it is open. */
  visible?: boolean;
  title: string;
  onClose(): void;
  /** Fixed content above the scrolling part, such as a search field. */
  header?: ReactNode;
  footer?: ReactNode;
  /** False for `ListRow`s, which bring their own padding. */
  padded?: boolean;
  /** False when the content is its own list, which needs a height. */
  scrollable?: boolean;
  children: ReactNode;
}

export function Sheet({
  visible = true,
  title,
  onClose,
  header,
  footer,
  padded = true,
  scrollable = true,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  if (!visible) {
    return null;
  }
  const contentStyle = [styles.content, padded && styles.padded];
  return (
    <Portal onDismiss={onClose}>
      <OverlayFrame variant="sheet" label={title} onDismiss={onClose}>
        <View style={styles.titleRow}>
          <Text
            role="heading"
            variant="headline"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton
            icon="close"
            tone="muted"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {!!header && <View style={styles.header}>{header}</View>}
        {scrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.shrinkable, contentStyle]}>{children}</View>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </OverlayFrame>
    </Portal>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingStart: spacing.gutter,
    paddingEnd: spacing.xs,
  },
  title: { flex: 1 },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
  content: { paddingBottom: spacing.md },
  padded: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
});
