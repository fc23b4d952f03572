import fc from 'fast-check';
import { createFormatters } from '../i18n/createFormatters';
import { LANGUAGES } from './languages';
import { measuredValueSchema } from './measurement';
import {
  getDecimalSeparator,
  parseMeasuredValue,
  toggleSymbol,
} from './parseMeasuredValue';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const languageArbitrary = fc.constantFrom(...LANGUAGES);
const keypadTextArbitrary = fc.string({
  unit: fc.constantFrom(...'0011235789.,-<> '),
  maxLength: 8,
});

it.each([
  ['0,35', 'de', null, 0.35, 2],
  ['0.35', 'de', null, 0.35, 2],
  ['-18,5', 'de', null, -18.5, 1],
  ['0.50', 'en', null, 0.5, 2],
  ['1,234', 'de', null, 1.234, 3],
  ['1.234', 'en', null, 1.234, 3],
  ['0,234', 'en', null, 0.234, 3],
  ['1,2345', 'en', null, 1.2345, 4],
  [',5', 'en', null, 0.5, 1],
  [' > 500 ', 'en', '>', 500, 0],
  ['<−0,1', 'fr', '<', -0.1, 1],
  ['-0', 'en', null, 0, 0],
  ['١٢٫٣٤٥', 'de', null, 12.345, 3],
  ['\u200f۱۲،۵', 'ar', null, 12.5, 1],
  ['२३०.९', 'hi', null, 230.9, 1],
  ['＜－１２．５', 'ja', '<', -12.5, 1],
])(
  'reads %j in %s',
  (text, language, comparator, number, fractionDigitCount) => {
    expect(parseMeasuredValue(text, language)).toEqual({
      status: 'valid',
      value: { comparator, number, fractionDigitCount },
    });
  },
);

it.each([
  ['  ', 'empty'],
  ['-', 'incomplete'],
  ['<', 'incomplete'],
  ['12,', 'incomplete'],
  ['1,2,3', 'invalid'],
  ['1.234,5', 'invalid'],
  ['1 234', 'invalid'],
  ['12 V', 'invalid'],
  ['10²', 'invalid'],
  ['1e3', 'invalid'],
  ['0x10', 'invalid'],
  ['Infinity', 'invalid'],
  ['-<5', 'invalid'],
  ['1234567890123456', 'tooManyDigits'],
])('gives %j no value, as %s', (text, status) => {
  expect(parseMeasuredValue(text, 'de')).toEqual({ status });
});

it.each([
  ['1,234', 'en', '1.234', '1234'],
  ['>12.500', 'de', '>12,500', '>12500'],
])(
  'offers both readings of %j in %s',
  (text, language, decimalText, integerText) => {
    expect(parseMeasuredValue(text, language)).toEqual({
      status: 'ambiguous',
      decimalText,
      integerText,
    });
  },
);

it.each(LANGUAGES)('uses the decimal separator that %s prints', language => {
  expect(getDecimalSeparator(language)).toBe(
    createFormatters(language, '').decimalSeparator,
  );
});

it('prints every valid value with the digits that were typed', () => {
  fc.assert(
    fc.property(
      languageArbitrary,
      fc.nat(9_999_999),
      fc.stringMatching(/^\d{1,8}$/),
      (language, integer, fraction) => {
        const text = `${integer}${getDecimalSeparator(language)}${fraction}`;
        const { value } = parseMeasuredValue(text, language);
        const { formatDecimal } = createFormatters(language, '');
        expect(formatDecimal(value.number, value.fractionDigitCount)).toBe(
          text,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('yields only storable values, for any text', () => {
  fc.assert(
    fc.property(
      fc.oneof(keypadTextArbitrary, fc.string({ unit: 'binary' })),
      languageArbitrary,
      (text, language) => {
        const { value = null } = parseMeasuredValue(text, language);
        const storedValue = JSON.parse(JSON.stringify(value));
        expect(measuredValueSchema.nullable().parse(storedValue)).toEqual(
          value,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('never takes a valid prefix as the value', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.stringMatching(/^[a-zA-Z%/:*]\w{0,4}$/),
      (number, suffix) => {
        expect(parseMeasuredValue(`${number}${suffix}`, 'en').status).toBe(
          'invalid',
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('offers only readings that are valid themselves', () => {
  fc.assert(
    fc.property(
      languageArbitrary,
      fc.integer({ min: 1, max: 999_999 }),
      fc.stringMatching(/^\d{3}$/),
      (language, integer, fraction) => {
        const separator = getDecimalSeparator(language) === '.' ? ',' : '.';
        const { decimalText, integerText } = parseMeasuredValue(
          `${integer}${separator}${fraction}`,
          language,
        );
        expect(
          [decimalText, integerText].map(
            text => parseMeasuredValue(text, language).value.number,
          ),
        ).toEqual([
          Number(`${integer}.${fraction}`),
          Number(integer + fraction),
        ]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['', '-', '-'],
  ['18,5', '-', '-18,5'],
  ['-18,5', '-', '18,5'],
  ['<5', '-', '<-5'],
  ['-5', '>', '>-5'],
  ['<5', '>', '>5'],
  ['<5', '<', '5'],
])('turns %j with the %s key into %j', (text, symbol, expectedText) => {
  expect(toggleSymbol(text, symbol)).toBe(expectedText);
});
