import type { Language } from '../domain/languages';

/** A `Date`, or a timestamp as `Date.toISOString` writes it. */
export type Instant = Date | string;

export interface Formatters {
  /** The BCP 47 tag of the language and region, such as `de-AT`. */
  locale: string;
  decimalSeparator: string;
  /** `YYYY-MM-DD` as "25 Jan 2027". */
  formatCalendarDate(calendarDate: string): string;
  /** `YYYY-MM-DD` as "25 Jan". */
  formatShortCalendarDate(calendarDate: string): string;
  /** "11 Jan 2027" */
  formatDate(instant: Instant): string;
  /** "11 Jan" */
  formatShortDate(instant: Instant): string;
  /** "11 Jan 2027, 09:14" */
  formatDateTime(instant: Instant): string;
  /** "09:14" */
  formatTime(instant: Instant): string;
  /** "January 2027" */
  formatMonthYear(instant: Instant): string;
  /** "20,000" */
  formatInteger(value: number): string;
  /** "0.50". Digits are not grouped, so the only separator is the decimal one. */
  formatDecimal(value: number, fractionDigitCount: number): string;
  /** "1:05" */
  formatDuration(seconds: number): string;
}

const SHORT_DATE = { day: 'numeric', month: 'short' } as const;
const DATE = { ...SHORT_DATE, year: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

const ARABIC_INDIC_ZERO = 0x0660;

/** On iOS, Hermes drops the `nu` extension from a date format's locale. */
function convertToLatinDigits(text: string): string {
  return text.replace(/[\u0660-\u0669]/g, digit =>
    String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO),
  );
}

/** Intl constructors are slow on Hermes, so each runs once, at first use. */
function createDateFormatter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): (instant: Instant) => string {
  let format: Intl.DateTimeFormat | undefined;
  return instant => {
    format ??= new Intl.DateTimeFormat(locale, options);
    return convertToLatinDigits(format.format(new Date(instant)));
  };
}

function formatDuration(seconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(seconds));
  const remainder = String(wholeSeconds % 60).padStart(2, '0');
  return `${Math.floor(wholeSeconds / 60)}:${remainder}`;
}

/** Dates follow `language` and `region`; numbers follow `language` alone. */
export function createFormatters(
  language: Language,
  region: string,
): Formatters {
  const locale = /^[A-Z]{2}$/.test(region) ? `${language}-${region}` : language;
  // Latin digits match report numbers, numbered points and instrument displays.
  const dateLocale = `${locale}-u-ca-gregory-nu-latn`;
  const numberLocale = `${language}-u-nu-latn`;
  const integerFormat = new Intl.NumberFormat(numberLocale, {
    maximumFractionDigits: 0,
  });
  const decimalFormats = new Map<number, Intl.NumberFormat>();

  function formatDecimal(value: number, fractionDigitCount: number): string {
    const format =
      decimalFormats.get(fractionDigitCount) ??
      new Intl.NumberFormat(numberLocale, {
        minimumFractionDigits: fractionDigitCount,
        maximumFractionDigits: fractionDigitCount,
        useGrouping: false,
      });
    decimalFormats.set(fractionDigitCount, format);
    return format.format(value);
  }

  return {
    locale,
    // NumberFormat.formatToParts is absent on iOS.
    decimalSeparator: formatDecimal(1.5, 1).replace(/\d/g, ''),
    // `new Date('YYYY-MM-DD')` is midnight UTC.
    formatCalendarDate: createDateFormatter(dateLocale, {
      ...DATE,
      timeZone: 'UTC',
    }),
    formatShortCalendarDate: createDateFormatter(dateLocale, {
      ...SHORT_DATE,
      timeZone: 'UTC',
    }),
    formatDate: createDateFormatter(dateLocale, DATE),
    formatShortDate: createDateFormatter(dateLocale, SHORT_DATE),
    formatDateTime: createDateFormatter(dateLocale, { ...DATE, ...TIME }),
    formatTime: createDateFormatter(dateLocale, TIME),
    formatMonthYear: createDateFormatter(dateLocale, {
      month: 'long',
      year: 'numeric',
    }),
    formatInteger: value => integerFormat.format(value),
    formatDecimal,
    formatDuration,
  };
}
