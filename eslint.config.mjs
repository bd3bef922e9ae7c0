import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const JEST_FILES = ['**/*.test.{ts,tsx}'];

// The directories of src/, from the top layer down. A layer imports no layer above it.
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['services', 'theme', 'utils'],
  ['platform'],
];

const WHOLE_DATE_FNS = {
  regex: '^date-fns(/locale|/fp)?$',
  message: 'Metro bundles the whole library. Import one function, such as date-fns/format.',
};
const DEVELOPMENT_CODE = {
  regex: '^(\\.\\.?/)+(dev|test|e2e)/',
  message: 'Release code must not import development or test code.',
};

const DOM_GLOBALS = [
  'caches',
  'document',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'matchMedia',
  'navigator',
  'sessionStorage',
  'window',
];

// Chromium and Node have these, so only a phone would show the failure.
const HERMES_MESSAGE = 'Hermes does not implement it.';
const HERMES_MISSING_GLOBALS = ['crypto', 'Iterator', 'structuredClone', 'TextDecoder'];
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    property => ({ object: 'Intl', property }),
  ),
];

/** @returns {import('eslint').Linter.RulesRecord} */
function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns: [WHOLE_DATE_FNS, ...patterns] }] };
}

const layerConfigs = LAYERS.slice(1).map((directories, index) => ({
  files: directories.map(directory => `src/${directory}/**`),
  ignores: JEST_FILES,
  rules: restrictImports(DEVELOPMENT_CODE, {
    regex: `^(\\.\\./)+(${LAYERS.slice(0, index + 1)
      .flat()
      .join('|')})/`,
    message: `Imports point one way: ${LAYERS.map(layer => layer.join(', ')).join(' > ')}.`,
  }),
}));

export default defineConfig(
  globalIgnores(['.cache', 'android', 'coverage', 'ios', 'server', 'test-results', 'vendor']),
  js.configs.recommended,
  { rules: { curly: 'error', eqeqeq: ['error', 'smart'], ...restrictImports() } },
  { files: ['*.config.js', '.*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // React Navigation's types are extended through a declared namespace and an empty interface.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // Playwright reads a fixture's dependencies from this pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: JEST_FILES,
    rules: {
      ...restrictImports(DEVELOPMENT_CODE),
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...DOM_GLOBALS.map(name => ({ name, message: 'A phone has no DOM.' })),
        ...HERMES_MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map(property => ({ ...property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not implement the v flag.' },
      ],
    },
  },
  layerConfigs,
  {
    files: [...JEST_FILES, 'test/**', 'e2e/**/*.spec.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // A jest.mock factory cannot use imports.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: JEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', '**.assert'] }] },
  },
);
