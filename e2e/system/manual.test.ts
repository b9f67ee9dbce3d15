import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { events, refusals, routes } from '@tds/contract';
import { expect, onTestFinished, test } from 'vitest';
import { ROOT } from '../../scripts/run.js';
import { launchServer } from '../support/server';

const read = (file) => readFileSync(join(ROOT, file), 'utf8');
const found = (text, pattern) => [...text.matchAll(pattern)].map(([, match]) => match);
const page = read('docs/api.md');

test("the API page's example prints what it says", async () => {
  const server = await launchServer({ BRIEF: true });
  onTestFinished(() => server.close());
  const [example] = found(page, /```js\n(.*?)```/gs);
  const env = { API: server.url, DATA_DIR: server.dataDir };
  const { stdout } = await promisify(execFile)(process.execPath, ['--input-type=module', '-e', example], {
    cwd: ROOT,
    env,
  });
  expect(stdout.trim()).toBe(found(example, /console\.log.* \/\/ (.*)/g)[0]);
});

test('the API page names each route, event and error of the contract, and no other', () => {
  const declared = Object.values(routes).map(({ method, path }) => `${method} ${path}`);
  expect(new Set(found(page, /`([A-Z]+ \/\S+)`/g))).toEqual(new Set([...declared, 'GET /openapi.json']));
  for (const name of Object.keys(events)) expect(page).toContain(`\`${name}\``);
  for (const [code, [status]] of Object.entries(refusals))
    expect(page).toMatch(new RegExp(`\\| ${status} .*\`${code}\``));
});

test('each link in the manual leads to a file, and the README lists each page', () => {
  const pages = readdirSync(join(ROOT, 'docs'))
    .filter((name) => name.endsWith('.md'))
    .map((name) => `docs/${name}`);
  const linksIn = (file) => found(read(file), /\]\((?!https?:|#)([^)#]+)/g).map((link) => join(dirname(file), link));
  expect(['README.md', ...pages].flatMap(linksIn).filter((link) => !existsSync(join(ROOT, link)))).toEqual([]);
  expect(linksIn('README.md')).toEqual(expect.arrayContaining(pages));
});
