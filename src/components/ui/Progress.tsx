import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, radius, useTheme } from '../../theme';
import { Dialog } from './Dialog';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
}

export function ProgressBar({
  progress,
  label,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, Math.max(0, progress || 0)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

export function Spinner({
  label,
  size,
  color,
}: {
  label?: string;
  size?: 'small' | 'large';
  color?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label ?? t('common.loading')}
      size={size}
      color={color ?? colors.primaryText}
    />
  );
}

interface ProgressDialogProps {
  visible?: boolean;
  title: string;
  message?: string;
  /** From 0 to 1, or null while the amount of work is unknown. */
  progress: number | null;
  /** Without it the work cannot be cancelled. */
  onCancel?(): void;
}

export function ProgressDialog({
  progress,
  onCancel,
  ...dialogProps
}: ProgressDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      onClose={onCancel}
      actions={
        onCancel && [
          {
            label: t('common.cancel'),
            variant: 'secondary',
            onPress: () => onCancel(),
          },
        ]
      }
    >
      {progress === null ? (
        <Spinner label={dialogProps.title} size="large" />
      ) : (
        <ProgressBar progress={progress} label={dialogProps.title} />
      )}
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  fill: {
    height: '100%',
    borderRadius: radius.full,
    backgroundColor: colors.primaryText,
  },
}));
