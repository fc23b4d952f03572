import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, shadows, spacing } from '../../theme';
import { Pressable, type PressableProps } from './Pressable';

export interface CardProps extends PressableProps {
  /** The color of a stripe along the start edge. */
  stripeColor?: string;
}

/** A button when it has `onPress`, otherwise a plain container. */
export function Card({
  stripeColor,
  style,
  children,
  ...pressableProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    stripeColor !== undefined && [
      styles.striped,
      { borderStartColor: stripeColor },
    ],
    style,
  ];
  if (!pressableProps.onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Pressable {...pressableProps} style={cardStyle}>
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  striped: { borderStartWidth: 4 },
}));
