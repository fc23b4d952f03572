import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** `tablist` when the segments switch views instead of setting a value. */
  role?: 'radiogroup' | 'tablist';
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radiogroup',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const hasTabs = role === 'tablist';
  return (
    <View role={role} aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={hasTabs ? 'tab' : 'radio'}
            aria-selected={hasTabs ? isSelected : undefined}
            aria-checked={hasTabs ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.fill, isSelected && styles.selected]}>
              <Text
                variant="detailStrong"
                tone={isSelected ? 'onPrimary' : 'secondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 1,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flexGrow: 1, maxWidth: '100%', padding: 3 },
  fill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
  },
  selected: { backgroundColor: colors.primary },
}));
