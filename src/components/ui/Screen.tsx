import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { AppBar, type AppBarProps } from './AppBar';

/** Keeps the two rows of chips below a focused field above the keyboard. */
const CARET_CLEARANCE = 2 * sizes.touchTarget + spacing.xxl;

export type ScreenScrollView = KeyboardAwareScrollViewRef;

export interface ScreenLayoutProps extends Partial<AppBarProps> {
  /**
   * By default the content scrolls, with a gutter and gaps between children.
   * Pass false for a list or viewer that fills the screen; it gets no padding.
   */
  scrollable?: boolean;
  scrollViewRef?: Ref<ScreenScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Without `title` there is no app bar, and the content starts below the status bar. */
export function Screen({
  title,
  scrollable = true,
  scrollViewRef,
  contentStyle,
  footer,
  children,
  ...appBarProps
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar already clears the home indicator.
  const bottomInset = appBarProps.isTabRoot ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View
      style={[styles.screen, title === undefined && { paddingTop: insets.top }]}
    >
      {title !== undefined && <AppBar title={title} {...appBarProps} />}
      {scrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={
            (footer ? footerHeight - bottomInset : 0) + CARET_CLEARANCE
          }
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: contentInset + spacing.gutter },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View
          style={[styles.fill, { marginBottom: contentInset }, contentStyle]}
        >
          {children}
        </View>
      )}
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.gutter,
    paddingHorizontal: spacing.gutter,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
