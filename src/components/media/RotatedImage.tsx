import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Rotation } from '../../domain/photo';
import { getRotatedSize, type Size } from '../../domain/photoGeometry';

interface RotatedImageProps {
  uri: string;
  /** The bounds that the image fits after `rotation`. */
  size: Size;
  rotation: Rotation;
  opacity?: number;
}

/** Covers its parent. Decorative: the parent carries the accessible name. */
export function RotatedImage({
  uri,
  size,
  rotation,
  opacity = 1,
}: RotatedImageProps): ReactElement {
  return (
    <View style={styles.layer}>
      <Image
        aria-hidden
        accessibilityIgnoresInvertColors
        source={{ uri }}
        resizeMode="contain"
        fadeDuration={0}
        style={{
          ...getRotatedSize(size, rotation),
          opacity,
          transform: [{ rotate: `${rotation}deg` }],
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
