import { once } from 'node:events';
import { realpath, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { digest } from '../../utils/secrets';

export class DirectoryInUse extends Error {}

/** Linux and Windows free these names with the process. Elsewhere a crash leaves a file that nobody answers on. */
function socketName(name: string): string {
  if (process.platform === 'linux') return `\0${name}`;
  return process.platform === 'win32' ? `\\\\.\\pipe\\${name}` : join(tmpdir(), name);
}

async function isAnswered(path: string): Promise<boolean> {
  const probe = connect(path);
  return once(probe, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => probe.destroy());
}

/** Two processes on one embedded database silently lose commits. The lock is a listening socket, so a crash frees it. */
export async function lockDirectory(directory: string): Promise<() => void> {
  const path = socketName(`tds-${digest(await realpath(directory)).slice(0, 20)}`);
  if (await isAnswered(path)) {
    throw new DirectoryInUse(`Another server is using ${directory}. Stop it, or choose another DATA_DIR.`);
  }
  if (path.startsWith(tmpdir())) await rm(path, { force: true });
  const holder = createServer((socket) => socket.destroy())
    .listen(path)
    .unref();
  await once(holder, 'listening');
  return () => holder.close();
}
