import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const root = dirname(createRequire(import.meta.url).resolve('@tds/server/package.json'));

/** Where `npm run build` puts the browser app and the gazetteer. */
export const BUILD_DIR = join(root, '..', 'dist');
