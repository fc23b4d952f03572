import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text, useToneColor } from './Text';

const VARIANT_TONES = {
  primary: 'onPrimary',
  secondary: 'default',
  text: 'primary',
  danger: 'onPrimary',
  dangerText: 'danger',
} as const;

export type ButtonVariant = keyof typeof VARIANT_TONES;

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  /** 52 dp for footers (the default), 48 dp for dialogs, 44 dp inline. */
  size?: 'large' | 'medium' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = useToneColor(disabled ? 'disabled' : VARIANT_TONES[variant]);
  const isFilled = variant !== 'text' && variant !== 'dangerText';
  return (
    <Pressable
      aria-label={label}
      aria-busy={loading}
      {...pressableProps}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[size],
        isFilled && styles[disabled ? 'secondary' : variant],
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={color} />}
      {!loading && icon && <Icon name={icon} color={color} />}
      <Text
        variant="bodyStrong"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
  },
  large: { minHeight: sizes.footerButton },
  medium: { minHeight: sizes.button },
  small: { minHeight: sizes.touchTarget },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceMuted },
  danger: { backgroundColor: colors.danger },
  label: { flexShrink: 1 },
}));
