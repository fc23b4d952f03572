import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, type IconName } from '../../components/ui';
import type { AnnotationKind } from '../../domain/annotation';
import { mediaColors, radius } from '../../theme';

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
  /** Shown inside the number tool's ring. */
  number?: number | null;
}

export function ToolIcon({
  kind,
  color = mediaColors.text,
  number,
}: ToolIconProps): ReactElement {
  if (kind !== 'number') {
    return <Icon name={ICON_NAMES[kind]} size={ICON_SIZE} color={color} />;
  }
  return (
    <View aria-hidden style={[styles.ring, { borderColor: color }]}>
      <Text variant="captionStrong" color={color} allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: ICON_SIZE,
    height: ICON_SIZE,
    paddingHorizontal: 2,
    borderWidth: 1.5,
    borderRadius: radius.full,
  },
});
