import type { Language } from './languages';

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];
const LANGUAGES_WITHOUT_SPACES: readonly Language[] = ['ja', 'zh-Hans'];

function getSubtags(locale: string): string[] {
  return locale.toLowerCase().split(/[-_]/);
}

function matchesLanguage(locale: string, language: Language): boolean {
  const [primary, ...subtags] = getSubtags(locale);
  if (language !== 'zh-Hans') {
    return primary === language;
  }
  // Android lists Mandarin as cmn.
  return (
    (primary === 'zh' || primary === 'cmn') &&
    !subtags.some(subtag => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag))
  );
}

/** The member of `locales` for `language`, in `region` if there is one. */
export function findDictationLocale(
  locales: string[],
  language: Language,
  region: string,
): string | null {
  const matches = locales.filter(locale => matchesLanguage(locale, language));
  const regionalMatch = matches.find(locale =>
    getSubtags(locale).slice(1).includes(region.toLowerCase()),
  );
  return regionalMatch ?? matches[0] ?? null;
}

/** A text and an offset into it, in UTF-16 units. */
export interface TextWithCursor {
  text: string;
  cursor: number;
}

/** Inserts `speech` unchanged, adding a space where it would touch a word. */
export function insertSpeech(
  { text, cursor }: TextWithCursor,
  speech: string,
  language: Language,
): TextWithCursor {
  if (speech === '') {
    return { text, cursor };
  }
  const space = LANGUAGES_WITHOUT_SPACES.includes(language) ? '' : ' ';
  const before = text.slice(0, cursor);
  const after = text.slice(cursor);
  const start = before + (/\S$/.test(before) ? space : '') + speech;
  return {
    text: start + (/^[^\s.,;:!?)]/.test(after) ? space : '') + after,
    cursor: start.length,
  };
}
