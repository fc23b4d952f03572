import { StackActions, useNavigation } from '@react-navigation/native';
import type { RecordTarget } from '../../domain/record';

/**
 * Shows another record instead of this one. Pushing could put two editors of
 * one record on the stack, and the lower one would hold outdated text.
 */
export function useSwitchRecord(): (target: RecordTarget) => void {
  const navigation = useNavigation();
  return target =>
    navigation.dispatch(StackActions.replace('RecordEditor', { target }));
}
