import { join } from 'node:path';

const isSource = import.meta.filename.endsWith('.ts');

/** Where `npm run build` puts the browser app and the gazetteer, beside the built server. */
export const BUILD_DIR = isSource ? join(import.meta.dirname, '../../../dist') : import.meta.dirname;
