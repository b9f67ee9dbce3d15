import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const PROGRAM = join(import.meta.dirname, '../../dist/server.js');
export const BROWSER_APP = join(PROGRAM, '../web');

export const MODERATOR = 'moderator@example.com';

/** The built server as its own process, on an empty embedded database. */
export function launchServer(...args) {
  return launchServerWith({ BRIEF: true }, ...args);
}

/**
 * The same with more settings, such as `DATABASE_URL` and `REDIS_URL`. After `kill`, `start` takes the same port.
 * `WRAPPER` is a command to run it under, and `FROM` another copy of the program. With `BRIEF`, V8 does not optimise
 * the embedded database's code, which takes longer than a test's few queries do.
 */
export async function launchServerWith({ WRAPPER = [], BRIEF = false, FROM = PROGRAM, ...settings }: any, ...args) {
  const dataDir = settings.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'tds-e2e-'));
  if (process.env.DATA_TEMPLATE && !settings.DATA_DIR) cpSync(process.env.DATA_TEMPLATE, dataDir, { recursive: true });
  let child;
  let ended;
  const server = {
    url: '',
    pid: 0,
    dataDir,
    /** All that it has printed, with a log line for each request. */
    output: '',
    /** Rejects with what the process said, if it refuses to start. */
    async start() {
      const PORT = server.url ? new URL(server.url).port : '0';
      const usual = { PATH: process.env.PATH, PORT, DATA_DIR: dataDir, MODERATOR_EMAILS: MODERATOR, LOG_LEVEL: 'info' };
      const env = { ...usual, ...settings };
      const [command, ...words] = [...WRAPPER, process.execPath, ...(BRIEF ? ['--liftoff-only'] : []), FROM, ...args];
      child = spawn(command, words, { env, stdio: ['ignore', 'pipe', 'pipe'] });
      server.pid = child.pid;
      ended = once(child, 'close');
      let complaints = '';
      child.stderr.on('data', (text) => (complaints += text));
      server.url = await new Promise((resolve, reject) => {
        void ended.then(([code]) => reject(new Error(`The server did not start (exit code ${code}): ${complaints}`)));
        child.stdout.on('data', (text) => {
          server.output += text;
          const address = /is at (\S+)/.exec(text);
          if (address) resolve(address[1]);
        });
      });
      child.stderr.on('data', (text) => process.stderr.write(text));
    },
    isRunning: () => child.exitCode === null && child.signalCode === null,
    /** Gives the exit code. */
    async kill(signal = 'SIGKILL') {
      child.kill(signal);
      return (await ended)[0];
    },
    async close() {
      await server.kill();
      if (!settings.DATA_DIR) rmSync(dataDir, { recursive: true });
    },
    lastMailTo(email) {
      const folder = join(dataDir, 'mail');
      const files = readdirSync(folder)
        .filter((name) => name.endsWith('.json'))
        .sort();
      const { text } = files
        .map((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')))
        .findLast(({ to, unsubscribeUrl }) => to === email && !unsubscribeUrl);
      return { link: /http\S+/.exec(text)[0], token: /#token=(\S+)/.exec(text)[1], code: /\d{6}/.exec(text)[0] };
    },
    /** Gives the answer's JSON, and throws on a refusal. */
    async call(method, path, body?, token?) {
      const answer = await fetch(server.url + path, {
        method,
        headers: { authorization: `Bearer ${token}` },
        body: body && JSON.stringify(body),
      });
      const text = await answer.text();
      if (!answer.ok) throw new Error(`${method} ${path}: ${answer.status} ${text}`);
      return text && JSON.parse(text);
    },
  };
  await server.start().catch(async (error) => {
    await server.close();
    throw error;
  });
  return server;
}
