/** From top to bottom. A directory imports only its own and lower layers. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['store', 'usecases'],
  ['repositories', 'imaging', 'reports', 'backup'],
  ['storage'],
  ['database', 'encryption'],
  ['services'],
  ['theme', 'i18n'],
  ['domain'],
];

/** Views read through hooks and write through use cases. */
const VIEW_DIRECTORIES = ['navigation', 'screens', 'components'];
const DATA_DIRECTORIES = ['repositories', 'storage', 'database', 'encryption'];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-voice/*',
  '@sayem314/react-native-keep-awake',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-pdf',
  'react-native-quick-*',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-vision-camera',
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const HERMES_MESSAGE = 'Hermes does not provide this API.';

const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**', '**/bench/**', 'node:*'],
  message: 'The app must not import development code or Node modules.',
};
const DEVICE_IMPORTS = {
  group: [...DEVICE_LIBRARIES, '**/services/native', '**/specs/*'],
  message: 'Device access belongs in src/services/native, behind Services.',
};
const FRAMEWORK_IMPORTS = {
  group: ['react', 'react-native', 'react-i18next', '@shopify/*'],
  message: 'src/domain holds schemas and pure rules only.',
};

/** Matches an import of `src/<directory>` by a file `depth` levels below `src`. */
function getDirectoryImports(directories, depth, message) {
  const prefix = '../'.repeat(depth);
  return { group: directories.map(name => prefix + name), message };
}

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: patterns.filter(({ group }) => group.length > 0) },
      ],
    },
  };
}

/** One override per depth, because `../../backup` depends on the importer's. */
function restrictDirectory(directory, upperDirectories) {
  const isView = VIEW_DIRECTORIES.includes(directory);
  return [1, 2, 3, 4].map(depth =>
    restrictImports(`src/${directory}/${'*/'.repeat(depth - 1)}*`, [
      TOOLING_IMPORTS,
      ...(directory === 'services' && depth > 1 ? [] : [DEVICE_IMPORTS]),
      ...(directory === 'domain' ? [FRAMEWORK_IMPORTS] : []),
      getDirectoryImports(
        upperDirectories,
        depth,
        `src/${directory} must not import a higher layer.`,
      ),
      getDirectoryImports(
        isView ? DATA_DIRECTORIES : [],
        depth,
        'Views read through hooks and write through use cases.',
      ),
    ]),
  );
}

const layerOverrides = [
  restrictImports('src/**', [TOOLING_IMPORTS, DEVICE_IMPORTS]),
  ...restrictDirectory('navigation', []),
  ...LAYERS.flatMap((layer, layerIndex) =>
    layer.flatMap(directory =>
      restrictDirectory(directory, LAYERS.slice(0, layerIndex).flat()),
    ),
  ),
];

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['TextDecoder', 'structuredClone', 'FinalizationRegistry'].map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
    ...[
      'window',
      'document',
      'localStorage',
      'navigator',
      'Buffer',
      'crypto',
    ].map(name => ({
      name,
      message: 'Phones do not have this global.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      'Array.fromAsync',
      'Intl.DisplayNames',
      'Intl.ListFormat',
      'Intl.Locale',
      'Intl.RelativeTimeFormat',
      'Intl.Segmenter',
      'Map.groupBy',
      'Object.groupBy',
      'Uint8Array.fromBase64',
      'Uint8Array.fromHex',
    ].map(name => {
      const [object, property] = name.split('.');
      return { object, property, message: HERMES_MESSAGE };
    }),
    ...['toSorted', 'formatToParts', 'throwIfAborted'].map(property => ({
      property,
      message: HERMES_MESSAGE,
    })),
    { object: 'Alert', property: 'alert', message: 'Use the in-app dialog.' },
  ],
};

const DIRECTION_MESSAGE = 'Use start and end, which follow the text direction.';
const STYLE_CONTEXT =
  ':matches(CallExpression[callee.object.name="StyleSheet"], CallExpression[callee.name=/Styles/], JSXAttribute[name.name=/[sS]tyle$/])';

const TEXT_MESSAGE = 'User-facing text must come from t()';
const TEXT_PROP =
  /^(aria-label|aria-valuetext|accessibilityHint|label|title|subtitle|message|placeholder|description|caption|hint|text|alt|.+(Label|Title|Message|Text))$/;

const viewRules = {
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'Property[key.name=/^(margin|padding|border(Top|Bottom)?)(Left|Right)/]',
      message: DIRECTION_MESSAGE,
    },
    {
      selector: `${STYLE_CONTEXT} Property[key.name=/^(left|right)$/]`,
      message: DIRECTION_MESSAGE,
    },
    // The i18next rule skips elements inside props such as `footer`.
    {
      selector: `JSXAttribute JSXElement :matches(JSXText, JSXAttribute[name.name=${TEXT_PROP}] > Literal)[value=/[A-Za-z]/]`,
      message: TEXT_MESSAGE,
    },
  ],
  'i18next/no-literal-string': [
    'error',
    {
      mode: 'jsx-only',
      'jsx-attributes': { include: [TEXT_PROP] },
      'object-properties': { include: [TEXT_PROP] },
      words: { exclude: [/^[^\p{L}]*$/u] },
      // Except for `map`, a call's arguments are keys and options, not text.
      callees: { exclude: [/^(?![^]*\.map$)/] },
      message: TEXT_MESSAGE,
    },
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['i18next'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/', 'test-results/'],
  overrides: [
    ...layerOverrides,
    { files: 'src/**', excludedFiles: TEST_FILES, rules: hermesRules },
    {
      files: 'src/**',
      excludedFiles: [...TEST_FILES, 'src/services/**'],
      rules: viewRules,
    },
    {
      files: ['*.cjs', '*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      parserOptions: { sourceType: 'module' },
      env: { node: true },
    },
    { files: '*.mts', rules: { 'no-undef': 'off', 'no-unused-vars': 'off' } },
  ],
};
