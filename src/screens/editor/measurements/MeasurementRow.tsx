import { memo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type TextInput,
} from 'react-native';
import { Text, TextField } from '../../../components/ui';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import type { Measurement } from '../../../domain/measurement';
import type { MeasurementSuggestion } from '../../../domain/measurementSuggestions';
import { parseMeasuredValue } from '../../../domain/parseMeasuredValue';
import { useAppContext } from '../../../hooks/useAppContext';
import { useAutosavedValue } from '../../../hooks/useAutosave';
import { useLanguage } from '../../../hooks/useLanguage';
import {
  deleteMeasurement,
  moveMeasurement,
  updateMeasurement,
  type MeasurementInput,
} from '../../../usecases/measurements/editMeasurements';
import { RowMenu } from '../RowMenu';
import { MeasurementError } from './MeasurementError';
import {
  MeasurementShortcuts,
  type MeasurementField,
} from './MeasurementShortcuts';

/** In dp at the default text size. The label wraps onto its own line below this. */
const FIELD_WIDTHS = { label: 136, value: 88, unit: 72 };

interface MeasurementRowProps {
  measurement: Measurement;
  /** In a follow-up: the earlier reading with its unit. */
  previousText: string | null;
  isLast: boolean;
  /** The active row is the one that was added or focused last. */
  isActive: boolean;
  suggestions: MeasurementSuggestion[];
  onActivate(id: string): void;
}

export const MeasurementRow = memo(function MeasurementRowContent({
  measurement,
  previousText,
  isLast,
  isActive,
  suggestions,
  onActivate,
}: MeasurementRowProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const language = useLanguage();
  const { fontScale } = useWindowDimensions();
  const valueRef = useRef<TextInput>(null);
  const [field, setField] = useState<MeasurementField>('label');
  const [isTypingValue, setIsTypingValue] = useState(false);
  const [input, setInput] = useAutosavedValue<MeasurementInput>(
    `${measurement.recordId}/measurement/${measurement.id}`,
    measurement,
    nextInput => updateMeasurement(context, measurement, nextInput),
  );
  const { label, valueText, inputLanguage, unit } = input;
  const number = measurement.position + 1;

  function activateField(name: MeasurementField): void {
    setField(name);
    onActivate(measurement.id);
  }

  function changeValueText(text: string): void {
    setInput({ ...input, valueText: text, inputLanguage: language });
  }

  return (
    <View style={styles.row}>
      <View style={styles.fields}>
        <TextField
          label={t('measurements.labelOfRow', { number })}
          hideLabel
          placeholder={t('measurements.label')}
          value={label}
          maxLength={MAX_TEXT_LENGTH}
          multiline
          minLineCount={1}
          autoFocus={isActive}
          submitBehavior="submit"
          returnKeyType="next"
          onSubmitEditing={() => valueRef.current?.focus()}
          onFocus={() => activateField('label')}
          onChangeText={text =>
            setInput({ ...input, label: text.replace(/[\r\n]+/g, ' ') })
          }
          style={[styles.label, { flexBasis: FIELD_WIDTHS.label * fontScale }]}
        />
        <View
          style={[
            styles.reading,
            { flexBasis: (FIELD_WIDTHS.value + FIELD_WIDTHS.unit) * fontScale },
          ]}
        >
          <TextField
            ref={valueRef}
            label={t('measurements.valueOfRow', { number })}
            hideLabel
            placeholder={t('measurements.value')}
            value={valueText}
            maxLength={MAX_TEXT_LENGTH}
            inputMode="decimal"
            onFocus={() => {
              setIsTypingValue(true);
              activateField('valueText');
            }}
            onBlur={() => setIsTypingValue(false)}
            onChangeText={changeValueText}
            style={styles.value}
          />
          <TextField
            label={t('measurements.unitOfRow', { number })}
            hideLabel
            placeholder={t('measurements.unit')}
            value={unit}
            maxLength={MAX_TEXT_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            onFocus={() => activateField('unit')}
            onChangeText={text => setInput({ ...input, unit: text })}
            style={styles.unit}
          />
        </View>
      </View>
      {previousText !== null && (
        <Text variant="detail" tone="muted" align="end">
          {t('measurements.previous', { value: previousText })}
        </Text>
      )}
      {isActive && (
        <MeasurementShortcuts
          field={field}
          input={input}
          suggestions={suggestions}
          onChangeValueText={changeValueText}
          onChooseUnit={text => setInput({ ...input, unit: text })}
          onChooseSuggestion={suggestion => {
            setInput({ ...input, ...suggestion });
            valueRef.current?.focus();
          }}
          menu={
            <RowMenu
              label={t('measurements.options', { number })}
              title={label.trim() || t('measurements.row', { number })}
              deleteQuestion={
                label === '' && valueText === ''
                  ? null
                  : t('measurements.deleteTitle')
              }
              isFirst={measurement.position === 0}
              isLast={isLast}
              onMove={offset => moveMeasurement(context, measurement, offset)}
              onDelete={() => deleteMeasurement(context, measurement)}
            />
          }
        />
      )}
      <MeasurementError
        parsed={parseMeasuredValue(valueText, inputLanguage)}
        hasUnit={unit.trim() !== ''}
        isTyping={isTypingValue}
        onChooseReading={text => setInput({ ...input, valueText: text })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 6 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  label: { flexGrow: 2, flexShrink: 1 },
  reading: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: 6 },
  value: { flex: FIELD_WIDTHS.value },
  unit: { flex: FIELD_WIDTHS.unit },
});
