import { findDictationLocale, insertSpeech } from './dictation';

it.each([
  [['de-DE', 'de-AT'], 'de', 'AT', 'de-AT'],
  [['en-US', 'de_DE'], 'de', 'GB', 'de_DE'],
  [['zh-TW', 'cmn-Hans-CN'], 'zh-Hans', 'TW', 'cmn-Hans-CN'],
  [['zh-HK', 'cmn-Hant-TW', 'yue-CN'], 'zh-Hans', 'CN', null],
  [['en-US', 'fil-PH'], 'fr', 'US', null],
])(
  'matches %j to %s in %s as %s',
  (locales, language, region, expectedLocale) => {
    expect(findDictationLocale(locales, language, region)).toBe(expectedLocale);
  },
);

it.each([
  ['|', 'en', 'lug|'],
  ['L2| burnt', 'en', 'L2 lug| burnt'],
  ['L2 |burnt', 'en', 'L2 lug| burnt'],
  ['L2|.', 'en', 'L2 lug|.'],
  ['端子|焼損', 'ja', '端子lug|焼損'],
])('inserts speech at the cursor of %j', (before, language, after) => {
  const parseCursor = text => ({
    text: text.replace('|', ''),
    cursor: text.indexOf('|'),
  });
  expect(insertSpeech(parseCursor(before), 'lug', language)).toEqual(
    parseCursor(after),
  );
});
