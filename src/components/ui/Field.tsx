import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldProps {
  label?: string;
  error?: string | null;
  /** Shown below the control while there is no error. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label above a control and its error below. The control names itself to screen readers. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {!!label && (
        <Text aria-hidden variant="detailStrong" tone="secondary">
          {label}
        </Text>
      )}
      {children}
      {!!error && (
        <Text role="alert" variant="detail" tone="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="detail" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs + 2 } });
