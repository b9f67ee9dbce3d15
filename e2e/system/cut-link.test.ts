import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openChat } from '@/services/chat/open-chat';
import { openSession } from '@/services/session/session';
import { testDevice } from '../../client/testing/device';
import { testServer } from '../../server/testing/harness';
import { befriend } from '../../server/testing/safety';

const server = testServer();

/** A TCP relay that drops all its connections at seeded places in the stream, so that requests and answers are both lost. */
async function flakyLink(seed) {
  const spans = fc.sample(fc.noBias(fc.integer({ min: 20, max: 300 })), { seed, numRuns: 1000 });
  const ends = new Set();
  const link = { url: '', cuts: 0, cutting: true };
  let chunks = 0;
  const cut = () => ends.forEach((end) => end.destroy());
  const relay = createServer((phone) => {
    const upstream = connect(Number(new URL(server.url).port), '127.0.0.1');
    for (const [from, to] of [
      [phone, upstream],
      [upstream, phone],
    ]) {
      ends.add(from);
      from.on('error', () => {}).on('close', () => ends.delete(from) && to.destroy());
      from.on('data', (chunk) => {
        if (!link.cutting || ++chunks < spans[link.cuts]) return void to.write(chunk);
        chunks = 0;
        link.cuts++;
        cut();
      });
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void (relay.close(), cut()));
  return Object.assign(link, { url: `http://127.0.0.1:${relay.address().port}` });
}

/** A phone with a conversation open. */
async function phoneOf(driver, chat, seed) {
  const link = await flakyLink(seed);
  const session = await openSession(testDevice({ serverUrl: link.url }), { token: driver.token, onExpired() {} });
  const { view, run } = openChat(session, chat);
  for (const stop of [run(), session.close]) onTestFinished(stop);
  await vi.waitUntil(() => view.getState().transcript, { timeout: 60_000 });
  return { ...session, link, screen: () => view.getState().transcript.messages.map(({ body }) => body) };
}

test('1,000 messages between two phones, over links that are cut at random, arrive once and in order', async () => {
  const [ann, bo] = [await server.driver(), await server.driver()];
  const chat = await befriend(ann, bo);
  const phones = [await phoneOf(ann, chat, 1), await phoneOf(bo, chat, 2)];
  const [sender] = phones;
  const unsent = () => sender.outbox.state.getState().unsent;
  const written = Array.from({ length: 1000 }, (_, index) => `#${index}`);

  for (const body of written) {
    // A few wait at a time, as none may wait for a minute.
    await vi.waitUntil(() => unsent().length < 5, { interval: 2, timeout: 60_000 });
    sender.outbox.send(chat, body);
  }
  await vi.waitUntil(() => unsent().length === 0, { timeout: 60_000 });
  for (const { link } of phones) link.cutting = false;

  for (const { link, screen } of phones) {
    await expect.poll(screen, { timeout: 60_000 }).toEqual(written);
    expect(link.cuts).toBeGreaterThan(5);
  }
  const stored = await server.world.db.selectFrom('messages').select('body').orderBy('seq').execute();
  expect(stored.map(({ body }) => body)).toEqual(written);
}, 600_000);
