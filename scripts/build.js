// Builds the named parts into dist/, or with no name, all that the server needs.
import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import { build } from 'esbuild';
import { notice } from './notice.js';
import { ROOT, run } from './run.js';

const DIST = join(ROOT, 'dist');
const EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const ICON_FONT = 'build/icons.woff2';

function precompress(folder) {
  for (const file of readdirSync(folder, { recursive: true }).filter((name) => /\.(js|css|json|ico)$/.test(name))) {
    // The best setting is slow, and the map's data is far larger than the scripts.
    const packed = brotliCompressSync(readFileSync(join(folder, file)), {
      params: { [constants.BROTLI_PARAM_QUALITY]: file.endsWith('.js') ? 11 : 9 },
    });
    writeFileSync(join(folder, `${file}.br`), packed);
  }
}

const PARTS = {
  places: () => run('npx tsx server/scripts/build-places.ts'),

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
      entryPoints: ['server/src/admin/cli.ts'],
      outfile: 'dist/server.js',
      bundle: true,
      platform: 'node',
      format: 'esm',
      packages: 'external',
      alias: { '@tds/contract': './contract/src/index.ts' },
    }),

  web() {
    run('node client/scripts/build-basemap.js');
    run(`node client/scripts/build-icon-font.js client/${ICON_FONT}`);
    run('npx expo export --platform web --output-dir dist/web', {
      folder: 'client',
      env: { ...EXPO, WEB_BASE_URL: '/app', ICON_FONT },
    });
    // Made aside and moved into place, so that a running server keeps a whole app.
    const made = join(ROOT, 'client/dist/web');
    precompress(made);
    rmSync(join(DIST, 'web'), { recursive: true, force: true });
    renameSync(made, join(DIST, 'web'));
  },

  phones() {
    // On Linux, Hermes's compiler is shipped for x64 only. Bundling alone still finds what only a browser accepts.
    const flags = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
    run(`npx expo export --platform ios --platform android ${flags} --output-dir dist/phones`, {
      folder: 'client',
      env: EXPO,
    });
  },
};

mkdirSync(DIST, { recursive: true });
const asked = process.argv.slice(2);
for (const part of asked.length > 0 ? asked : ['places', 'database', 'notice', 'server', 'web']) {
  console.log(`Building: ${part}`);
  await PARTS[part]();
}
