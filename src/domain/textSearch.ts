const NON_ASCII_PATTERN = /[^ -~]/;
/** Accents and Arabic vowel marks. Indic vowel signs are letters and stay. */
const ACCENT_PATTERN = /[\u0300-\u036f\u064b-\u065f]/g;

/** The letters that Unicode decomposition leaves unchanged. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const BASE_LETTER_PATTERN = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);

/** Joins `fields` into one text without letter case and accents. */
export function createSearchText(fields: string[]): string {
  const text = fields.join(' ');
  // On Android, each `normalize` call crosses into Java.
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(BASE_LETTER_PATTERN, letter => BASE_LETTERS[letter]);
}

/**
 * The items whose text contains every word of `query`, in any order.
 * `searchTexts[index]` is the `createSearchText` result for `items[index]`.
 */
export function searchItems<Item>(
  items: Item[],
  searchTexts: string[],
  query: string,
): Item[] {
  const terms = createSearchText([query]).match(/\S+/g);
  if (terms === null) {
    return items;
  }
  const [firstTerm, ...otherTerms] = terms;
  const containsOtherTerms = (text: string): boolean =>
    otherTerms.every(term => text.includes(term));
  return items.filter(
    (_, index) =>
      searchTexts[index].includes(firstTerm) &&
      containsOtherTerms(searchTexts[index]),
  );
}

/** `searchItems` for a list short enough to normalize on each keystroke. */
export function filterBySearch<Item>(
  items: Item[],
  query: string,
  getFields: (item: Item) => string[],
): Item[] {
  if (query.trim() === '') {
    return items;
  }
  const searchTexts = items.map(item => createSearchText(getFields(item)));
  return searchItems(items, searchTexts, query);
}
