import { DAY, ERASURE_DAYS } from '@tds/contract';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { openServer } from '../../server/src/admin/open';
import { readSettings } from '../../server/src/config/settings';
import { queryOnce, startPostgres } from '../../server/testing/postgres';
import { findInTables } from '../../server/testing/safety';
import { launchServer } from '../support/server';
import { say } from '../support/social';

const PLAN = { title: 'Zebra meal', category: 'meal', lat: 41.6, lng: -90.8, startAt: 'now', durationMin: 60 };

/** Gives the id of a driver who has hosted, written and then deleted the account. */
async function deletedDriver(server) {
  const email = 'zebra@example.com';
  await server.call('POST', '/auth/email', { email });
  const proof = { provider: 'email', token: server.lastMailTo(email).token };
  const { token, user } = await server.call('POST', '/auth/session', proof);
  await server.call('PUT', '/me', { displayName: 'Zebra', interests: ['coffee'] }, token);
  const { chatGroupId } = await server.call('POST', '/activities', PLAN, token);
  await say(server, { token }, chatGroupId, 'Zebra words');
  await server.call('DELETE', '/me', undefined, token);
  return user.id;
}

test('an erasure that falls due while the server is down is done at the next start', async () => {
  const server = await launchServer({ BRIEF: true });
  onTestFinished(server.close);
  const id = await deletedDriver(server);
  await server.kill();

  const later = new Date(Date.now() + ERASURE_DAYS * DAY);
  const { world, close } = await openServer(readSettings({ PORT: '0', DATA_DIR: server.dataDir }), {
    now: () => later,
  });
  onTestFinished(close);
  expect(await findInTables(world.db, 'zebra')).toEqual([]);
  expect(await findInTables(world.db, id)).toEqual(['deletion_requests']);
  expect(await world.db.selectFrom('deletionRequests').select('completedAt').execute()).toEqual([
    { completedAt: later },
  ]);
}, 300_000);

test('a process killed in the middle of an erasure erases nothing, and the next one all', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const server = await launchServer({ DATABASE_URL: postgres.url });
  onTestFinished(server.close);
  const count = async (rows) => Number((await queryOnce(postgres.url, `select count(*) from ${rows}`))[0].count);
  const left = () =>
    Promise.all(['users', 'activities', 'messages', 'deletion_requests where completed_at is null'].map(count));
  await deletedDriver(server);
  await server.kill();
  await queryOnce(postgres.url, `update deletion_requests set requested_at = now() - interval '${ERASURE_DAYS} days'`);

  // The driver's own row goes last, so a lock on it holds the job with all else deleted.
  const holder = new pg.Client(postgres.url);
  await holder.connect();
  await holder.query('begin; select from users for update');
  const interrupted = server.start().catch(() => {});
  const held = "pg_stat_activity where wait_event_type = 'Lock' and query like 'delete from \"users\"%'";
  await expect.poll(() => count(held), { timeout: 60_000 }).toBe(1);
  await server.kill();
  await interrupted;
  await holder.end();
  await expect
    .poll(() => count(`pg_stat_activity where query like 'delete from "users"%'`), { timeout: 60_000 })
    .toBe(0);
  expect(await left()).toEqual([1, 1, 1, 1]);

  await server.start();
  await expect.poll(left, { timeout: 60_000 }).toEqual([0, 0, 0, 0]);
}, 300_000);
