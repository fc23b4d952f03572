import { getSeriesKey, type Measurement } from './measurement';

export type MeasurementSuggestion = Pick<Measurement, 'label' | 'unit'>;

const COMMON_UNITS = [
  'V',
  'A',
  'mA',
  'Ω',
  'MΩ',
  '°C',
  'bar',
  'Hz',
  'kW',
  '%',
  'ms',
];
const MAX_SUGGESTION_COUNT = 8;

/** The distinct `entries` whose label contains `typedLabel`, in order. */
export function suggestLabels(
  entries: MeasurementSuggestion[],
  typedLabel: string,
): MeasurementSuggestion[] {
  const query = typedLabel.trim().toLowerCase();
  const matches = new Map<string, MeasurementSuggestion>();
  for (const entry of entries) {
    const key = getSeriesKey(entry);
    const isMatch =
      entry.label !== '' && entry.label.toLowerCase().includes(query);
    if (isMatch && !matches.has(key)) {
      matches.set(key, entry);
    }
  }
  return [...matches.values()].slice(0, MAX_SUGGESTION_COUNT);
}

/** The units used with `label`, the other recent units, then the common ones. */
export function suggestUnits(
  entries: MeasurementSuggestion[],
  label: string,
): string[] {
  const query = label.trim().toLowerCase();
  const recentUnits = [
    ...entries.filter(entry => entry.label.toLowerCase() === query),
    ...entries,
  ]
    .map(({ unit }) => unit)
    .filter(unit => unit !== '');
  const distinctUnits = [...new Set(recentUnits)];
  return [
    ...new Set([
      ...distinctUnits.slice(0, MAX_SUGGESTION_COUNT),
      ...COMMON_UNITS,
    ]),
  ];
}
