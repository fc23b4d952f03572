import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoImage } from '../../domain/photo';
import { mediaColors, radius, spacing } from '../../theme';
import { Icon, Pressable, Text, type IconName } from '../ui';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoTileProps {
  photo: PhotoImage;
  size: number;
  /** The accessible name. */
  label: string;
  /** One line over the bottom edge of the photo. */
  footerText?: string;
  footerIcon?: IconName;
  onPress(): void;
}

export function PhotoTile({
  photo,
  size,
  label,
  footerText,
  footerIcon,
  onPress,
}: PhotoTileProps): ReactElement {
  return (
    <Pressable aria-label={label} onPress={onPress} style={styles.tile}>
      <PhotoThumbnail photo={photo} size={size} />
      {!!footerText && (
        <View style={styles.footer}>
          {footerIcon && (
            <Icon name={footerIcon} size={14} color={mediaColors.text} />
          )}
          <Text
            variant="captionStrong"
            color={mediaColors.text}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.footerText}
          >
            {footerText}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: radius.sm },
  footer: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 3,
    paddingHorizontal: 6,
    backgroundColor: mediaColors.scrim,
  },
  footerText: { flexShrink: 1 },
});
