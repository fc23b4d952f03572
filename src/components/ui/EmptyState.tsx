import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../i18n';
import { spacing, type Tint } from '../../theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface EmptyStateProps {
  icon: IconName;
  tint?: Tint;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** A smaller icon, for use inside a section or a sheet. */
  compact?: boolean;
  /** Further actions. */
  children?: ReactNode;
}

/** Fills and centers in its parent, and scrolls when large text overflows it. */
export function EmptyState({
  icon,
  tint,
  title,
  message,
  action,
  compact = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, compact && styles.compact]}
    >
      <IconTile icon={icon} tint={tint} size={compact ? 56 : 104} />
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={compact ? 'headline' : 'title'}
          align="center"
        >
          {title}
        </Text>
        {!!message && (
          <Text tone="muted" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?(): void;
  compact?: boolean;
  /** Further actions. */
  children?: ReactNode;
}

export function ErrorState({
  error,
  title,
  onRetry,
  ...emptyStateProps
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const message = getErrorMessage(t, error);
  useAnnouncement(message);
  return (
    <EmptyState
      {...emptyStateProps}
      icon="alert-circle-outline"
      tint="error"
      title={title ?? t('common.loadFailed')}
      message={message}
      action={
        onRetry && {
          label: t('common.retry'),
          icon: 'refresh',
          onPress: () => onRetry(),
        }
      }
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
  },
  compact: { gap: spacing.md, padding: spacing.lg },
  texts: { gap: spacing.sm, width: '100%', maxWidth: 300 },
  action: { maxWidth: '100%', paddingHorizontal: 28 },
});
