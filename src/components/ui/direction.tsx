import { createContext, useContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export type Direction = 'ltr' | 'rtl';

const DirectionContext = createContext<Direction>('ltr');

/** Use this instead of `I18nManager.isRTL`, which follows the device's language. */
export function useDirection(): Direction {
  return useContext(DirectionContext);
}

/** Lays out its subtree in `direction`. Photos and signatures stay `ltr`. */
export function DirectionView({
  direction,
  style,
  ...viewProps
}: ViewProps & { direction: Direction }): ReactElement {
  // Yoga reads the style; react-native-web reads `dir`.
  const directionProps = { dir: direction, style: [style, { direction }] };
  return (
    <DirectionContext value={direction}>
      <View {...viewProps} {...directionProps} />
    </DirectionContext>
  );
}
