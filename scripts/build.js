// Builds the named parts into dist/, or with no name, all that the server needs.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { build } from 'esbuild';
import { notice } from './notice.js';
import { EXPO, ROOT, run } from './run.js';

const DIST = join(ROOT, 'dist');

const PARTS = {
  places: () => run('npx tsx server/scripts/build-places.ts'),

  roads: () => run('npx tsx server/scripts/build-roads.ts'),

  async database() {
    const engine = await PGlite.create();
    writeFileSync(
      join(DIST, 'empty-database.tar.gz'),
      Buffer.from(await (await engine.dumpDataDir('gzip')).arrayBuffer()),
    );
    await engine.close();
  },

  notice: () => writeFileSync(join(DIST, 'NOTICE.txt'), notice()),

  server: () =>
    build({
      absWorkingDir: ROOT,
      entryPoints: {
        server: 'server/src/admin/cli.ts',
        'embedded-thread': 'server/src/database/engine/embedded-thread.js',
      },
      outdir: 'dist',
      bundle: true,
      platform: 'node',
      format: 'esm',
      packages: 'external',
      alias: { '@tds/contract': './contract/src/index.ts' },
    }),

  web: async () => (await import('./browser-app.js')).buildBrowserApp({ draft: false }),

  draft: async () => (await import('./browser-app.js')).buildBrowserApp({ draft: true }),

  phones() {
    // On Linux, Hermes's compiler is shipped for x64 only. Bundling alone still finds what only a browser accepts.
    const flags = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode --no-minify' : '';
    run(`npx expo export --platform ios --platform android ${flags} --output-dir dist/phones`, {
      folder: 'client',
      env: EXPO,
    });
  },
};

mkdirSync(DIST, { recursive: true });
const asked = process.argv.slice(2);
for (const part of asked.length > 0 ? asked : ['places', 'roads', 'database', 'notice', 'server', 'web']) {
  console.log(`Building: ${part}`);
  await PARTS[part]();
}
