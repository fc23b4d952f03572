import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const VARIANT_ICONS = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
} as const;

interface BannerProps {
  variant?: keyof typeof VARIANT_ICONS;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
  /** The dismiss button's accessible name. */
  dismissLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Errors and successes are announced to screen readers. */
export function Banner({
  variant = 'info',
  title,
  message,
  icon,
  action,
  onDismiss,
  dismissLabel,
  style,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { background, foreground } = useTheme().colors.tints[variant];
  useAnnouncement(
    variant === 'error' || variant === 'success' ? (title ?? message) : null,
  );
  return (
    <View
      role={variant === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: background }, style]}
    >
      <Icon
        name={icon ?? VARIANT_ICONS[variant]}
        size={22}
        color={foreground}
      />
      <View style={styles.body}>
        <View style={styles.texts}>
          {!!title && (
            <Text variant="detailStrong" color={foreground}>
              {title}
            </Text>
          )}
          {!!message && (
            <Text variant="detail" color={foreground}>
              {message}
            </Text>
          )}
        </View>
        {action && (
          <Pressable onPress={() => action.onPress()} style={styles.action}>
            <Text
              variant="detailStrong"
              color={foreground}
              style={styles.actionLabel}
            >
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
      {onDismiss && (
        <Pressable
          aria-label={dismissLabel ?? t('common.close')}
          onPress={onDismiss}
          style={styles.dismiss}
        >
          <Icon name="close" color={foreground} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radius.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  action: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: {
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -spacing.md,
    marginHorizontal: -10,
  },
});
