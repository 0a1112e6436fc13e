import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

/** `target` may not import from any of `sources`. */
function forbidImports(target, sources) {
  return sources.map((from) => ({ target, from }));
}

function listAppLayers(...layerNames) {
  return layerNames.map((layerName) => `app/src/${layerName}`);
}

const IMPORT_ZONES = [
  ...forbidImports('contract/src', ['app', 'server']),
  ...forbidImports('server/src', ['server/dev', 'server/test', 'app']),
  ...forbidImports('server/dev', ['server/test']),
  ...forbidImports(['app/src', 'app/index.ts'], ['app/dev', 'app/test', 'server']),
  ...forbidImports('app/src/screens', listAppLayers('navigation')),
  ...forbidImports('app/src/features', listAppLayers('navigation', 'screens')),
  ...forbidImports('app/src/api', listAppLayers('navigation', 'screens', 'features', 'ui')),
  ...forbidImports('app/src/ui', listAppLayers('navigation', 'screens', 'features', 'api')),
  ...forbidImports(
    'app/src/services',
    listAppLayers('navigation', 'screens', 'features', 'api', 'ui'),
  ),
];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_INTL_CLASSES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

export default defineConfig([
  globalIgnores(['**/.expo', '**/dist', '.data', 'screenshots/output']),
  expoConfig,
  {
    settings: {
      react: { version: '19.3' },
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', 'app/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['internal', 'parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@toile/**', group: 'external' }],
          distinctGroup: false,
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // JSX text is not HTML in React Native.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['*/test/**'],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['app/src/**', 'contract/src/**'],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }, '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_CLASSES.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['app/src/screens/*/*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^\\.\\./[^.]', message: 'A screen imports no other screen.' }] },
      ],
    },
  },
  {
    files: ['app/src/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            'lucide-react-native',
            '@expo-google-fonts/inter',
            '@expo-google-fonts/newsreader',
          ].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import the single icon or font: the index adds megabytes to the bundle.',
          })),
        },
      ],
    },
  },
]);
