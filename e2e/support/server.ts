import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { newDataDir, USUAL_SETTINGS, withCalls } from './server-calls';

export const PROGRAM = join(import.meta.dirname, '../../dist/server.js');
export const BROWSER_APP = join(PROGRAM, '../web');

/** For a server with `BRIEF`: optimising its code and growing its heap would take longer than a test's requests do. */
export const BRIEF_FLAGS = ['--liftoff-only', '--no-opt', '--min-semi-space-size=32', '--max-semi-space-size=32'];

/**
 * The built server as its own process, on an empty embedded database unless the settings have a `DATABASE_URL`. After
 * `kill`, `start` takes the same port. `WRAPPER` is a command to run it under, and `FROM` another copy of the program.
 */
export async function launchServer({ WRAPPER = [], BRIEF = false, FROM = PROGRAM, ...settings }: any, ...args) {
  const dataDir = settings.DATA_DIR ?? newDataDir();
  const isNew = !settings.DATA_DIR && !settings.DATABASE_URL;
  if (isNew && process.env.DATA_TEMPLATE) cpSync(process.env.DATA_TEMPLATE, dataDir, { recursive: true });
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
      const env = { ...USUAL_SETTINGS, PATH: process.env.PATH, PORT, DATA_DIR: dataDir, ...settings };
      const [command, ...words] = [...WRAPPER, process.execPath, ...(BRIEF ? BRIEF_FLAGS : []), FROM, ...args];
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
  };
  await server.start().catch(async (error) => {
    await server.close();
    throw error;
  });
  return withCalls(server);
}
