import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius } from '../../theme';
import { Icon } from './Icon';

export type CheckableRole = 'switch' | 'checkbox' | 'radio';

interface ControlIndicatorProps {
  control: CheckableRole;
  checked: boolean;
}

/** Only the drawing. The pressable around it has the role and the state. */
export function ControlIndicator({
  control,
  checked,
}: ControlIndicatorProps): ReactElement {
  const styles = useStyles();
  if (control === 'switch') {
    return (
      <View style={[styles.track, checked && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    );
  }
  return (
    <View
      style={[
        styles.box,
        control === 'radio' && styles.round,
        checked && styles.checkedBox,
      ]}
    >
      {checked && <Icon name="checkmark-sharp" size={16} tone="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    width: 50,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  checkedTrack: { justifyContent: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.full,
    backgroundColor: colors.onPrimary,
  },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: 6,
  },
  round: { borderRadius: radius.full },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
