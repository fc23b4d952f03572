import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppMark } from '../../components/ui';
import { createThemedStyles } from '../../theme';

/** Continues the native launch screen. It has no text, so it needs no provider. */
export function LaunchScreen(): ReactElement {
  return (
    <View style={useStyles().screen}>
      <AppMark size={120} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
