import type { ReactElement, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../../theme';

export interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed state, which lowers the opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a 44 dp target and a pressed state. */
export function Pressable({
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: PressableProps): ReactElement {
  return (
    <NativePressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.65 },
});
