import { useEffect } from 'react';
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../theme';

/** Runs from 0 to 1 on mount, and starts at 1 under Reduce Motion. */
export function useEntrance(): SharedValue<number> {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.value = withTiming(1, {
      duration: MOTION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
    });
  }, [progress]);
  return progress;
}
