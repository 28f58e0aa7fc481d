import js from '@eslint/js';
import hooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const PHONE_CODE = ['app/index.js', 'app/src/**', 'domain/src/**'];

const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'location', 'localStorage', 'alert'];
const GLOBALS_MISSING_IN_HERMES = ['crypto', 'TextDecoder', 'structuredClone', 'Buffer'];
const PROPERTIES_MISSING_IN_HERMES = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
    property => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
];

function forbidImports(files, workspaces, paths = []) {
  const names = workspaces.join('|');
  const patterns = [
    {
      regex: `^(@treuva/|(\\.\\./)+)(${names})(/|$)`,
      message: `This code must not import from ${workspaces.join(', ')}.`,
    },
  ];
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
  };
}

export default defineConfig(
  { ignores: ['**/dist', '.cache', '.data', 'test-results', 'app/android', 'app/ios'] },
  js.configs.recommended,
  ts.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      // Kysely and Redux Toolkit document destructuring their callback arguments.
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: [...TESTS, '**/*.js', '*.config.ts'],
    extends: [ts.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, __DEV__: 'readonly' } },
  },
  {
    files: ['app/src/**/*.{ts,tsx}', 'dev/browser/**/*.tsx'],
    ignores: TESTS,
    extends: [hooks.configs.flat.recommended],
  },
  { files: ['app/*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbidImports(['domain/src/**'], ['app', 'server', 'dev']),
  forbidImports(['server/src/**'], ['app', 'dev']),
  forbidImports(
    ['app/index.js', 'app/src/**'],
    ['server', 'dev'],
    [
      {
        name: 'lucide-react-native',
        allowTypeImports: true,
        message:
          "Import 'lucide-react-native/icons/NAME': the package root adds 1.9 MB to the bundle.",
      },
    ],
  ),
  {
    files: PHONE_CODE,
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS, ...GLOBALS_MISSING_IN_HERMES],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!='Text']) > JSXExpressionContainer > Literal",
          message: 'React Native rejects a string outside <Text>. The web build accepts it.',
        },
      ],
    },
  },
);
