import { fork } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { BRIEF_FLAGS } from './server';
import { newDataDir, USUAL_SETTINGS, withCalls } from './server-calls';

/**
 * A process that runs one new server after another. Loading the code, the database's engine and the gazetteer takes
 * longer than most browser tests do, and here it is done once.
 */
export async function startHost() {
  const child = fork(join(import.meta.dirname, 'host-process.ts'), {
    execArgv: ['--import', 'tsx', ...BRIEF_FLAGS],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const ended = new AbortController();
  child.once('exit', () => ended.abort());
  const answer = () => once(child, 'message', { signal: ended.signal });
  const ask = async (message) => (child.send(message), (await answer())[0]);
  await answer();
  return {
    async open(settings) {
      const server = { dataDir: newDataDir(), output: '' };
      const record = (text) => (server.output += text);
      child.stdout.on('data', record);
      const { url } = await ask({ settings: { ...USUAL_SETTINGS, DATA_DIR: server.dataDir, ...settings } });
      async function close() {
        await ask({});
        child.stdout.off('data', record);
        rmSync(server.dataDir, { recursive: true });
      }
      return withCalls(Object.assign(server, { url, close }));
    },
    stop: () => child.kill('SIGKILL'),
  };
}
