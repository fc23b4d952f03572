import { type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, shadows, spacing } from '../../theme';
import { useAnnouncement } from './useAnnouncement';
import { useEntrance } from './useEntrance';

interface OverlayFrameProps {
  variant: 'sheet' | 'dialog';
  label: string;
  onDismiss?(): void;
  children: ReactNode;
}

const ENTRANCE_OFFSETS = { sheet: 120, dialog: 12 };

/** The scrim and the animated, keyboard-avoiding panel of a sheet or a dialog. */
export function OverlayFrame({
  variant,
  label,
  onDismiss,
  children,
}: OverlayFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useEntrance();
  const entranceOffset = ENTRANCE_OFFSETS[variant];
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.value }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.value) * entranceOffset }],
  }));
  const isSheet = variant === 'sheet';

  useAnnouncement(label);

  return (
    <>
      <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={isSheet ? onDismiss : Keyboard.dismiss}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <View
          style={[
            styles.fill,
            isSheet ? styles.bottom : styles.center,
            { marginTop: insets.top },
            !isSheet && { marginBottom: insets.bottom },
          ]}
        >
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={label}
            style={[
              styles.panel,
              styles[variant],
              isSheet && { paddingBottom: insets.bottom },
              panelStyle,
            ]}
          >
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  fill: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', padding: spacing.xl },
  panel: {
    alignSelf: 'center',
    width: '100%',
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
  sheet: {
    maxWidth: 640,
    maxHeight: '85%',
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
  },
  dialog: { maxWidth: 400, maxHeight: '100%', borderRadius: radius.lg },
}));
