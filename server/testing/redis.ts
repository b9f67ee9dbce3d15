import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { findProgram } from '../../scripts/programs.js';
import { freePort } from './ports';

/** A throwaway Redis on loopback. It saves nothing, so `start` after `stop` gives an empty one on the same port. */
export async function startRedis() {
  const port = await freePort();
  let child;
  let ended;
  const redis = {
    url: `redis://127.0.0.1:${port}`,
    async start() {
      const flags = ['--bind', '127.0.0.1', '--port', String(port), '--save', '', '--dbfilename', `tds-${port}.rdb`];
      child = spawn(findProgram('redis-server'), flags, { cwd: tmpdir(), stdio: ['ignore', 'pipe', 'inherit'] });
      ended = once(child, 'close');
      let output = '';
      await new Promise((resolve, reject) => {
        void ended.then(() => reject(new Error(`Redis did not start: ${output}`)));
        child.stdout.on('data', (text) => (output += text).includes('Ready to accept') && resolve(undefined));
      });
    },
    /** Connections stay open, and nothing is answered. */
    freeze: () => void child.kill('SIGSTOP'),
    thaw: () => void child.kill('SIGCONT'),
    async stop() {
      child.kill('SIGKILL');
      await ended;
    },
  };
  await redis.start();
  return redis;
}
