import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Size } from '../../domain/photoGeometry';
import { DirectionView } from '../ui';

interface FittedFrameProps {
  /** Only its proportions matter. */
  contentSize: Size;
  children(fittedSize: Size, frameSize: Size): ReactElement;
}

/** Fills its parent and centers the largest content of those proportions. */
export function FittedFrame({
  contentSize: { width, height },
  children,
}: FittedFrameProps): ReactElement {
  const [frameSize, setFrameSize] = useState<Size | null>(null);
  const scale = frameSize
    ? Math.min(frameSize.width / width, frameSize.height / height)
    : 0;
  return (
    <DirectionView
      direction="ltr"
      onLayout={({ nativeEvent: { layout } }) =>
        setFrameSize({ width: layout.width, height: layout.height })
      }
      style={styles.frame}
    >
      {frameSize &&
        children({ width: width * scale, height: height * scale }, frameSize)}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
