import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hasErrorCode } from '../../domain/errors';
import { getErrorMessage } from '../../i18n';
import {
  createThemedStyles,
  darkColors,
  radius,
  shadows,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useEntrance } from './useEntrance';

export interface Toaster {
  showSuccess(message: string): void;
  showError(message: string): void;
}

interface ToastMessage {
  variant: 'success' | 'error';
  message: string;
}

const DURATIONS_MS = { success: 3000, error: 6000 };

const ToastContext = createContext<Toaster | null>(null);

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const toaster = useMemo<Toaster>(
    () => ({
      showSuccess: message => setToast({ variant: 'success', message }),
      showError: message => setToast({ variant: 'error', message }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.variant]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={toaster}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

/** Below the app bar, where it covers neither the main action nor the keyboard. */
function Toast({ variant, message }: ToastMessage): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const top = useSafeAreaInsets().top + sizes.appBar + spacing.sm;
  const progress = useEntrance();
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (progress.value - 1) * spacing.lg }],
  }));
  const isError = variant === 'error';
  return (
    <Animated.View
      role={isError ? 'alert' : 'status'}
      style={[styles.toast, isError && styles.error, { top }, entranceStyle]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? colors.onPrimary : darkColors.successText}
      />
      <Text variant="label" tone="onPrimary" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

export function useToast(): Toaster {
  const toaster = useContext(ToastContext);
  if (!toaster) {
    throw new Error('useToast requires a UiProvider ancestor');
  }
  return toaster;
}

/** Shows any error as a toast, except the user's own cancellation. */
export function useShowError(): (error: unknown) => void {
  const { t } = useTranslation();
  const toaster = useToast();
  return useCallback(
    error => {
      if (!hasErrorCode(error, 'cancelled')) {
        toaster.showError(getErrorMessage(t, error));
      }
    },
    [t, toaster],
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    start: spacing.gutter,
    end: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 14,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    backgroundColor: colors.hero.background,
    boxShadow: shadows.overlay,
    pointerEvents: 'none',
  },
  error: { backgroundColor: colors.danger },
  message: { flex: 1 },
}));
