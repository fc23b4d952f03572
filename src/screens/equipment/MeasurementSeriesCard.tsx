import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../components/records/joinDetails';
import {
  Button,
  DirectionView,
  Pressable,
  Section,
  Text,
} from '../../components/ui';
import {
  formatMeasuredValue,
  type MeasuredValue,
} from '../../domain/measurement';
import type { MeasurementSeries } from '../../domain/measurementSeries';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, spacing } from '../../theme';
import { MeasurementChart } from './MeasurementChart';

const INITIAL_ROW_COUNT = 6;
/** Keeps a comparator or a minus sign unmirrored in a right-to-left layout. */
const LEFT_TO_RIGHT_MARK = '\u200e';

/** A chart and a table, latest reading first. Each row opens its record. */
export function MeasurementSeriesCard({
  series: { label, unit, readings },
}: {
  series: MeasurementSeries;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDecimal } = useFormatters();
  const navigation = useNavigation();
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const title = label || t('equipment.history.unlabeled');
  const hasChart = readings.length > 1;
  const hasBounds = readings.some(({ value }) => value.comparator !== null);

  function formatValue(value: MeasuredValue): string {
    return `${LEFT_TO_RIGHT_MARK}${formatMeasuredValue(value, formatDecimal)} ${unit}`;
  }

  return (
    <Section>
      <View>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="detail" tone="muted">
          {joinDetails([
            t('equipment.history.readingCount', { count: readings.length }),
            unit,
          ])}
        </Text>
      </View>
      {hasChart && (
        <MeasurementChart
          label={t('equipment.history.chart', { label: title })}
          readings={readings}
        />
      )}
      {hasChart && hasBounds && (
        <Text variant="caption" tone="muted">
          {t('equipment.history.boundLegend')}
        </Text>
      )}
      <View style={styles.table}>
        {readings
          .slice(-rowCount)
          .reverse()
          .map(({ id, recordId, recordTitle, measuredAt, value }) => (
            <Pressable
              key={id}
              style={styles.row}
              onPress={() =>
                navigation.navigate('RecordEditor', {
                  target: { id: recordId },
                })
              }
            >
              <View style={styles.source}>
                <Text variant="detail">{formatDate(measuredAt)}</Text>
                <Text variant="caption" tone="muted" numberOfLines={1}>
                  {recordTitle}
                </Text>
              </View>
              <DirectionView direction="ltr" style={styles.value}>
                <Text variant="bodyStrong">{formatValue(value)}</Text>
              </DirectionView>
            </Pressable>
          ))}
      </View>
      {readings.length > rowCount && (
        <Button
          variant="text"
          size="small"
          label={t('equipment.history.showAll')}
          onPress={() => setRowCount(Infinity)}
        />
      )}
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: { marginBottom: -spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  source: { flex: 1 },
  value: { maxWidth: '55%' },
}));
