import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { httpClient } from '../../server/testing/harness';
import { chatOn, launch } from './support/cluster';
import { eventually } from './support/phone';

/** A disk of 160 MB in memory. It is mounted in a namespace of its own, and goes with the process that holds it. */
async function smallDisk() {
  const folder = mkdtempSync(join(tmpdir(), 'tds-disk-'));
  const script = `mount -t tmpfs -o size=160m none "$0" && echo mounted && exec cat`;
  const holder = spawn('unshare', ['--map-root-user', '--mount', 'sh', '-c', script, folder], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  onTestFinished(() => {
    holder.kill();
    rmSync(folder, { recursive: true });
  });
  expect(String(await Promise.race([once(holder.stdout, 'data'), once(holder, 'close')]))).toContain('mounted');
  const path = `/proc/${holder.pid}/root${folder}`;
  const free = () => statfsSync(path).bavail * statfsSync(path).bsize;
  const filler = join(path, 'filler');
  return { path, fill: () => writeFileSync(filler, Buffer.alloc(free()), { flag: 'a' }), clear: () => rmSync(filler) };
}

const healthOf = (server) => httpClient(server.url).get('/health');
const becomes = (server, status) => eventually(async () => expect((await healthOf(server)).status).toBe(status));

test(
  'on a full disk, writes get 503, reads go on, the cause is named, and all works once there is room',
  { timeout: 240_000 },
  async () => {
    const disk = await smallDisk();
    const server = await launch({ DATA_DIR: disk.path, BRIEF: true });
    const { ann, say, read } = await chatOn(server);
    await say('Before');

    disk.fill();
    await becomes(server, 503);
    expect((await healthOf(server)).body.message).toContain('disk is full');
    const refused = await ann.put('/me', { bio: 'Lost' });
    expect([refused.status, refused.headers.has('retry-after')]).toEqual([503, true]);
    expect(await say('Refused')).toMatchObject({ error: { code: 'unavailable' } });
    expect(await read()).toEqual(['Before']);
    expect(server.output).toContain('The disk is full');

    disk.clear();
    await becomes(server, 200);
    await say('After');

    disk.fill();
    expect(await server.kill('SIGTERM')).toBe(0);
    disk.fill();
    await server.start();
    expect((await healthOf(server)).status).toBe(503);
    expect(await read()).toEqual(['Before', 'After']);
    disk.clear();
    await becomes(server, 200);
    expect((await ann.put('/me', { bio: 'Kept' })).status).toBe(200);
  },
);

test(
  'an engine that crashes on a write is started again, and nothing acknowledged is lost',
  { timeout: 240_000 },
  async () => {
    const server = await launch();
    const { ann, say, read } = await chatOn(server);
    await say('Before');
    // Unlike a full disk, this gives no warning: the next write to the log fails.
    const limitFiles = (bytes) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:unlimited`]);

    limitFiles(0);
    // The first one crashes the engine, while the others wait for its one connection.
    const changes = await Promise.all(['One', 'Two', 'Three', 'Four'].map((bio) => ann.put('/me', { bio })));
    expect(changes.map(({ status }) => status)).toEqual([503, 503, 503, 503]);
    expect(await say('Refused')).toMatchObject({ error: { code: 'unavailable' } });
    expect((await healthOf(server)).status).toBe(503);
    await eventually(() => expect(server.output).toMatch(/database has stopped.*File too large/));

    limitFiles('unlimited');
    await becomes(server, 200);
    await say('After');
    expect(await read()).toEqual(['Before', 'After']);

    limitFiles(0);
    await say('Refused');
    expect(await server.kill('SIGTERM')).toBe(0);
    const cramped = { DATA_DIR: server.dataDir, WRAPPER: ['prlimit', '--fsize=0'] };
    await expect(launch(cramped)).rejects.toThrow(/exit code 1.*cannot start.*File too large/s);
  },
);
