import type { ReactElement } from 'react';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text, useToneColor, type Tone } from './Text';

export interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconName;
  iconTone?: Tone;
  /** `chevron-down` for a chip that opens a sheet. */
  trailingIcon?: IconName;
  tone?: Tone;
  /** With `role` checkbox or radio, this is also the checked state. */
  selected?: boolean;
}

export function Chip({
  label,
  icon,
  iconTone,
  trailingIcon,
  tone = 'secondary',
  selected = false,
  disabled,
  role,
  style,
  ...pressableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const enabledTone = selected ? 'onPrimary' : tone;
  const color = useToneColor(disabled ? 'disabled' : enabledTone);
  const isCheckable = role === 'checkbox' || role === 'radio';
  return (
    <Pressable
      aria-label={label}
      aria-checked={isCheckable ? selected : undefined}
      {...pressableProps}
      role={role}
      disabled={disabled}
      style={[styles.chip, selected && !disabled && styles.selected, style]}
    >
      {icon && (
        <Icon
          name={icon}
          size={16}
          tone={iconTone}
          color={iconTone ? undefined : color}
        />
      )}
      <Text
        variant="label"
        color={color}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
