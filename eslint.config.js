const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const testFiles = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'app/src/testing/**'];

/** Builds a zone in which the `layers` of app/src cannot import from the `forbiddenLayers`. */
function createZone(layers, forbiddenLayers) {
  return {
    target: layers.map((layer) => `./app/src/${layer}`),
    from: forbiddenLayers.map((layer) => `./app/src/${layer}`),
    message: 'Imports point one way: screens → hooks → api and outbox.',
  };
}

const importZones = [
  {
    target: ['./app/src', './app/index.ts'],
    from: ['./app/dev', './app/src/testing'],
    message: 'The release must build without app/dev and the test helpers.',
  },
  createZone(['components', 'hooks', 'context'], ['screens']),
  createZone(['api', 'outbox'], ['screens', 'navigation', 'components', 'hooks', 'context']),
  createZone(['api'], ['outbox']),
  createZone(
    ['lib', 'theme', 'i18n'],
    ['screens', 'navigation', 'components', 'hooks', 'context', 'outbox', 'services'],
  ),
];

const hermesMessage = 'Hermes lacks this API on iOS, Android or both.';
const missingIntlMembers = [
  'PluralRules',
  'RelativeTimeFormat',
  'DisplayNames',
  'Segmenter',
  'ListFormat',
  'Locale',
  'supportedValuesOf',
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/generated/',
    'server/',
    'e2e/test-results/',
    'e2e/playwright-report/',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/app/tsconfig.json` } } },
    rules: {
      // tsc reports these, and the import plugin needs to parse every dependency to do so.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescriptEslint.configs.recommended.map(({ rules }) => rules)),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // Playwright's fixtures take a callback named `use`, which is not React's.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['app/index.ts', 'app/src/**'],
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>: the index bundles every icon.',
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: `${hermesMessage} Use expo-crypto.` },
        { name: '__DEV__', message: 'The dev entry hands stand-ins in; src/ has no dev branch.' },
      ],
      'no-restricted-properties': [
        'error',
        ...missingIntlMembers.map((property) => ({
          object: 'Intl',
          property,
          message: hermesMessage,
        })),
        { object: 'Object', property: 'groupBy', message: hermesMessage },
        ...['toSorted', 'formatRange', 'formatToParts'].map((property) => ({
          property,
          message: hermesMessage,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "Property[key.name='signDisplay']", message: hermesMessage },
        {
          selector: "Property[key.name='notation'][value.value='compact']",
          message: hermesMessage,
        },
      ],
    },
  },
]);
