import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { OverlayFrame } from './OverlayFrame';
import { Portal } from './OverlayHost';
import { Text } from './Text';

export interface DialogProps {
  /** Defaults to true, for a dialog that is mounted only while it is open. */
  visible?: boolean;
  title: string;
  message?: string;
  /** Called by Android Back. Without it the dialog cannot be dismissed. */
  onClose?(): void;
  /** The cancelling action first, the main action last. */
  actions?: readonly ButtonProps[];
  children?: ReactNode;
}

const MAX_WINDOW_WIDTH = 448;
/** The margins and padding around the labels of two buttons in a row. */
const ROW_INSETS_WIDTH = 128;
const AVERAGE_CHARACTER_WIDTH = 9;

export function Dialog({
  visible = true,
  title,
  message,
  onClose,
  actions = [],
  children,
}: DialogProps): ReactElement | null {
  const { fontScale, width } = useWindowDimensions();
  if (!visible) {
    return null;
  }
  const labelWidth = (Math.min(width, MAX_WINDOW_WIDTH) - ROW_INSETS_WIDTH) / 2;
  const maxLabelLength = labelWidth / (AVERAGE_CHARACTER_WIDTH * fontScale);
  const fitsRow =
    actions.length <= 2 &&
    actions.every(({ label }) => label.length <= maxLabelLength);

  return (
    <Portal onDismiss={onClose}>
      <OverlayFrame variant="dialog" label={title}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          {!!message && <Text tone="secondary">{message}</Text>}
          {children}
        </ScrollView>
        {actions.length > 0 && (
          <View style={[styles.actions, fitsRow && styles.actionRow]}>
            {actions.map(action => (
              <Button
                key={action.label}
                size="medium"
                {...action}
                style={fitsRow && styles.equalAction}
              />
            ))}
          </View>
        )}
      </OverlayFrame>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: 20 },
  actions: {
    flexDirection: 'column-reverse',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingBottom: 20,
  },
  actionRow: { flexDirection: 'row' },
  equalAction: { flex: 1, paddingHorizontal: spacing.sm },
});
