import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

const usual = {
  testTimeout: 90_000,
  hookTimeout: 120_000,
  // By default V8 optimises so much of the embedded database's code that it takes longer than the tests' queries.
  execArgv: ['--wasm-tiering-budget=1000000000'],
};

export default defineConfig({
  test: {
    // Projects run in the order of their names, so the many short files of `postgres` fill the end of `e2e`'s long ones.
    projects: [
      { test: { ...usual, name: 'unit', isolate: false, include: ['{contract,server}/**/*.test.ts'] } },
      {
        // The fault tests run the app's own socket module.
        resolve: { alias: { '@': join(import.meta.dirname, 'client/src') } },
        test: { ...usual, name: 'e2e', isolate: false, include: ['e2e/system/*.test.ts'] },
      },
      {
        test: {
          ...usual,
          name: 'postgres',
          isolate: false,
          include: ['server/**/*.api.test.ts'],
          globalSetup: 'server/testing/postgres.ts',
        },
      },
    ],
  },
});
