import { createFormatters } from './createFormatters';
import { loadTranslator } from './createI18n';
import { createPhraseFormatters } from './createPhraseFormatters';

let formatters;

beforeAll(async () => {
  formatters = createPhraseFormatters(
    createFormatters('en', 'GB'),
    await loadTranslator('en'),
    () => new Date(2027, 0, 11, 12),
  );
});

test.each([
  [new Date(2027, 0, 11, 10, 40), 'Today, 10:40'],
  [new Date(2027, 0, 10, 23, 59), 'Yesterday, 23:59'],
  [new Date(2027, 0, 6), '6 Jan'],
  [new Date(2026, 11, 31), '31 Dec 2026'],
])('formats %p relative to today as %s', (instant, expected) => {
  expect(formatters.formatRelativeDay(instant)).toBe(expected);
});

test.each([
  [1, '1 KB'],
  [48_000, '48 KB'],
  [500_000, '0.5 MB'],
  [2_340_000_000, '2.3 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatters.formatByteSize(byteCount)).toBe(expected);
});
