const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const fs = require('node:fs');
const path = require('node:path');

// What each part of src/ may import besides itself.
const MAY_IMPORT = {
  domain: [],
  theme: [],
  widgets: ['domain', 'theme'],
  services: ['domain', 'widgets'],
  store: ['domain', 'services'],
  components: ['domain', 'theme'],
  flows: ['domain', 'theme', 'services', 'store', 'components', 'navigation/routes.ts'],
};
const FEATURES_MAY_IMPORT = [...MAY_IMPORT.flows, 'flows'];

const zone = (part, allowed) => ({ target: `./src/${part}`, from: './src', except: [part, ...allowed] });
const zones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test'] },
  ...Object.entries(MAY_IMPORT).map(([part, allowed]) => zone(part, allowed)),
  ...fs
    .readdirSync(path.join(__dirname, 'src/features'))
    .map((feature) => zone(`features/${feature}`, FEATURES_MAY_IMPORT)),
];

const HEAVY_ROOTS = [
  '@hugeicons/core-free-icons',
  'date-fns',
  '@expo-google-fonts/museomoderno',
  '@expo-google-fonts/plus-jakarta-sans',
].map((name) => ({ name, message: 'The package root pulls in everything. Import by path.' }));

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-iap',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-localization',
  'expo-notifications',
  'expo-sharing',
].map((name) => ({ name, message: 'Only the adapters in src/services/device/ talk to the device.' }));

const MISSING_IN_HERMES = [
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'DisplayNames',
    'ListFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { object: 'Object', property: 'groupBy' },
  { property: 'formatToParts' },
  { property: 'toSorted' },
].map((entry) => ({ ...entry, message: 'Hermes lacks this.' }));

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'ios', 'android', 'test-results'] },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  // These parse every imported package, to find only what tsc already reports.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['*.js', 'plugins/**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'app.config.ts', '{src,dev,plugins}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: [...HEAVY_ROOTS, ...DEVICE_LIBRARIES] }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        { selector: "Property[key.name='notation']", message: 'Hermes on iOS lacks compact notation.' },
      ],
    },
  },
  {
    files: ['src/services/device/**'],
    rules: { 'no-restricted-imports': ['error', { paths: HEAVY_ROOTS }] },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: HEAVY_ROOTS,
          patterns: [{ regex: '^@?(react|expo|zustand)', message: 'The domain is plain TypeScript.' }],
        },
      ],
    },
  },
]);
