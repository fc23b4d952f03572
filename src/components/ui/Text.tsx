import type { ReactElement } from 'react';
import {
  Platform,
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { typography, useTheme } from '../../theme';

const TONE_COLORS = {
  default: 'text',
  secondary: 'textSecondary',
  muted: 'textMuted',
  disabled: 'textDisabled',
  primary: 'primaryText',
  danger: 'dangerText',
  success: 'successText',
  warning: 'warningText',
  onPrimary: 'onPrimary',
} as const;

export type Tone = keyof typeof TONE_COLORS;

export function useToneColor(tone: Tone): string {
  return useTheme().colors[TONE_COLORS[tone]];
}

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  /** A theme color that replaces the tone's. */
  color?: string;
  align?: 'start' | 'center' | 'end';
}

/** Aligns with the layout, while each paragraph keeps its own script's direction. */
export function Text({
  variant = 'body',
  tone = 'default',
  color,
  align = 'start',
  style,
  ...textProps
}: TextProps): ReactElement {
  const toneColor = useToneColor(tone);
  return (
    <NativeText
      {...textProps}
      style={[
        variantStyles[variant],
        alignmentStyles[align],
        { color: color ?? toneColor },
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create({ ...typography });

// Android and iOS spell start and end as 'left' and 'right', and swap them in RTL.
const alignmentStyles = StyleSheet.create({
  start: {
    textAlign: Platform.select({ native: 'left', default: 'start' }),
  } as TextStyle,
  center: { textAlign: 'center' },
  end: {
    textAlign: Platform.select({ native: 'right', default: 'end' }),
  } as TextStyle,
});
