import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon, type IconName } from '../../components/ui';
import type { AnnotationKind } from '../../domain/annotation';
import { mediaColors } from '../../theme';

const ICON_SIZE = 24;

const ICON_NAMES: Record<Exclude<AnnotationKind, 'number'>, IconName> = {
  arrow: 'arrow-forward',
  circle: 'ellipse-outline',
  highlight: 'brush',
  text: 'text',
  mask: 'eye-off',
};

interface ToolIconProps {
  kind: AnnotationKind;
  color?: string;
}

export function ToolIcon({
  kind,
  color = mediaColors.text,
}: ToolIconProps): ReactElement {
  if (kind !== 'number') {
    return <Icon name={ICON_NAMES[kind]} size={ICON_SIZE} color={color} />;
  }
  // Ionicons has no numbered disc.
  return (
    <Svg
      aria-hidden
      width={ICON_SIZE}
      height={ICON_SIZE}
      fill="none"
      stroke={color}
      strokeWidth={1.6}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx={12} cy={12} r={10} />
      <Path d="M9.8 9.4 12.6 7.5V16.5" />
    </Svg>
  );
}
