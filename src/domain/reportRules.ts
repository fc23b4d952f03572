import type { Measurement } from './measurement';
import { parseMeasuredValue } from './parseMeasuredValue';
import type { RecordDetail, SubjectChildren } from './recordDetail';
import type { ReportOptions, ReportSnapshot } from './report';
import type { Settings } from './settings';

export const MAX_REPORT_SEQUENCE_NUMBER = 999_999;

/** The regions whose paper size is Letter in the Unicode CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** "2027-0042" */
export function formatReportNumber(
  year: string,
  sequenceNumber: number,
): string {
  return `${year}-${String(sequenceNumber).padStart(4, '0')}`;
}

/** NaN unless `text` is a whole number, in any script that measurements accept. */
export function parseSequenceNumber(text: string): number {
  const parsed = parseMeasuredValue(text, 'en');
  return parsed.status === 'valid' && /^\p{Nd}+$/u.test(text.trim())
    ? parsed.value.number
    : NaN;
}

export function getDefaultReportOptions(
  { language, reportDefaults }: Settings,
  region: string,
): ReportOptions {
  return {
    language: reportDefaults.language ?? language,
    paperSize:
      reportDefaults.paperSize ??
      (LETTER_REGIONS.includes(region) ? 'letter' : 'a4'),
    photoQuality: reportDefaults.photoQuality ?? 'standard',
    photosPerRow: reportDefaults.photosPerRow ?? 2,
  };
}

/** A report keeps the options of its latest revision, such as its language. */
export function getInitialReportOptions(
  snapshots: ReportSnapshot[],
  settings: Settings,
  region: string,
): ReportOptions {
  return snapshots.at(-1)?.options ?? getDefaultReportOptions(settings, region);
}

export function areOptionsEqual(
  first: ReportOptions,
  second: ReportOptions,
): boolean {
  const names = Object.keys(first) as (keyof ReportOptions)[];
  return names.every(name => first[name] === second[name]);
}

/** The latest snapshot cannot be deleted, so a revision is never reused. */
export function getNextRevision({
  snapshots,
  unreadableRows,
}: SubjectChildren): number {
  const unreadableCount = unreadableRows.filter(
    ({ tableName }) => tableName === 'reportSnapshots',
  ).length;
  const lastRevision = snapshots.at(-1)?.revision ?? 0;
  return Math.max(lastRevision, snapshots.length + unreadableCount) + 1;
}

/** A row that was added and never filled in is neither printed nor an error. */
export function isMeasurementBlank({
  label,
  valueText,
  unit,
}: Measurement): boolean {
  return `${label}${valueText}${unit}`.trim() === '';
}

function isMeasurementIncomplete(measurement: Measurement): boolean {
  return measurement.value === null && !isMeasurementBlank(measurement);
}

/** One entry per incomplete measurement, so a record's id can repeat. */
export function getIncompleteMeasurementRecordIds(
  records: Pick<RecordDetail, 'id' | 'measurements'>[],
): string[] {
  return records.flatMap(({ id, measurements }) =>
    measurements.filter(isMeasurementIncomplete).map(() => id),
  );
}
