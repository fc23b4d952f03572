import type { TFunction } from 'i18next';
import { addDays, toCalendarDate } from '../domain/calendarDate';
import type { Formatters, Instant } from './createFormatters';

/** Formats that contain words, which Hermes's Intl cannot supply. */
export interface PhraseFormatters {
  /** "Today, 09:40", "Yesterday, 16:05", "6 Jan", or "6 Jan 2025" in another year. */
  formatRelativeDay(instant: Instant): string;
  /** "0.5 MB", in decimal units. */
  formatByteSize(byteCount: number): string;
}

export function createPhraseFormatters(
  formatters: Formatters,
  t: TFunction,
  getNow: () => Date,
): PhraseFormatters {
  return {
    formatRelativeDay(instant) {
      const date = new Date(instant);
      const now = getNow();
      const calendarDate = toCalendarDate(date);
      const today = toCalendarDate(now);
      if (calendarDate === today || calendarDate === addDays(today, -1)) {
        return t('common.dayAndTime', {
          day:
            calendarDate === today ? t('common.today') : t('common.yesterday'),
          time: formatters.formatTime(date),
        });
      }
      return date.getFullYear() === now.getFullYear()
        ? formatters.formatShortDate(date)
        : formatters.formatDate(date);
    },

    formatByteSize(byteCount) {
      if (byteCount < 1e5) {
        return t('common.kilobytes', {
          value: formatters.formatInteger(Math.ceil(byteCount / 1e3)),
        });
      }
      if (byteCount < 1e9) {
        return t('common.megabytes', {
          value: formatters.formatDecimal(byteCount / 1e6, 1),
        });
      }
      return t('common.gigabytes', {
        value: formatters.formatDecimal(byteCount / 1e9, 1),
      });
    },
  };
}
