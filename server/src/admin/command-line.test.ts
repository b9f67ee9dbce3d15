import { Command } from 'commander';
import { expect, test } from 'vitest';
import { commandLine } from './command-line';

async function run(line) {
  const seen: any = { out: '', err: '', code: 0 };
  const actions: any = new Proxy(
    {},
    {
      get:
        (_, name) =>
        async (...given) =>
          void (seen.did = [name, ...given]),
    },
  );
  const program = new Command()
    .exitOverride()
    .configureOutput({ writeOut: (text) => (seen.out += text), writeErr: (text) => (seen.err += text) });
  await commandLine(actions, program)
    .parseAsync(line.split(' ').filter(Boolean), { from: 'user' })
    .catch(({ exitCode }) => (seen.code = exitCode));
  return seen;
}

test.each([
  ['', ['serve']],
  ['serve', ['serve']],
  ['demo', ['demo', { lan: false }]],
  ['demo --lan', ['demo', { lan: true }]],
  ['backup monday.gz', ['backup', 'monday.gz']],
  ['restore -- -odd', ['restore', '-odd']],
  ['import a.csv b.pbf', ['importSources', ['a.csv', 'b.pbf'], {}]],
  ['import --name dot a.csv --credit=DOT', ['importSources', ['a.csv'], { name: 'dot', credit: 'DOT' }]],
  ['import --list', ['listSources']],
  ['import --remove dot', ['removeSource', 'dot']],
])('reads "%s"', async (line, did) => expect(await run(line)).toEqual({ did, out: '', err: '', code: 0 }));

test.each([
  ['--help', /backup FILE.*import \[SOURCE\.\.\.\].*DATA_DIR/s],
  ['backup --help', /Stop the server first/],
  ['import -h', /--credit/],
  ['-v', /^\d+\.\d+\.\d+\n$/],
  ['demo --version', /^\d+\.\d+\.\d+\n$/],
])('"%s" only prints', async (line, out) =>
  expect(await run(line)).toEqual({ out: expect.stringMatching(out), err: '', code: 0 }),
);

test.each([
  ['start', 'Unknown command "start". See "truck-driver-social --help".\n'],
  ['--port 80', 'Unknown option "--port"'],
  ['--constructor', 'Unknown option'],
  ['--lan', 'Unknown option "--lan"'],
  ['demo --lan=false', 'Unknown option "--lan=false"'],
  ['demo lan', 'Too many arguments'],
  ['backup', 'Missing required argument "FILE"'],
  ['restore a b', 'Too many arguments'],
  ['import', 'Give either files'],
  ['import a.csv --remove a.csv', 'Give either files'],
  ['import --list --remove a', 'cannot be used with'],
])('refuses "%s"', async (line, reason) =>
  expect(await run(line)).toEqual({ out: '', err: expect.stringContaining(reason), code: 1 }),
);
