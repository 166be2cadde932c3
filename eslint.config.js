const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18nextPlugin = require('eslint-plugin-i18next');

const PRODUCTION_FILES = ['index.ts', '{app,src,modules}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];

const MISSING_IN_HERMES = 'Hermes does not implement this API.';
const HERMES_RESTRICTIONS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['DisplayNames', 'Locale', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: MISSING_IN_HERMES }));

const BARREL_IMPORTS = [
  'lucide-react-native',
  'date-fns',
  'date-fns/locale',
  '@expo-google-fonts/fraunces',
  '@expo-google-fonts/ibm-plex-mono',
].map((name) => ({ name, allowTypeImports: true, message: 'Import one subpath per item.' }));

/** Forbids imports of the directories under `src/` named in `upperLayers`, and of `packages`. */
function restrictImports(files, upperLayers, packages = []) {
  const patterns = [
    { regex: '(^|/)(dev|testing)/', message: 'Production code must not import dev/ or testing/.' },
    ...upperLayers.map((layer) => ({
      regex: `^(@|\\.\\.(/\\.\\.)*)/${layer}/`,
      message: `Imports go app → components → hooks → db and services → domain.`,
    })),
    ...packages.map((regex) => ({ regex, message: 'The domain layer is plain TypeScript.' })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['output', 'ios', 'android', '**/.expo', '**/dist']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      // TypeScript checks these, and the import plugin does so by parsing every dependency.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window', 'Buffer'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours are defined in src/theme/colors.json.',
        },
        {
          selector:
            'JSXAttribute[name.name=/(^|-|[a-z])([lL]abel|title|message|placeholder)$/] > Literal[value=/[A-Za-z]/]',
          message: 'Text for users comes from the locale files.',
        },
      ],
    },
  },
  {
    files: ['{app,src}/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next: i18nextPlugin },
    rules: { 'i18next/no-literal-string': 'error' },
  },
  restrictImports(PRODUCTION_FILES, []),
  restrictImports(['src/{hooks,store,i18n,theme}/**'], ['components']),
  restrictImports(['src/{db,services,sync}/**'], ['components', 'hooks', 'store']),
  restrictImports(
    ['src/domain/**'],
    ['components', 'hooks', 'store', 'db', 'services', 'sync', 'i18n', 'theme'],
    ['^(react|expo|@expo|@react-native)'],
  ),
]);
