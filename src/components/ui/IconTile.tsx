import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Tint } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  size?: number;
  tint?: Tint;
  shape?: 'rounded' | 'circle';
}

/** An icon on a tinted background, for avatars, benefits and empty states. */
export function IconTile({
  icon,
  size = 44,
  tint = 'primary',
  shape = 'rounded',
}: IconTileProps): ReactElement {
  const { background, foreground } = useTheme().colors.tints[tint];
  const borderRadius = shape === 'circle' ? radius.full : size * 0.27;
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: background,
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
