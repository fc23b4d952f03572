import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { DirectionView, Text } from '../../components/ui';
import { getChartPoints, type Reading } from '../../domain/measurementSeries';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing, useTheme } from '../../theme';

const HEIGHT = 112;
/** Keeps the markers at the extremes inside the drawing. */
const INSET = 8;

interface MeasurementChartProps {
  /** The accessible name. The table beside the chart has the values. */
  label: string;
  readings: Reading[];
}

/** The line joins exact readings only: a `<` or `>` reading is a bound. */
export function MeasurementChart({
  label,
  readings,
}: MeasurementChartProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate, formatDecimal } = useFormatters();
  const [width, setWidth] = useState(0);
  const points = getChartPoints(readings).map(({ reading, x, y }) => ({
    reading,
    x: INSET + x * (width - 2 * INSET),
    y: HEIGHT - INSET - y * (HEIGHT - 2 * INSET),
  }));
  const sortedPoints = [...points].sort((first, second) => first.y - second.y);
  const [highest, lowest] = [sortedPoints[0], sortedPoints[points.length - 1]];
  const gridPoints = highest.y === lowest.y ? [highest] : [highest, lowest];
  const dates = new Set(
    [readings[0], readings[readings.length - 1]].map(({ measuredAt }) =>
      formatDate(measuredAt),
    ),
  );

  return (
    <DirectionView direction="ltr">
      <View accessible role="img" aria-label={label} style={styles.chart}>
        <View style={[styles.valueAxis, getAxisStyle(gridPoints.length)]}>
          {gridPoints.map(({ reading: { id, value } }) => (
            <Text
              key={id}
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={1.3}
            >
              {formatDecimal(value.number, value.fractionDigitCount)}
            </Text>
          ))}
        </View>
        <View
          style={styles.plot}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          <Svg width={width} height={HEIGHT}>
            {gridPoints.map(({ y }) => (
              <Line key={y} x2={width} y1={y} y2={y} stroke={colors.border} />
            ))}
            <Polyline
              points={points
                .filter(({ reading }) => reading.value.comparator === null)
                .map(({ x, y }) => `${x},${y}`)
                .join(' ')}
              fill="none"
              stroke={colors.primaryText}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {points.map(({ reading: { id, value }, x, y }) => {
              if (value.comparator === null) {
                return (
                  <Circle
                    key={id}
                    cx={x}
                    cy={y}
                    r={4}
                    fill={colors.primaryText}
                  />
                );
              }
              const rise = value.comparator === '>' ? 5 : -5;
              return (
                <Polygon
                  key={id}
                  points={`${x},${y - rise} ${x - 6},${y + rise} ${x + 6},${y + rise}`}
                  fill={colors.background}
                  stroke={colors.primaryText}
                  strokeWidth={2}
                  strokeLinejoin="round"
                />
              );
            })}
          </Svg>
          <View style={[styles.timeAxis, getAxisStyle(dates.size)]}>
            {[...dates].map(date => (
              <Text
                key={date}
                variant="caption"
                tone="muted"
                maxFontSizeMultiplier={1.3}
              >
                {date}
              </Text>
            ))}
          </View>
        </View>
      </View>
    </DirectionView>
  );
}

function getAxisStyle(labelCount: number): {
  justifyContent: 'center' | 'space-between';
} {
  return { justifyContent: labelCount === 1 ? 'center' : 'space-between' };
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  valueAxis: { height: HEIGHT, alignItems: 'flex-end', maxWidth: '35%' },
  plot: { flex: 1, gap: 2, overflow: 'hidden' },
  timeAxis: { flexDirection: 'row', flexWrap: 'wrap' },
});
