import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

/** A folder may import only from those after it. */
const LAYERS = {
  'server/src': ['admin', 'controllers', 'model', 'database', 'places', 'gateways', 'config', 'utils'],
  'client/src': ['app', 'components', 'hooks', 'context', 'services', 'utils', 'constants', 'locales'],
};
const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const zones = [
  ...Object.entries(LAYERS).flatMap(([root, folders]) =>
    folders.slice(1).map((folder, above) => ({
      target: `./${root}/${folder}`,
      from: folders.slice(0, above + 1).map((upper) => `./${root}/${upper}`),
    })),
  ),
  { target: './contract', from: ['./server', './client'] },
  { target: './server', from: './client' },
  { target: './client', from: './server' },
];

export default defineConfig([
  globalIgnores(['**/dist', '**/build', 'data', '**/.expo', 'client/{ios,android}', 'test-results', 'screenshots']),
  expo,
  {
    settings: {
      'import/ignore': ['node_modules'],
      react: { version: '19' },
      'import/resolver': { typescript: { project: 'client/tsconfig.json' } },
    },
    // TypeScript checks these already, and much faster.
    rules: Object.fromEntries(
      ['namespace', 'named', 'default', 'export', 'no-named-as-default', 'no-named-as-default-member'].map((rule) => [
        `import/${rule}`,
        'off',
      ]),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    // A schema and its type share a name.
    rules: { '@typescript-eslint/no-redeclare': 'off' },
  },
  {
    files: ['{client,server,contract}/src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: ['**/src/**/*.{ts,tsx}'], ignores: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['server/**', 'e2e/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { Buffer: 'readonly', __dirname: 'readonly' } } },
  { files: ['client/testing/*.js'], languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly' } } },
]);
