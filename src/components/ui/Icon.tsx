import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { useDirection } from './direction';
import { useToneColor, type Tone } from './Text';

export type IconName = IoniconsIconName;

const DIRECTIONAL_NAME_PATTERN =
  /^(arrow|chevron|caret|return-\w+)-(back|forward|undo|redo)/;

export interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A theme color that replaces the tone's. */
  color?: string;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
  name,
  size = 20,
  tone = 'default',
  color,
  style,
}: IconProps): ReactElement {
  const toneColor = useToneColor(tone);
  const isMirrored =
    useDirection() === 'rtl' && DIRECTIONAL_NAME_PATTERN.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? toneColor}
      style={[isMirrored && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
