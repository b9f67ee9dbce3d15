import { DAY, HOUR, SESSION_IDLE_DAYS } from '@tds/contract';
import { expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';
import { testProviders } from '../../../../testing/providers';
import { STOP } from '../../../../testing/safety';

const server = testServer();
const providers = testProviders(server);
const IDLE = SESSION_IDLE_DAYS * DAY;
const statusOf = async (driver) => (await driver.get('/me')).status;
const rowsOf = ({ id }) => server.world.db.selectFrom('sessions').selectAll().where('userId', '=', id).execute();

test('signing out other devices ends their sessions and sockets, and withdraws the point', async () => {
  const lost = await server.driver({ at: STOP });
  const [fresh, bystander] = [await server.driver({ email: lost.email }), await server.driver()];
  const [lostSocket, freshSocket] = [await lost.connect(), await fresh.connect()];
  expect((await fresh.delete('/auth/sessions')).status).toBe(204);
  expect(await Promise.all([lost, fresh, bystander].map(statusOf))).toEqual([401, 200, 200]);
  await expect.poll(() => [lostSocket.connected, freshSocket.connected]).toEqual([false, true]);
  expect((await fresh.get('/me')).body.located).toBe(false);

  await fresh.post('/me/location', STOP);
  expect((await fresh.delete('/auth/sessions')).status).toBe(204);
  expect((await fresh.get('/me')).body.located).toBe(true);
});

test('a session ends after 90 days unused, and one in use goes on', async () => {
  const [used, unused] = [await server.driver(), await server.driver()];
  server.advance(IDLE - 1);
  expect(await statusOf(used)).toBe(200);
  server.advance(1);
  expect(await statusOf(unused)).toBe(401);
  await expect(unused.connect()).rejects.toThrow('Sign in');
  server.advance(IDLE - 2);
  await server.runJobs();
  expect([await statusOf(used), await rowsOf(unused)]).toEqual([200, []]);
});

test('an ordinary request does not write to its session', async () => {
  const driver = await server.driver();
  const before = await rowsOf(driver);
  server.advance(HOUR);
  expect([await statusOf(driver), await rowsOf(driver)]).toEqual([200, before]);
});

test('jobs that run once a day ahead end no session, void no link and free no spent ID token', async () => {
  const driver = await server.driver();
  server.advance(IDLE - HOUR);
  await server.visitor.post('/auth/email', { email: 'ann@example.com' });
  const token = /#token=(\S+)/.exec(server.mails.at(-1).text)[1];
  const proof = await providers.proof('google');
  expect((await server.visitor.post('/auth/session', proof)).status).toBe(200);
  server.advance(DAY);
  await server.runJobs();
  server.advance(-DAY);
  expect(await statusOf(driver)).toBe(200);
  expect((await server.visitor.post('/auth/session', { provider: 'email', token })).status).toBe(200);
  expect((await server.visitor.post('/auth/session', proof)).body.code).toBe('id_token_invalid');
});
