import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

const patience = { testTimeout: 90_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...patience,
          name: 'unit',
          execArgv: ['--liftoff-only'],
          isolate: false,
          include: ['{contract,server}/**/*.test.ts'],
        },
      },
      {
        test: {
          ...patience,
          name: 'postgres',
          isolate: false,
          include: ['server/**/*.api.test.ts'],
          globalSetup: 'server/testing/postgres.ts',
        },
      },
      {
        // The fault tests run the app's own socket module.
        resolve: { alias: { '@': join(import.meta.dirname, 'client/src') } },
        test: { ...patience, name: 'system', include: ['e2e/system/*.test.ts'] },
      },
    ],
  },
});
