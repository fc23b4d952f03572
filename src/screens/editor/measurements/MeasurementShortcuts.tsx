import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/ui';
import {
  suggestLabels,
  suggestUnits,
  type MeasurementSuggestion,
} from '../../../domain/measurementSuggestions';
import { toggleSymbol } from '../../../domain/parseMeasuredValue';
import { spacing } from '../../../theme';
import type { MeasurementInput } from '../../../usecases/measurements/editMeasurements';

export type MeasurementField = 'label' | 'valueText' | 'unit';

/** Decimal keypads have none of these keys. */
const SYMBOL_KEYS = [
  { symbol: '-', text: '−', name: 'minus' },
  { symbol: '<', text: '<', name: 'lessThan' },
  { symbol: '>', text: '>', name: 'greaterThan' },
] as const;

interface MeasurementShortcutsProps {
  /** The field that had the focus last. */
  field: MeasurementField;
  input: MeasurementInput;
  suggestions: MeasurementSuggestion[];
  onChangeValueText(valueText: string): void;
  onChooseUnit(unit: string): void;
  onChooseSuggestion(suggestion: MeasurementSuggestion): void;
}

/** The chips that save typing in `field`. */
export function MeasurementShortcuts({
  field,
  input,
  suggestions,
  onChangeValueText,
  onChooseUnit,
  onChooseSuggestion,
}: MeasurementShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const labels =
    field === 'label' ? suggestLabels(suggestions, input.label) : [];
  const showsUnits =
    field === 'unit' || (input.unit === '' && labels.length === 0);

  return (
    <ScrollView
      key={field}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {labels.map(({ label, unit }) => (
        <Chip
          key={`${label}\n${unit}`}
          label={unit ? t('measurements.suggestion', { label, unit }) : label}
          style={styles.suggestion}
          onPress={() => onChooseSuggestion({ label, unit })}
        />
      ))}
      {field === 'valueText' &&
        SYMBOL_KEYS.map(({ symbol, text, name }) => (
          <Chip
            key={symbol}
            // The mark keeps a right-to-left layout from mirroring < and >.
            label={`\u200e${text}\u200e`}
            aria-label={t(`measurements.${name}`)}
            role="checkbox"
            selected={input.valueText.includes(symbol)}
            tone="primary"
            onPress={() =>
              onChangeValueText(toggleSymbol(input.valueText, symbol))
            }
          />
        ))}
      {showsUnits &&
        suggestUnits(suggestions, input.label).map(unit => (
          <Chip
            key={unit}
            label={unit}
            selected={unit === input.unit}
            style={styles.suggestion}
            onPress={() => onChooseUnit(unit)}
          />
        ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1 },
  chips: { gap: spacing.sm },
  suggestion: { maxWidth: 240 },
});
