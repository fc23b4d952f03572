import { getDefaultReportOptions, parseSequenceNumber } from './reportRules';
import { DEFAULT_SETTINGS } from './settings';

test.each([
  ['US', 'letter'],
  ['CA', 'letter'],
  ['DE', 'a4'],
  ['', 'a4'],
])('region "%s" defaults to %s paper', (region, expectedSize) => {
  expect(getDefaultReportOptions(DEFAULT_SETTINGS, region).paperSize).toBe(
    expectedSize,
  );
});

test('the report language follows the interface language', () => {
  const settings = { ...DEFAULT_SETTINGS, language: 'de' } as const;
  expect(getDefaultReportOptions(settings, 'US').language).toBe('de');
});

test("the user's defaults replace the language and the region", () => {
  const reportDefaults = { language: 'fr', paperSize: 'a4' } as const;
  expect(
    getDefaultReportOptions({ ...DEFAULT_SETTINGS, reportDefaults }, 'US'),
  ).toMatchObject(reportDefaults);
});

test.each(['', '1.5', '-3', '1e3', '0x10'])(
  '"%s" is no sequence number',
  text => {
    expect(parseSequenceNumber(text)).toBeNaN();
  },
);

test.each(['0042', ' 42 ', '٤٢', '４２'])(
  '"%s" is sequence number 42',
  text => {
    expect(parseSequenceNumber(text)).toBe(42);
  },
);
