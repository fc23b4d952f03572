import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;
const ROW_COUNT = 4;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing block. Reanimated stops the pulse under Reduce Motion. */
export function Skeleton({
  width = '100%',
  height = 16,
  style,
}: SkeletonProps): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(0.5);
  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(1, { duration: PULSE_DURATION_MS }),
      -1,
      true,
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <Animated.View
      style={[styles.block, { width, height }, style, pulseStyle]}
    />
  );
}

/** The loading state of a list of cards. */
export function SkeletonList(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}
    >
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} />
          <View style={styles.lines}>
            <Skeleton width="75%" />
            <Skeleton width="55%" height={12} />
            <Skeleton width="35%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { borderRadius: radius.sm, backgroundColor: colors.border },
  list: { gap: spacing.md, padding: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: 10 },
}));
