/** Writes build/zod.js: the members of `z` that the app and the contract name. That is half of what Metro would bundle. */
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { buildSync } = require('esbuild');
const { z } = require('zod');

const named = ['../src', '../../contract/src'].flatMap((folder) =>
  readdirSync(join(__dirname, folder), { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .flatMap((file) => [...readFileSync(join(__dirname, folder, file), 'utf8').matchAll(/\bz\s*\.(\w+)/g)])
    .map(([, name]) => name),
);
const members = Object.keys(z).filter((name) => named.includes(name));

buildSync({
  stdin: {
    contents: `import * as all from 'zod'; export const z = { ${members.map((name) => `${name}: all.${name}`)} };`,
    resolveDir: __dirname,
  },
  bundle: true,
  format: 'esm',
  outfile: join(__dirname, '../build/zod.js'),
});
