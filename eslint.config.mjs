import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Imports run one way: screens, then components and store, then modules. */
function restrictImports(files, directories, packages = []) {
  const group = ['dev', 'test', ...directories].map(directory => `**/${directory}/**`);
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ group: [...group, ...packages] }] }],
    },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'generated', 'coverage', 'test-results', 'vendor']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      // These exist in the browser preview but not on a phone.
      'no-restricted-globals': [
        'error',
        'document',
        'window',
        'navigator',
        'location',
        'localStorage',
        'Buffer',
      ],
    },
  },
  {
    files: ['*.config.js', 'test/jest/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['src/**', 'index.js'], []),
  restrictImports(['src/{components,hooks,i18n,theme}/**'], ['screens']),
  restrictImports(['src/store/**'], ['screens', 'components', 'navigation', 'hooks']),
  restrictImports(
    ['src/modules/**'],
    ['screens', 'components', 'navigation', 'hooks', 'store', 'i18n', 'theme'],
    ['react', 'react-*', '@react*/*', '@reduxjs/*', 'redux*'],
  ),
);
