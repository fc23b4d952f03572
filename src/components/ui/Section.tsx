import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  /** A control at the end of the title row. */
  action?: ReactNode;
  /** `list` holds `ListRow`s, which reach the edges and bring their own padding. */
  variant?: 'padded' | 'list';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="overline" tone="muted">
      {children}
    </Text>
  );
}

export function Section({
  title,
  action,
  variant = 'padded',
  style,
  children,
}: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.section, styles[variant], style]}>
      {title !== undefined && (
        <View style={[styles.header, variant === 'list' && styles.listHeader]}>
          <View style={styles.title}>
            <SectionTitle>{title}</SectionTitle>
          </View>
          {!!action && <View style={styles.action}>{action}</View>}
        </View>
      )}
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
  },
  padded: { gap: 10, padding: 14 },
  list: { paddingVertical: spacing.xs, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  listHeader: {
    paddingTop: 10,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
  // A 44 dp control must not make the title row taller.
  action: { marginVertical: -spacing.md, marginEnd: -spacing.sm },
  divider: { height: 1, backgroundColor: colors.border },
}));
