import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'app/src/testing/**'];

const forbidImports = (files, patterns) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const serverCode = { group: ['@squash/server/*'], message: 'The app reaches the server by HTTP.' };
const layersAbove = (...layers) => ({
  regex: `^(\\.\\./)+(${layers.join('|')})/`,
  message: 'Imports run one way: screens → services → api → core.',
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/', 'playwright-report/']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.strict],
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type checker covers these, without parsing every dependency again.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['server/**', 'scripts/**', 'bench/**', 'e2e/**'],
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  {
    files: ['server/src/**'],
    ignores: [...tests, 'server/src/testing/**', '**/test*.ts', 'server/src/platform/paths.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[object.meta.name="import"][property.name!="resolve"]',
          message: 'The installed server is a bundle. Find its files with platform/paths.',
        },
      ],
    },
  },
  forbidImports(
    ['core/src/**'],
    [
      {
        group: ['node:*', 'react', 'react-*', 'expo*', '@squash/*'],
        message: 'core has no I/O and no React, and imports neither side.',
      },
    ],
  ),
  forbidImports(['app/src/**'], [serverCode]),
  forbidImports(['app/src/screens/**'], [serverCode, { group: ['axios', 'socket.io-client'] }]),
  forbidImports(['app/src/components/**'], [serverCode, layersAbove('screens')]),
  forbidImports(['app/src/services/**'], [serverCode, layersAbove('screens', 'components')]),
  forbidImports(
    ['app/src/api/**'],
    [serverCode, layersAbove('screens', 'components', 'services', 'context')],
  ),
  forbidImports(
    ['server/src/*/**'],
    [
      {
        regex: '^\\.\\./(?!platform/)[^./]+/(area|\\w*[rR]outes)$',
        message: 'One area calls another through its logic, never its routes.',
      },
    ],
  ),
  forbidImports(
    ['server/src/platform/**'],
    [{ regex: '^\\.\\./', message: 'The platform knows no area.' }],
  ),
]);
