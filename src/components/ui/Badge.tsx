import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  radius,
  spacing,
  useTheme,
  type ColorPair,
  type Tint,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tint?: Tint | ColorPair;
}

export function Badge({
  label,
  icon,
  tint = 'neutral',
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } =
    typeof tint === 'string' ? colors.tints[tint] : tint;
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
