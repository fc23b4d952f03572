import { filterBySearch } from './textSearch';

function isMatch(fields: string[], query: string) {
  return filterBySearch([fields], query, item => item).length === 1;
}

describe('filterBySearch', () => {
  it.each([
    ['letter case', 'Main PANEL', 'main panel'],
    ['accents in the text', 'Prüfung Chaudière', 'prufung chaudiere'],
    ['accents in the query', 'Chaudiere', 'CHAUDIÈRE'],
    ['decomposed accents', 'Pru\u0308fung', 'prüfung'],
    ['word order', 'Panel B inspection', 'inspection panel'],
    ['surrounding spaces', 'Panel B', '  panel   b '],
    ['the German sharp s', 'Hauptstraße', 'HAUPTSTRASSE'],
    ['Polish and Vietnamese strokes', 'Łącznik Điện', 'lacznik dien'],
    ['Turkish dotted and dotless i', 'İzolasyon ısı', 'izolasyon ISI'],
    ['Arabic vowel marks', 'لَوْحَة', 'لوحة'],
    ['full-width forms', '配電盤Ｂ－１２', 'b-12'],
  ])('ignores %s', (_, text, query) => {
    expect(isMatch([text], query)).toBe(true);
  });

  it('matches words from different fields', () => {
    expect(isMatch(['Load test', 'Basement'], 'basement load')).toBe(true);
  });

  it('requires every word', () => {
    expect(isMatch(['Load test'], 'load boiler')).toBe(false);
  });

  it('does not match a word across two fields', () => {
    expect(isMatch(['Load', 'test'], 'loadtest')).toBe(false);
  });

  it('treats pattern characters as text', () => {
    expect(isMatch(['Panel B'], '.*')).toBe(false);
  });

  it('distinguishes Hindi vowel signs', () => {
    expect(isMatch(['पानी'], 'पीना')).toBe(false);
  });

  it('keeps every item for a blank query', () => {
    expect(filterBySearch(['a', 'b'], ' ', item => [item])).toEqual(['a', 'b']);
  });
});
