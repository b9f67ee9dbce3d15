import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PROGRAM = join(import.meta.dirname, '../../dist/server.js');

export const MODERATOR = 'moderator@example.com';

/** The built server as its own process, on an empty embedded database. */
export async function launchServer(...args) {
  const dataDir = mkdtempSync(join(tmpdir(), 'tds-e2e-'));
  let child;
  const server = {
    url: '',
    dataDir,
    /** All that it has printed, with a log line for each request. */
    output: '',
    async start() {
      const PORT = server.url ? new URL(server.url).port : '0';
      const env = { PATH: process.env.PATH, PORT, DATA_DIR: dataDir, MODERATOR_EMAILS: MODERATOR, LOG_LEVEL: 'info' };
      child = spawn(process.execPath, [PROGRAM, ...args], { env, stdio: ['ignore', 'pipe', 'inherit'] });
      server.url = await new Promise((resolve, reject) => {
        child.once('exit', () => reject(new Error('The server did not start')));
        child.stdout.on('data', (text) => {
          server.output += text;
          const address = /is at (\S+)/.exec(text);
          if (address) resolve(address[1]);
        });
      });
    },
    async kill(signal = 'SIGKILL') {
      child.kill(signal);
      await once(child, 'exit');
    },
    async close() {
      await server.kill();
      rmSync(dataDir, { recursive: true });
    },
    lastMailTo(email) {
      const folder = join(dataDir, 'mail');
      const files = readdirSync(folder)
        .filter((name) => name.endsWith('.json'))
        .sort();
      const { text } = files
        .map((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')))
        .findLast(({ to }) => to === email);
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
  await server.start();
  return server;
}
