import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { lightColors, mediaColors } from '../../theme';

/** The app icon, which is the same in both themes. */
export function AppMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={23} fill={lightColors.primary} />
        <Path
          d="M24 39v-9a6 6 0 0 1 6-6h9M61 24h9a6 6 0 0 1 6 6v9M76 61v9a6 6 0 0 1-6 6h-9M39 76h-9a6 6 0 0 1-6-6v-9"
          fill="none"
          stroke={lightColors.onPrimary}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Circle cx={50} cy={50} r={11} fill={mediaColors.active} />
      </Svg>
    </View>
  );
}
