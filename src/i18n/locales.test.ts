import { join } from 'node:path';
import ts from 'typescript';
import { LANGUAGES } from '../domain/languages';
import { createI18n } from './createI18n';
import { loadTranslations } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenKeys(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenKeys(value, `${prefix}${key}.`),
  );
}

async function loadTexts(language) {
  return new Map(flattenKeys(await loadTranslations(language)));
}

/** A category that stands for a single number may spell that number out. */
function getPlaceholders(key, text) {
  const placeholders = new Set(text.match(/{{.+?}}/g));
  if (/_(zero|one|two)$/.test(key)) {
    placeholders.delete('{{count}}');
  }
  return [...placeholders].sort();
}

/** Every string that the source can build from literals and string unions. */
function collectSourceStrings() {
  const rootDirectory = join(__dirname, '../..');
  const { config } = ts.readConfigFile(
    join(rootDirectory, 'tsconfig.json'),
    ts.sys.readFile,
  );
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    config,
    ts.sys,
    rootDirectory,
  );
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const strings = new Set();

  function expandTemplate({ head, templateSpans }) {
    return templateSpans.reduce(
      (prefixes, { expression, literal }) => {
        const type = checker.getTypeAtLocation(expression);
        const values = (type.isUnion() ? type.types : [type]).map(
          member => member.value,
        );
        return prefixes.flatMap(prefix =>
          values.map(value => prefix + value + literal.text),
        );
      },
      [head.text],
    );
  }

  function visitNode(node) {
    if (ts.isStringLiteralLike(node)) {
      strings.add(node.text);
    } else if (ts.isTemplateExpression(node) && /^\w+\./.test(node.head.text)) {
      expandTemplate(node).forEach(text => strings.add(text));
    }
    ts.forEachChild(node, visitNode);
  }

  fileNames.forEach(fileName => visitNode(program.getSourceFile(fileName)));
  return strings;
}

describe.each(LANGUAGES)('%s', language => {
  it('has every key, with its own plural categories', async () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = [...(await loadTexts('en')).keys()].flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(category =>
            key.replace(PLURAL_SUFFIX, `_${category}`),
          )
        : key,
    );
    const translatedKeys = [...(await loadTexts(language))]
      .filter(([, text]) => text.trim() !== '')
      .map(([key]) => key);
    expect(translatedKeys.sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the same placeholders as English', async () => {
    const english = await loadTexts('en');
    const mismatches = [...(await loadTexts(language))].filter(
      ([key, text]) => {
        const englishText = english.get(key.replace(PLURAL_SUFFIX, '_other'));
        return (
          getPlaceholders(key, text).join() !==
          getPlaceholders(key, englishText).join()
        );
      },
    );
    expect(mismatches).toEqual([]);
  });
});

it('loads only the active language', async () => {
  expect(Object.keys((await createI18n('de')).store.data)).toEqual(['de']);
});

it('uses every key', async () => {
  const sourceStrings = collectSourceStrings();
  const keys = [...(await loadTexts('en')).keys()].map(key =>
    key.replace(PLURAL_SUFFIX, ''),
  );
  expect(keys.filter(key => !sourceStrings.has(key))).toEqual([]);
}, 300_000);
