// Builds the browser app: Expo's export, made installable and quick to open.
import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import sharp from 'sharp';
import { injectManifest } from 'workbox-build';
import { EXPO, ROOT, run } from './run.js';

const BASE = '/app';
const MAP_DATA = /\.(json|pbf)$/;
const MADE = join(ROOT, 'client/dist/web');
const SERVED = join(ROOT, 'dist/web');

const filesLike = (pattern, folder = MADE) =>
  readdirSync(folder, { recursive: true })
    .map((file) => file.replaceAll(sep, '/'))
    .filter((file) => pattern.test(file));
const read = (file) => readFileSync(join(MADE, file), 'utf8');
const write = (file, content) => writeFileSync(join(MADE, file), content);

function listRoutes() {
  const files = filesLike(/(?<!\.test)\.tsx$/, join(ROOT, 'client/src/app')).map((file) => `./${file}`);
  writeFileSync(join(ROOT, 'client/build/routes.json'), JSON.stringify(files.sort()));
}

/**
 * Expo names a script by its hash before it writes in the names of the scripts that this one loads. A browser that kept
 * it would ask a new release for files that are gone, so such a script is named by the hashes of all.
 */
function renameLoaders() {
  const scripts = filesLike(/\.js$/);
  const hash = createHash('md5').update(scripts.join()).digest('hex');
  const loaders = scripts.filter((script) => scripts.some((other) => read(script).includes(basename(other))));
  const renamed = (text) => loaders.reduce((sum, old) => sum.replaceAll(old, old.replace(/[\da-f]{32}/, hash)), text);
  for (const file of [...loaders, 'index.html']) {
    write(file, renamed(read(file)));
    renameSync(join(MADE, file), join(MADE, renamed(file)));
  }
}

/** The page's first answer can be drawn by itself, and the fonts come beside the script instead of after it. */
function completePage() {
  const styles = filesLike(/\.css$/);
  const fonts = filesLike(/\.woff2$/).map(
    (font) => `<link rel="preload" href="${BASE}/${font}" as="font" crossorigin>`,
  );
  const page = read('index.html')
    .replace(/<link rel="preload"[^>]+as="style">/g, '')
    .replace(/<link rel="stylesheet" href="([^"]+)">/g, (_, href) => `<style>${read(href.slice(BASE.length))}</style>`)
    .replace('</head>', `${fonts.join('')}</head>`);
  write('index.html', page);
  for (const file of styles) rmSync(join(MADE, file));
}

async function makeInstallable() {
  const page = read('index.html');
  // The theme's last value for a role is the night's: a launch must not light up a dark cab.
  const colour = (role) => [...page.matchAll(new RegExp(`--${role}:\\s*(#\\w+)`, 'g'))].at(-1)[1];
  const icons = [];
  for (const size of [192, 512]) {
    const src = `icon-${size}.png`;
    await sharp(join(ROOT, 'client/assets/icon.png')).resize(size).png({ palette: true }).toFile(join(MADE, src));
    icons.push({ src, sizes: `${size}x${size}`, type: 'image/png', purpose: 'any maskable' });
  }
  const manifest = {
    name: /<title>(.*)<\/title>/.exec(page)[1],
    start_url: `${BASE}/`,
    display: 'standalone',
    background_color: colour('headerTo'),
    theme_color: colour('headerFrom'),
    icons,
  };
  write('manifest.webmanifest', JSON.stringify(manifest));
  const { warnings } = await injectManifest({
    swSrc: join(ROOT, 'client/scripts/service-worker.js'),
    swDest: join(MADE, 'service-worker.js'),
    globDirectory: MADE,
    // The libraries' pictures are for headers and screens that the app does not show.
    globPatterns: ['index.html', 'manifest.webmanifest', '*.{png,ico}', '_expo/**', 'assets/**/*.woff2'],
    maximumFileSizeToCacheInBytes: 2 ** 23,
  });
  if (warnings.length > 0) console.warn(warnings.join('\n'));
}

/** The map's data is far larger than the scripts and seldom changes, so the last build's packed copies are used again. */
async function precompress(file, quality) {
  const content = readFileSync(join(MADE, file));
  const earlier = join(SERVED, file);
  const same = MAP_DATA.test(file) && existsSync(`${earlier}.br`) && content.equals(readFileSync(earlier));
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  write(`${file}.br`, same ? readFileSync(`${earlier}.br`) : await promisify(brotliCompress)(content, { params }));
}

/** A draft is the same app, packed loosely and so made sooner. It lacks index.html.br, by which a full build is known. */
export async function buildBrowserApp({ draft }) {
  run('node client/scripts/build-basemap.js');
  run('node client/scripts/build-fonts.js');
  run('node client/scripts/build-zod.js');
  listRoutes();
  run('npx expo export --platform web --output-dir dist/web', {
    folder: 'client',
    env: { ...EXPO, WEB_BASE_URL: BASE },
  });
  cpSync(join(ROOT, 'dist/roads.json'), join(MADE, 'roads.json'));
  renameLoaders();
  completePage();
  await makeInstallable();
  await Promise.all([
    ...filesLike(draft ? /\.js$/ : /\.(js|html|ico)$/).map((file) => precompress(file, draft ? 2 : 11)),
    ...filesLike(MAP_DATA).map((file) => precompress(file, 9)),
  ]);
  // Made aside and moved into place, so that a running server keeps a whole app.
  rmSync(SERVED, { recursive: true, force: true });
  renameSync(MADE, SERVED);
}
