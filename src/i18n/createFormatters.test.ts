import { LANGUAGES } from '../domain/languages';
import { createFormatters } from './createFormatters';

const british = createFormatters('en', 'GB');

test('orders a date by region', () => {
  expect(british.formatCalendarDate('2027-01-25')).toBe('25 Jan 2027');
  expect(createFormatters('en', 'US').formatCalendarDate('2027-01-25')).toBe(
    'Jan 25, 2027',
  );
});

test('formats an instant in local time', () => {
  expect(british.formatDateTime(new Date(2027, 0, 11, 14, 5))).toBe(
    '11 Jan 2027, 14:05',
  );
});

test('uses the Gregorian calendar and Latin digits in every region', () => {
  expect(createFormatters('ar', 'SA').formatCalendarDate('2027-01-25')).toMatch(
    /25.*2027/,
  );
});

test('uses Latin digits when Intl ignores the numbering system, as on iOS', () => {
  const { DateTimeFormat } = Intl;
  const constructorSpy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new DateTimeFormat(String(locale).replace('-nu-latn', ''), options),
    );

  const text = createFormatters('ar', 'EG').formatCalendarDate('2027-01-25');
  constructorSpy.mockRestore();

  expect(text).toMatch(/25.*2027/);
});

test('ignores a malformed region', () => {
  expect(createFormatters('de', '').locale).toBe('de');
});

test('keeps trailing zeros of a decimal', () => {
  expect(createFormatters('de', 'DE').formatDecimal(0.5, 2)).toBe('0,50');
});

test('groups the digits of an integer but not of a decimal', () => {
  expect(british.formatInteger(20000)).toBe('20,000');
  expect(british.formatDecimal(20000, 1)).toBe('20000.0');
});

test('takes the decimal separator from the language, not the region', () => {
  expect(createFormatters('en', 'DE').decimalSeparator).toBe('.');
});

test.each(LANGUAGES)('finds a decimal separator for %s', language => {
  expect(createFormatters(language, 'US').decimalSeparator).toMatch(/^[.,]$/);
});

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [65, '1:05'],
  [600, '10:00'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(british.formatDuration(seconds)).toBe(expected);
});
