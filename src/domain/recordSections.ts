import { addDays, fromCalendarDate, toCalendarDate } from './calendarDate';
import type { FieldRecord } from './record';
import { isReadable, type StoredRow } from './storedRow';

export const RECORD_PAGE_SIZE = 30;

export type DateSection = 'today' | 'yesterday' | 'earlier';

export interface SectionedRecord {
  record: StoredRow<FieldRecord>;
  section: DateSection;
  startsSection: boolean;
}

/** `today` is the local calendar date. */
export function getDateSection(createdAt: string, today: string): DateSection {
  const calendarDate = toCalendarDate(new Date(createdAt));
  if (calendarDate === today) {
    return 'today';
  }
  return calendarDate === addDays(today, -1) ? 'yesterday' : 'earlier';
}

/**
 * The first `pageCount` pages of `records`, in the same order. An unreadable
 * row has no date, so it joins the section of the readable row before it, or
 * of the first one.
 */
export function assignDateSections(
  records: StoredRow<FieldRecord>[],
  pageCount: number,
  today: string,
): SectionedRecord[] {
  const shownRecords = records.slice(0, pageCount * RECORD_PAGE_SIZE);
  const firstReadable = shownRecords.find(isReadable);
  let section = firstReadable
    ? getDateSection(firstReadable.createdAt, today)
    : 'earlier';
  return shownRecords.map((record, index) => {
    const previousSection = section;
    if (isReadable(record)) {
      section = getDateSection(record.createdAt, today);
    }
    const startsSection = index === 0 || section !== previousSection;
    return { record, section, startsSection };
  });
}

/** Omits drafts, such as the empty one that the last Next Record leaves. */
export function getTodayRecordIds(
  records: StoredRow<FieldRecord>[],
  today: string,
): string[] {
  // Comparing ISO strings avoids one Date object per record.
  const [start, end] = [today, addDays(today, 1)].map(calendarDate => {
    const date = fromCalendarDate(calendarDate);
    date.setHours(0);
    return date.toISOString();
  });
  return records
    .filter(isReadable)
    .filter(({ status }) => status !== 'draft')
    .filter(({ createdAt }) => createdAt >= start && createdAt < end)
    .map(({ id }) => id);
}
