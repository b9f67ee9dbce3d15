import { join } from 'node:path';
import { defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';

const usual = {
  testTimeout: 90_000,
  hookTimeout: 120_000,
  isolate: false,
  // Optimising the embedded database's code would take longer than the tests' queries do.
  execArgv: ['--liftoff-only'],
};

/** Vitest goes by a file's size, but a short file that runs long would keep one core busy after the others have ended. */
class LongestFirst extends BaseSequencer {
  async sort(files) {
    const long = [/system\/(embedded|phone-bundles)/, /\/(system|admin)\/|strangers|embedded/];
    const weight = ({ moduleId }) => long.filter((pattern) => pattern.test(moduleId)).length;
    return (await super.sort(files)).sort((one, other) => weight(other) - weight(one));
  }
}

export default defineConfig({
  test: {
    sequence: { sequencer: LongestFirst },
    projects: [
      { test: { ...usual, name: 'unit', include: ['{contract,server}/**/*.test.ts'] } },
      {
        // The fault tests run the app's own socket module.
        resolve: { alias: { '@': join(import.meta.dirname, 'client/src') } },
        test: { ...usual, name: 'e2e', globalSetup: 'e2e/support/template.ts', include: ['e2e/system/*.test.ts'] },
      },
      {
        test: {
          ...usual,
          name: 'postgres',
          include: ['server/**/*.api.test.ts'],
          globalSetup: 'server/testing/postgres.ts',
        },
      },
    ],
  },
});
