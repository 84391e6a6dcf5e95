const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** Imports run one way: each layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'store', 'db', 'lib'];

const LAYER_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  { target: './src/lib', from: './src/services' },
  { target: './src/services', from: ['./src/app', './src/components', './src/store', './src/db'] },
  { target: './src/constants', from: './src', except: ['./constants'] },
  {
    target: ['./src/App.tsx', './dev', ...LAYERS.map((layer) => `./src/${layer}`)],
    from: './src/services/device',
  },
  { target: ['./src', './index.tsx'], from: ['./dev', './test', './e2e', './bench'] },
];

const DEVICE_LIBRARIES = [
  'crypto',
  'document-picker',
  'file-system',
  'haptics',
  'localization',
  'notifications',
  'sharing',
  'sqlite',
].map((name) => `expo-${name}`);

const HERMES_MESSAGE = 'Hermes does not provide this API.';
const MISSING_HERMES_APIS = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

function restrictImports(group, message) {
  const textMessage = 'Use the component from components/ui, which applies the font.';
  const paths = [{ name: 'react-native', importNames: ['Text', 'TextInput'], message: textMessage }];
  return { 'no-restricted-imports': ['error', { paths, patterns: [{ group, message }] }] };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/expo-env.d.ts', 'android', 'ios', 'screenshots', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { typescript: typescriptEslint.plugin },
    rules: {
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
      'typescript/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { 'typescript/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      'typescript/no-floating-promises': 'error',
      'no-restricted-properties': ['error', ...MISSING_HERMES_APIS],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'document',
        'window',
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'Preview-only code belongs in dev/.' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/services/device/**', 'src/components/ui/Text.tsx', 'src/components/ui/TextField.tsx'],
    rules: restrictImports([...DEVICE_LIBRARIES, '@react-navigation/*'], 'Use a service, or expo-router.'),
  },
  {
    files: ['src/lib/**', 'src/db/**'],
    rules: restrictImports(['react*', 'expo*', 'zustand*'], 'lib/ and db/ must not depend on React or Expo.'),
  },
]);
