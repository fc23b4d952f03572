import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { lightColors } from '../../theme';

// The same paths as the Android launcher icon, ic_launcher_foreground.xml.
const CORNERS_PATH =
  'M33,43V39A6,6 0 0 1 39,33H43M65,33H69A6,6 0 0 1 75,39V43M75,65V69A6,6 0 0 1 69,75H65M43,75H39A6,6 0 0 1 33,69V65';
const MARKER_PATH =
  'M54,41A13,13 0 0 1 54,67H43A2,2 0 0 1 41,65V54A13,13 0 0 1 54,41Z M48.9,53.1A1.9,1.9 0 0 0 46.2,55.8L50.45,60.05A1.9,1.9 0 0 0 53.15,60.05L61.5,51.7A1.9,1.9 0 0 0 58.8,49L51.8,56Z';

/** The app icon, which is the same in both themes. */
export function AppMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="18 18 72 72">
        <Rect
          x={18}
          y={18}
          width={72}
          height={72}
          rx={16}
          fill={lightColors.primary}
        />
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={lightColors.onPrimary}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path
          d={MARKER_PATH}
          fill={lightColors.hero.accent}
          fillRule="evenodd"
        />
      </Svg>
    </View>
  );
}
