import type { ReactElement } from 'react';
import { createThemedStyles, mediaColors, radius } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { useToneColor, type Tone } from './Text';

export interface IconButtonProps extends Omit<PressableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** `media` is the dark round button of the camera; `mediaActive` is its on state. */
  variant?: 'plain' | 'muted' | 'primary' | 'media' | 'mediaActive';
  /** The icon's tone in the `plain` and `muted` variants. */
  tone?: Tone;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone = 'default',
  iconSize = 22,
  disabled,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const toneColor = useToneColor(variant === 'primary' ? 'onPrimary' : tone);
  const disabledColor = useToneColor('disabled');
  const themedColor = disabled ? disabledColor : toneColor;
  const color = {
    plain: themedColor,
    muted: themedColor,
    primary: themedColor,
    media: disabled ? mediaColors.textDisabled : mediaColors.text,
    mediaActive: mediaColors.onActive,
  }[variant];
  return (
    <Pressable
      aria-label={label}
      {...pressableProps}
      disabled={disabled}
      pressedStyle={variant === 'plain' ? styles.muted : undefined}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  muted: { backgroundColor: colors.surfaceMuted },
  primary: { backgroundColor: colors.primary },
  media: { backgroundColor: mediaColors.control },
  mediaActive: { backgroundColor: mediaColors.active },
}));
