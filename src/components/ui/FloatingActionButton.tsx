import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, shadows, spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';

/** Floats in its parent's bottom corner. Pad the list by `sizes.floatingButtonClearance`. */
export function FloatingActionButton({
  icon = 'add',
  style,
  ...buttonProps
}: ButtonProps): ReactElement {
  return <Button {...buttonProps} icon={icon} style={[styles.button, style]} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: spacing.gutter,
    bottom: spacing.gutter,
    maxWidth: '90%',
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: radius.lg,
    boxShadow: shadows.floating,
  },
});
