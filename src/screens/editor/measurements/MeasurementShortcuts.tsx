import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip, Pressable, Text } from '../../../components/ui';
import {
  suggestLabels,
  suggestUnits,
  type MeasurementSuggestion,
} from '../../../domain/measurementSuggestions';
import { toggleSymbol } from '../../../domain/parseMeasuredValue';
import { createThemedStyles, radius, spacing } from '../../../theme';
import type { MeasurementInput } from '../../../usecases/measurements/editMeasurements';

export type MeasurementField = 'label' | 'valueText' | 'unit';

/** Decimal keypads have none of these keys. The marks prevent RTL mirroring. */
const SYMBOL_KEYS = [
  { symbol: '-', text: '−', name: 'minus' },
  { symbol: '<', text: '\u200e<\u200e', name: 'lessThan' },
  { symbol: '>', text: '\u200e>\u200e', name: 'greaterThan' },
] as const;

interface MeasurementShortcutsProps {
  /** The field that had the focus last. */
  field: MeasurementField;
  input: MeasurementInput;
  suggestions: MeasurementSuggestion[];
  /** The button at the end of the first line. */
  menu: ReactNode;
  onChangeValueText(valueText: string): void;
  onChooseUnit(unit: string): void;
  onChooseSuggestion(suggestion: MeasurementSuggestion): void;
}

function HorizontalList({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.list}
    >
      {children}
    </ScrollView>
  );
}

/** The keys and suggestions that save typing in `field`. */
export function MeasurementShortcuts({
  field,
  input,
  suggestions,
  menu,
  onChangeValueText,
  onChooseUnit,
  onChooseSuggestion,
}: MeasurementShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  const labelChips = suggestLabels(suggestions, input.label).map(
    ({ label, unit }) => (
      <Chip
        key={`${label}\n${unit}`}
        label={unit ? t('measurements.suggestion', { label, unit }) : label}
        style={styles.chip}
        onPress={() => onChooseSuggestion({ label, unit: unit || input.unit })}
      />
    ),
  );
  const symbolKeys = SYMBOL_KEYS.map(({ symbol, text, name }) => (
    <Pressable
      key={symbol}
      aria-label={t(`measurements.${name}`)}
      style={styles.key}
      onPress={() => onChangeValueText(toggleSymbol(input.valueText, symbol))}
    >
      <Text variant="title" tone="secondary" align="center">
        {text}
      </Text>
    </Pressable>
  ));
  const unitChips = suggestUnits(suggestions, input.label).map(unit => (
    <Chip
      key={unit}
      label={unit}
      selected={unit === input.unit}
      style={styles.chip}
      onPress={() => onChooseUnit(unit)}
    />
  ));
  const shortcuts = {
    label: labelChips.length > 0 ? labelChips : unitChips,
    valueText: symbolKeys,
    unit: unitChips,
  };

  return (
    <>
      <View style={styles.toolbar}>
        <HorizontalList key={field}>{shortcuts[field]}</HorizontalList>
        {menu}
      </View>
      {field === 'valueText' && input.unit === '' && (
        <HorizontalList>{unitChips}</HorizontalList>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginEnd: -spacing.md,
  },
  list: { gap: spacing.sm },
  chip: { maxWidth: 260 },
  key: {
    justifyContent: 'center',
    minWidth: 64,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
