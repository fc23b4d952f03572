import type { Language } from './languages';
import type { MeasuredValue } from './measurement';

/** A double holds every decimal of this many digits exactly as typed. */
export const MAX_DIGIT_COUNT = 15;

export type ParsedValue =
  | { status: 'valid'; value: MeasuredValue }
  /** Each text is an unambiguous spelling of one reading. */
  | { status: 'ambiguous'; decimalText: string; integerText: string }
  /** `incomplete` becomes valid by typing further digits, as `-` or `0,` does. */
  | { status: 'empty' | 'incomplete' | 'invalid' | 'tooManyDigits' };

const DECIMAL_POINT_LANGUAGES: readonly Language[] = [
  'en',
  'ar',
  'hi',
  'ja',
  'ko',
  'zh-Hans',
];

const ARABIC_DECIMAL_SEPARATOR = '\u066b';
/** Arabic-Indic, Eastern Arabic-Indic, Devanagari and full-width digits. */
const NON_LATIN_DIGIT_PATTERN =
  /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\uff10-\uff19]/g;
const VALUE_PATTERN = /^([<>]?)\s*([-+]?)\s*(\d*)([.,\u066b]?)(\d*)$/;
const PREFIX_PATTERN = /^([<>]?)\s*([-+]?)\s*(.*)$/s;

export function getDecimalSeparator(language: Language): '.' | ',' {
  return DECIMAL_POINT_LANGUAGES.includes(language) ? '.' : ',';
}

function toLatinDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const isDevanagari = codePoint >= 0x0966 && codePoint <= 0x096f;
  return String(isDevanagari ? codePoint - 0x0966 : codePoint % 16);
}

/** NFKC is not used, because it would read `10²` as 102. */
function normalizeText(text: string): string {
  return text
    .replace(NON_LATIN_DIGIT_PATTERN, toLatinDigit)
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/[\u2212\u2013\uff0d]/g, '-')
    .replace(/[\u060c\uff0c]/g, ',')
    .replace(/\uff0e/g, '.')
    .replace(/\uff1c/g, '<')
    .replace(/\uff1e/g, '>')
    .trim();
}

/** `language` is the interface language in which `text` was typed. */
export function parseMeasuredValue(
  text: string,
  language: Language,
): ParsedValue {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') {
    return { status: 'empty' };
  }
  const match = VALUE_PATTERN.exec(normalizedText);
  if (match === null) {
    return { status: 'invalid' };
  }
  const [, comparator, sign, integer, separator, fraction] = match;
  if ((separator === '' ? integer : fraction) === '') {
    return { status: 'incomplete' };
  }
  const significantInteger = integer.replace(/^0+/, '');
  if (significantInteger.length + fraction.length > MAX_DIGIT_COUNT) {
    return { status: 'tooManyDigits' };
  }

  const decimalSeparator = getDecimalSeparator(language);
  const mayGroupThousands =
    significantInteger !== '' &&
    fraction.length === 3 &&
    separator !== decimalSeparator &&
    separator !== ARABIC_DECIMAL_SEPARATOR;
  if (mayGroupThousands) {
    const start = comparator + sign + integer;
    return {
      status: 'ambiguous',
      decimalText: start + decimalSeparator + fraction,
      integerText: start + fraction,
    };
  }
  return {
    status: 'valid',
    value: {
      comparator: comparator === '<' || comparator === '>' ? comparator : null,
      // Adding 0 turns -0, which JSON cannot store, into 0.
      number: Number(`${sign}0${integer}.${fraction}`) + 0,
      fractionDigitCount: fraction.length,
    },
  };
}

export type ValueSymbol = '-' | '<' | '>';

/** Adds `symbol` at its position before the digits, or removes it. */
export function toggleSymbol(text: string, symbol: ValueSymbol): string {
  const [, comparator = '', sign = '', digits = ''] =
    PREFIX_PATTERN.exec(normalizeText(text)) ?? [];
  return symbol === '-'
    ? comparator + (sign === '-' ? '' : '-') + digits
    : (comparator === symbol ? '' : symbol) + sign + digits;
}
