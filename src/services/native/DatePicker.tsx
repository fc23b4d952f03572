import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import {
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import { fromCalendarDate, toCalendarDate } from '../../domain/calendarDate';
import { darkColors, lightColors } from '../../theme/colors';
import { radius, sizes, spacing, typography } from '../../theme/tokens';
import type { DatePickerProps } from '../pickers';

/** The library's own component reopens the dialog whenever a callback changes. */
function AndroidDatePicker(props: DatePickerProps): null {
  const confirm = useEffectEvent((date: Date) =>
    props.onConfirm(toCalendarDate(date)),
  );
  const cancel = useEffectEvent(() => props.onCancel());
  const { initialDate, confirmLabel, cancelLabel } = props;

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: fromCalendarDate(initialDate),
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => confirm(date),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [initialDate, confirmLabel, cancelLabel]);

  return null;
}

interface DialogButtonProps {
  label: string;
  color: string;
  onPress(): void;
}

/** Adapters sit below the components layer, so its button cannot be imported. */
function DialogButton({
  label,
  color,
  onPress,
}: DialogButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={[typography.headline, { color }]}>{label}</Text>
    </Pressable>
  );
}

/** iOS provides only an inline control, without a dialog or buttons. */
function IosDatePicker({
  initialDate,
  locale,
  colorScheme,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(() => fromCalendarDate(initialDate));
  const colors = colorScheme === 'dark' ? darkColors : lightColors;

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View style={[styles.dialog, { backgroundColor: colors.card }]}>
          <DateTimePicker
            mode="date"
            // The other displays ignore `locale`.
            display="spinner"
            locale={locale}
            themeVariant={colorScheme}
            value={date}
            onValueChange={(_event, newDate) => setDate(newDate)}
          />
          <View style={styles.buttons}>
            <DialogButton
              label={cancelLabel}
              color={colors.textSecondary}
              onPress={onCancel}
            />
            <DialogButton
              label={confirmLabel}
              color={colors.primaryText}
              onPress={() => onConfirm(toCalendarDate(date))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDatePicker {...props} />
  ) : (
    <IosDatePicker {...props} />
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { borderRadius: radius.lg, paddingVertical: spacing.md },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  pressed: { opacity: 0.5 },
});
