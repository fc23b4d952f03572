import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { toCalendarDate } from '../../domain/calendarDate';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { Text, type Tone } from './Text';

interface DateFieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. A chip never shows it above. */
  hideLabel?: boolean;
  /** `YYYY-MM-DD`, or null when no date is set. */
  value: string | null;
  onChange(value: string | null): void;
  variant?: 'outlined' | 'chip';
  placeholder?: string;
  /** The clear button's accessible name. */
  clearLabel?: string;
  /** `danger` for an overdue date. */
  tone?: Tone;
  error?: string | null;
}

export function DateField({
  label,
  hideLabel = false,
  value,
  onChange,
  variant = 'outlined',
  placeholder,
  clearLabel,
  tone,
  error,
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker, clock } = useServices();
  const { formatCalendarDate, locale } = useFormatters();
  const { colorScheme } = useTheme();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const isChip = variant === 'chip';
  const emptyText = placeholder ?? (isChip ? label : t('common.chooseDate'));
  const text = value === null ? emptyText : formatCalendarDate(value);
  const fieldTone = value === null ? 'muted' : 'default';
  const textTone = tone ?? (isChip ? 'secondary' : fieldTone);
  const canClear = value !== null;

  return (
    <Field label={hideLabel || isChip ? undefined : label} error={error}>
      <View style={[styles.frame, styles[variant]]}>
        <Pressable
          aria-label={
            text === label
              ? label
              : t('common.labelWithValue', { label, value: text })
          }
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
          style={[
            styles.button,
            !isChip && styles.fullWidthButton,
            canClear && styles.buttonBeforeClear,
          ]}
        >
          <Icon
            name="calendar-outline"
            size={isChip ? 16 : 20}
            tone={textTone}
          />
          <Text
            variant={isChip ? 'label' : 'body'}
            tone={textTone}
            style={styles.text}
          >
            {text}
          </Text>
        </Pressable>
        {canClear && (
          <IconButton
            icon="close-circle"
            iconSize={20}
            tone="muted"
            label={clearLabel ?? t('common.clearDate')}
            onPress={() => onChange(null)}
          />
        )}
        {isPickerOpen && (
          <DatePicker
            initialDate={value ?? toCalendarDate(clock.now())}
            locale={locale}
            colorScheme={colorScheme}
            confirmLabel={t('common.done')}
            cancelLabel={t('common.cancel')}
            onConfirm={date => {
              setIsPickerOpen(false);
              onChange(date);
            }}
            onCancel={() => setIsPickerOpen(false)}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flexDirection: 'row', alignItems: 'center' },
  outlined: {
    minHeight: sizes.input,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: 14,
    paddingEnd: 14,
  },
  // Yoga widens a content-sized parent to fit a growing child, unlike a browser.
  fullWidthButton: { flexGrow: 1 },
  buttonBeforeClear: { paddingEnd: 0 },
  text: { flexShrink: 1 },
}));
