const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  'test/**',
  'e2e/**',
  'server/test/**',
  '**/{playwright,vitest}.config.ts',
];

const standInImports = {
  regex: '(^|/)(dev|test|e2e|bench)/',
  message:
    'Production code must not import dev or test code. Hand stand-ins in from the dev entry point.',
};
const serverImports = {
  regex: '(^|/)server/',
  message: 'The app must not import server code. Use the generated types in src/types.',
};

/** Imports point one way: screens, components, hooks, services, adapters. */
function restrictAppLayer(layer, forbiddenLayers) {
  const upwardImports = {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})/`,
    message: `src/${layer} must not import from ${forbiddenLayers.join(', ')}.`,
  };
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [standInImports, serverImports, upwardImports] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'playwright-report',
    'test-results',
    'src/types/api.generated.ts',
  ]),
  { ignores: ['server/**'], extends: [expoConfig] },
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    // Playwright requires an object pattern as a fixture's first parameter, even an empty one.
    files: ['e2e/**/*.ts'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'src/**', 'modules/**', 'server/src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [standInImports, serverImports] }] },
  },
  restrictAppLayer('components', ['screens']),
  restrictAppLayer('hooks', ['screens', 'components']),
  restrictAppLayer('services', ['screens', 'components', 'hooks']),
  restrictAppLayer('adapters', ['screens', 'components', 'hooks', 'services']),
]);
