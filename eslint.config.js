import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

/** A folder may import only from those after it. */
const LAYERS = {
  'server/src': ['admin', 'controllers', 'model', 'database', 'places', 'gateways', 'config', 'utils'],
  'client/src': ['entry', 'app', 'components', 'hooks', 'context', 'services', 'utils', 'constants', 'locales'],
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

/** One import of these would put the whole library into the browser's first load. */
const HEAVY = {
  'react-native-reanimated': 'Use components/shared/motion.',
  'react-native-gesture-handler': 'Use components/shared/Sheet.',
  '@gorhom/bottom-sheet': 'Use components/shared/Sheet.',
  '@expo/vector-icons': 'Use components/shared/Icon.',
  '@expo/vector-icons/Ionicons': 'Use components/shared/Icon.',
  '@expo/vector-icons/MaterialCommunityIcons': 'Use components/shared/Icon.',
  'date-fns': 'Import each function by its own path, such as date-fns/format.',
};
const kept = [
  ...Object.entries(HEAVY).map(([name, message]) => ({ name, message, allowTypeImports: true })),
  { name: 'react-native', importNames: ['Pressable'], message: 'Use Tappable, which ignores stray taps.' },
  { name: 'zod', allowImportNames: ['z'], allowTypeImports: true, message: 'The browser build has only `z`.' },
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
  {
    files: ['{client,contract}/src/**'],
    ignores: [...TESTS, 'client/src/components/shared/{SlidingSheet.tsx,Tappable.tsx,icon-sets.ts,motion.tsx}'],
    rules: { 'no-restricted-imports': ['error', { paths: kept }] },
  },
  { files: ['**/src/**/*.{ts,tsx}'], ignores: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['server/**', 'e2e/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { Buffer: 'readonly', __dirname: 'readonly' } } },
  {
    files: ['client/testing/*.js'],
    languageOptions: { globals: { jest: 'readonly', expect: 'readonly', beforeEach: 'readonly' } },
  },
]);
