import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { publish } from '../../server/testing/activities';
import { httpClient } from '../../server/testing/harness';
import { launch, testEngines } from './support/cluster';
import { plainSocket, signUp } from './support/phone';

const engines = testEngines();
const PATIENCE = { timeout: 50_000, interval: 200 };

/** While it `hangs`, it takes connections and never greets them. */
async function mailServer() {
  const state = { hangs: true, connections: 0, mails: [], url: '' };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_, greet) {
      state.connections++;
      if (!state.hangs) greet();
    },
    onData: async (stream, _, done) => done(null, void state.mails.push(await text(stream))),
  }).on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  return Object.assign(state, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    cut: () => smtp.connections.forEach((link) => link.close()),
  });
}

test('a cancellation is mailed once through a crash and a hung mail server, and not to a connected guest', async () => {
  const [{ settings, servers }, smtp] = [await engines.cluster(1), await mailServer()];
  const [host, away, connected] = [await signUp(servers[0]), await signUp(servers[0]), await signUp(servers[0])];
  await servers[0].kill();
  const mailing = { ...settings, SMTP_URL: smtp.url, MAIL_FROM: 'hello@example.com' };
  const [crashing, steady] = await Promise.all([launch(mailing), launch(mailing)]);
  const as = ({ token }) => httpClient(crashing.url, token);
  await plainSocket(steady, connected.token);
  const { path } = await publish(as(host));
  for (const guest of [away, connected]) await as(guest).post(`${path}/join`);
  await as(host).post(`${path}/cancel`);
  await crashing.kill();

  const started = Date.now();
  const signIn = httpClient(steady.url).post('/auth/email', { email: 'new@example.com' });
  const [{ body }, waited] = await Promise.all([signIn, signIn.then(() => Date.now() - started), crashing.start()]);
  expect(body.code).toBe('mail_failed');
  // The app gives up after 15 seconds.
  expect(waited).toBeLessThan(13_000);

  await expect.poll(() => smtp.connections, PATIENCE).toBe(2);
  smtp.hangs = false;
  smtp.cut();
  await expect.poll(() => smtp.mails.length, PATIENCE).toBeGreaterThan(0);
  await Promise.all([crashing.kill('SIGTERM'), steady.kill('SIGTERM')]);
  expect(smtp.mails).toEqual([expect.stringContaining(`To: ${away.email}`)]);
}, 120_000);
