const reactNativeConfig = require('@react-native/eslint-config/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Directories of src/, highest first. A layer may import only itself and the layers below it. */
const LAYERS = [
  ['app'],
  ['navigation', 'map', 'widget'],
  ['screens'],
  ['components', 'hooks'],
  ['lib', 'stores', 'theme'],
  ['repositories'],
  ['platform'],
];

const DEVICE_DIRECTORIES = ['app', 'map', 'platform/native', 'widget'];
const FIREBASE_DIRECTORIES = ['platform/native', 'repositories'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/testing/**'],
  message: 'Shipped code must not import dev/ or test helpers. Pass the value from an entry point.',
};
const DEVICE_IMPORTS = {
  group: [
    '@/platform/native/*',
    '@callstack/*',
    '@notifee/*',
    '@react-native-*/*',
    'react-native-*',
    '!react-native-gesture-handler',
    '!react-native-reanimated',
    '!react-native-safe-area-context',
    '!react-native-svg',
    '!react-native-worklets',
  ],
  message: 'Only a native adapter may import a device library. Use Services.',
};
const FIREBASE_IMPORTS = {
  group: ['firebase/*'],
  message: 'Only src/repositories/ may import Firebase.',
};
const BARREL_IMPORTS = {
  regex: '^(date-fns|lucide-react-native|es-toolkit(/[a-z]+)?)$',
  allowTypeImports: true,
  message: 'Metro does not tree-shake. Import the single function or icon by its subpath.',
};
const PARENT_IMPORTS = { group: ['../*'], message: 'Import another directory of src/ with "@/".' };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

function createLayerConfig(directory, layerIndex) {
  const upwardImports = {
    group: LAYERS.slice(0, layerIndex).flatMap(layer => layer.map(name => `@/${name}/*`)),
    message: `src/${directory}/ must not import a higher layer.`,
  };
  return restrictImports(
    [`src/${directory}/**`],
    [
      ...(layerIndex === 0 ? [] : [upwardImports]),
      BARREL_IMPORTS,
      PARENT_IMPORTS,
      ...(DEVICE_DIRECTORIES.includes(directory) ? [] : [DEVICE_IMPORTS]),
      ...(FIREBASE_DIRECTORIES.includes(directory) ? [] : [FIREBASE_IMPORTS]),
    ],
  );
}

const componentRules = {
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Identifier[name=/^(repositories|queryKey|useQueryClient)$/]',
      message: 'Repository calls and query keys belong in a hook in src/hooks/<area>/.',
    },
  ],
};

const HERMES_MESSAGE = 'Hermes or React Native does not implement this API, although Node does.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'FinalizationRegistry', 'structuredClone', 'TextDecoder', 'URL'].map(
      name => ({ name, message: HERMES_MESSAGE }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'throwIfAborted' },
      { object: 'AbortSignal', property: 'any' },
      { object: 'AbortSignal', property: 'timeout' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Object', property: 'groupBy' },
    ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
};

/** Everyday words and metaphors that have a technical term. See CONTRIBUTING.md. */
const DENIED_IDENTIFIERS = [
  'eventually',
  'folder',
  'got',
  'kept',
  'patience',
  'spot',
  'stuff',
  'thing',
  'things',
  'tries',
  'want',
  'wanted',
];

const NAMING_CONVENTIONS = [
  {
    selector: 'function',
    format: ['camelCase', 'PascalCase'],
    // A function has a verb and a noun, so at least two words. A component can have one.
    custom: { regex: '[A-Z]', match: true },
  },
  { selector: 'variable', format: ['camelCase', 'PascalCase', 'UPPER_CASE'] },
  { selector: 'parameter', format: ['camelCase', 'PascalCase'], leadingUnderscore: 'allow' },
  { selector: ['variable', 'parameter'], modifiers: ['destructured'], format: null },
  { selector: 'typeLike', format: ['PascalCase'] },
];

module.exports = [
  { ignores: ['.cache', 'build', 'coverage', 'test-results', '**/functions/lib'] },
  ...reactNativeConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      curly: 'error',
      'id-denylist': ['error', ...DENIED_IDENTIFIERS],
      // x and y are coordinates, and X is Lucide's name for the close icon.
      'id-length': ['error', { exceptions: ['_', 'x', 'y', 'X'], properties: 'never' }],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'no-void': 'off',
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:'], ['^@?\\w'], ['^@/'], ['^\\.']] },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/naming-convention': ['error', ...NAMING_CONVENTIONS] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['index.js', 'src/**', 'packages/**'], ignores: TEST_FILES, rules: hermesRules },
  { files: ['src/{components,navigation,screens}/**'], ignores: TEST_FILES, rules: componentRules },
  restrictImports(['index.js', 'functions/src/**'], []),
  restrictImports(['packages/**'], [BARREL_IMPORTS, DEVICE_IMPORTS, FIREBASE_IMPORTS]),
  ...LAYERS.flatMap((layer, index) => layer.map(directory => createLayerConfig(directory, index))),
  createLayerConfig('platform/native', LAYERS.length - 1),
];
