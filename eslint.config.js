const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];
const SHIPPED_FILES = ['index.tsx', '{app,src,modules}/**/*.{ts,tsx}'];

// A directory imports only from the directories that follow it.
const LAYERS = [
  'dev',
  'app',
  'src/bootstrap',
  'src/features',
  'src/components',
  'src/store',
  'src/services',
  'src/shared',
  'src/domain',
];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  ...readdirSync('src/features').map((featureName) => ({
    target: `src/features/${featureName}`,
    from: 'src/features',
    except: [featureName],
  })),
  { target: LAYERS.slice(1, LAYERS.indexOf('src/services')), from: 'src/services/device' },
  { target: ['index.tsx', 'modules'], from: 'dev' },
];

const barrelImports = ['date-fns', 'lucide-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Metro does not tree-shake. Import the single function or icon by its subpath.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'output', 'android', 'ios']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      // TypeScript checks namespace members.
      'import/namespace': 'off',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // react-native-svg deprecates x and y as transforms, which also flags them on Rect.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': ['error', { paths: barrelImports }],
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'Temporal', 'crypto'].map((name) => ({ name, message: HERMES_MESSAGE })),
        ...['window', 'document', 'navigator', '__DEV__'].map((name) => ({
          name,
          message: 'Browser and development code belongs in dev/.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toBase64', 'fromBase64'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'].map(
          (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
        ),
      ],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: barrelImports, patterns: ['react*', 'expo*'] }],
    },
  },
]);
