import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import { ControlIndicator, type CheckableRole } from './ControlIndicator';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text, type Tone } from './Text';

export interface ListRowProps extends Omit<PressableProps, 'children'> {
  title: string;
  subtitle?: string;
  /** The current choice, after the title. */
  value?: string;
  icon?: IconName;
  /** `danger` for a destructive action, `primary` for a link. */
  tone?: Tone;
  leading?: ReactNode;
  /** Must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  /** Defaults to true for a row with `onPress` and no `control`. */
  chevron?: boolean;
  /** Makes the whole row that control; `onPress` toggles or selects it. */
  control?: CheckableRole;
  checked?: boolean;
}

/** A row of a list, a sheet or Settings. Without `onPress` it is plain text. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  chevron,
  control,
  checked = false,
  style,
  ...pressableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { onPress, disabled } = pressableProps;
  const rowTone = disabled ? 'disabled' : tone;
  const content = (
    <>
      {control === 'checkbox' && (
        <ControlIndicator control={control} checked={checked} />
      )}
      {leading}
      {icon && <Icon name={icon} size={22} tone={rowTone ?? 'muted'} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text tone={rowTone} style={styles.text}>
            {title}
          </Text>
          {!!value && (
            <Text tone="muted" style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {!!subtitle && (
          <Text variant="detail" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {control && control !== 'checkbox' && (
        <ControlIndicator control={control} checked={checked} />
      )}
      {(chevron ?? (!!onPress && !control)) && (
        <Icon name="chevron-forward" size={18} tone="muted" />
      )}
    </>
  );

  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Pressable
      role={control}
      aria-checked={control && checked}
      {...pressableProps}
      pressedStyle={styles.pressed}
      style={[styles.row, style]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
    paddingHorizontal: spacing.lg,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
}));
