import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadableItems } from '../../../components/records/UnreadableItems';
import { Button, Section, Text, useShowError } from '../../../components/ui';
import {
  formatMeasuredValue,
  type Measurement,
} from '../../../domain/measurement';
import type { MeasurementSuggestion } from '../../../domain/measurementSuggestions';
import type { RecordTarget } from '../../../domain/record';
import {
  findPreviousMeasurement,
  type RecordDetail,
} from '../../../domain/recordDetail';
import { isMeasurementBlank } from '../../../domain/reportRules';
import { useAppContext } from '../../../hooks/useAppContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLanguage } from '../../../hooks/useLanguage';
import { useStoredQuery } from '../../../hooks/useStoredQuery';
import { addMeasurement } from '../../../usecases/measurements/editMeasurements';
import { loadMeasurementSuggestions } from '../../../usecases/measurements/loadMeasurementSuggestions';
import { MeasurementRow } from './MeasurementRow';

const NO_SUGGESTIONS: MeasurementSuggestion[] = [];

interface MeasurementsSectionProps {
  target: RecordTarget;
  detail: RecordDetail;
}

export function MeasurementsSection({
  target,
  detail,
}: MeasurementsSectionProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const language = useLanguage();
  const { formatDecimal } = useFormatters();
  const showError = useShowError();
  const [activeId, setActiveId] = useState<string | null>(null);
  const { data: suggestions = NO_SUGGESTIONS } = useStoredQuery({
    queryKey: ['measurementSuggestions', target.id],
    // They come from other records, which do not change while this one is open.
    tables: [],
    load: () => loadMeasurementSuggestions(context, target.id),
    enabled: activeId !== null,
  });
  const { measurements } = detail;
  const missingValueCount = measurements.filter(
    measurement =>
      measurement.valueText.trim() === '' &&
      !isMeasurementBlank(measurement) &&
      measurement.id !== activeId,
  ).length;

  function getPreviousText(measurement: Measurement): string | null {
    const previous = findPreviousMeasurement(detail, measurement);
    if (!previous?.value) {
      return null;
    }
    const text = formatMeasuredValue(previous.value, formatDecimal, '');
    // The isolate keeps a right-to-left sentence from mirroring the comparator.
    return `\u2066${text} ${previous.unit.trim()}\u2069`;
  }

  return (
    <Section title={t('measurements.title')}>
      {measurements.map((measurement, index) => (
        <MeasurementRow
          key={measurement.id}
          measurement={measurement}
          previousText={getPreviousText(measurement)}
          isLast={index === measurements.length - 1}
          isActive={measurement.id === activeId}
          suggestions={suggestions}
          onActivate={setActiveId}
        />
      ))}
      <UnreadableItems detail={detail} tableName="measurements" />
      {missingValueCount > 0 && (
        <Text variant="detail" tone="warning">
          {t('measurements.missingValues', { count: missingValueCount })}
        </Text>
      )}
      <Button
        variant="secondary"
        size="medium"
        icon="add"
        label={t('measurements.add')}
        onPress={() =>
          addMeasurement(context, target, language).then(setActiveId, showError)
        }
      />
    </Section>
  );
}
