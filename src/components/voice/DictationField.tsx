import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { ChipRow } from '../records/ChipRow';
import { Banner, Chip, TextField } from '../ui';
import { useDictation } from './useDictation';

export interface DictationFieldProps {
  label: string;
  isLabelHidden?: boolean;
  placeholder?: string;
  value: string;
  maxLength: number;
  onChangeText(text: string): void;
  extraActions?: ReactNode;
}

/** A multiline TextField with a row of chips below: Dictate when supported, then `extraActions`. */
export function DictationField({
  label,
  isLabelHidden,
  placeholder,
  value,
  maxLength,
  onChangeText,
  extraActions,
}: DictationFieldProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { formatInteger } = useFormatters();
  const isFocused = useRef(false);
  /** Null until the user has been in the field: speech is then appended. */
  const cursor = useRef<number | null>(null);
  const { isSupported, isListening, failure, start, stop, cancel } =
    useDictation(maxLength, result => {
      cursor.current = result.cursor;
      onChangeText(result.text);
    });

  function startAtCursor(): void {
    const offset = Math.min(cursor.current ?? value.length, value.length);
    start({ text: value, cursor: offset });
  }

  return (
    <View style={styles.field}>
      <TextField
        label={label}
        hideLabel={isLabelHidden}
        placeholder={placeholder}
        value={value}
        maxLength={maxLength}
        multiline
        error={
          failure === 'tooLong'
            ? t('common.validation.maxLength', {
                max: formatInteger(maxLength),
              })
            : null
        }
        onFocus={() => (isFocused.current = true)}
        onBlur={() => (isFocused.current = false)}
        onSelectionChange={({ nativeEvent }) => {
          // Setting the text from code also reports a selection.
          if (isFocused.current && !isListening) {
            cursor.current = nativeEvent.selection.end;
          }
        }}
        onChangeText={text => {
          // A later result would overwrite what was typed.
          cancel();
          onChangeText(text);
        }}
      />
      {(isSupported || !!extraActions) && (
        <ChipRow>
          {isSupported && (
            <Chip
              label={t(`voice.dictation.${isListening ? 'stop' : 'start'}`)}
              icon={isListening ? 'stop' : 'mic-outline'}
              selected={isListening}
              onPress={isListening ? stop : startAtCursor}
            />
          )}
          {extraActions}
        </ChipRow>
      )}
      {failure !== null && failure !== 'tooLong' && (
        <Banner
          variant="error"
          message={t(`voice.dictation.${failure}`)}
          action={
            failure === 'permissionDenied'
              ? {
                  label: t('common.openSettings'),
                  onPress: () => permissions.openSettings(),
                }
              : undefined
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 10 } });
