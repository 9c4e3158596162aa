const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'test/**'];

function restrictImportsTo(target, forbiddenDirectories) {
  return forbiddenDirectories.map((directory) => ({ target, from: directory }));
}

const UI_DIRECTORIES = ['./src/screens', './src/components', './src/hooks', './src/navigation'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'test-results/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['*.config.js', 'dev/**', 'e2e/**', 'benchmarks/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...restrictImportsTo(['./src', './index.js'], ['./dev', './test', './e2e']),
            { target: './src/!(adapters)/**', from: './src/adapters' },
            { target: './src/*.js', from: './src/adapters' },
            ...restrictImportsTo('./src/store', UI_DIRECTORIES),
            ...restrictImportsTo('./src/services', [...UI_DIRECTORIES, './src/store']),
            { target: './src/domain', from: './src', except: ['./domain'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '*redux*', '@*/*', 'expo*'] }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Color literals belong in src/theme.',
        },
      ],
    },
  },
]);
