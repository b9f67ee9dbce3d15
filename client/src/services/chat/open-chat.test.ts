import { READ_MARK_INTERVAL } from '@tds/contract';
import fc from 'fast-check';
import { directChat, said } from '../../../testing/chats';
import { fakeServer } from '../../../testing/fake-server';
import { launch, signIn } from '../../../testing/session';
import { openChat } from './open-chat';

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const messagesOf = (seqs) => seqs.map((seq) => said(seq));

/** A server that holds two messages in the replica, and gives pages of two. */
function serve(seqs) {
  fakeServer.replica.chats = { conversations: [directChat({ lastSeq: seqs.at(-1) ?? 0 })], nextCursor: null };
  fakeServer.replica.transcripts = { one: { messages: messagesOf(seqs.slice(-2)), hasOlder: seqs.length > 2 } };
  fakeServer.answers.messages = ({ query: { after, before = Infinity } }) => {
    const rest = seqs.filter((seq) => seq > (after ?? 0) && seq < before);
    return { messages: messagesOf(after === undefined ? rest.slice(-2) : rest.slice(0, 2)), hasMore: rest.length > 2 };
  };
}

beforeEach(() => jest.useFakeTimers());

test('an open chat is the end of what the server shows, whatever was pushed, missed, removed or shown again', async () => {
  const app = await signIn();
  const all = [1, 2, 3, 4, 5, 6, 7, 8, 9];
  const round = fc.record({ pushed: fc.subarray(all), shown: fc.subarray(all), older: fc.boolean() });
  const follows = fc.asyncProperty(fc.array(round, { maxLength: 6 }), async (rounds) => {
    const chat = openChat(app.session, 'one');
    const close = chat.run();
    for (const { pushed, shown, older } of rounds) {
      for (const message of messagesOf(pushed)) fakeServer.push('message:new', message);
      serve(shown);
      fakeServer.setOnline(true);
      await wait(0);
      const { messages, hasOlder } = chat.view.getState().transcript;
      expect(messages.map(({ seq }) => seq)).toEqual(hasOlder ? shown.slice(-messages.length) : shown);
      if (older && hasOlder) await chat.loadOlder();
    }
    close();
  });
  await fc.assert(follows, { seed: 5, numRuns: 100 });
});

test('after a reconnect it fetches the messages since the last one that it holds, over several pages', async () => {
  serve([1]);
  const chat = openChat((await signIn()).session, 'one');
  chat.run();
  await wait(0);
  serve([1, 2, 4, 5, 6, 7, 8]);
  fakeServer.setOnline(true);
  await wait(0);
  expect(chat.view.getState().transcript).toEqual({ messages: messagesOf([1, 2, 4, 5, 6, 7, 8]), hasOlder: false });
});

test('three messages a second cost no request, and one read mark every few seconds', async () => {
  serve([]);
  const { replica, reading } = await signIn();
  await wait(0);
  fakeServer.requests = [];
  for (let seq = 1; seq <= 27; seq++) {
    fakeServer.push('message:new', said(seq));
    expect(replica.state.getState().held.chats.conversations).toMatchObject([
      { lastMessageBody: `#${seq}`, unread: 1 },
    ]);
    reading.markRead('one', seq);
    await wait(READ_MARK_INTERVAL / 9 + 1);
  }
  await wait(3 * READ_MARK_INTERVAL);
  expect(fakeServer.requests).toMatchObject([1, 9, 18, 27].map((seq) => ({ name: 'conversation:read', seq })));
});

test('the phone keeps the latest messages of the latest chats, within a size that Android can read', async () => {
  const ids = Array.from({ length: 20 }, (_, place) => `${place}`);
  const messages = Array.from({ length: 50 }, (_, place) => said(place + 1, 'one', '語'.repeat(2000)));
  fakeServer.replica.chats.conversations = ids.map((id) => directChat({ id }));
  fakeServer.replica.transcripts = Object.fromEntries(ids.map((id) => [id, { messages, hasOlder: false }]));
  const { device } = await signIn();
  await wait(1000);
  expect(Buffer.byteLength(device.stored['replica-chats'])).toBeLessThan(2_000_000);
  fakeServer.online = false;
  const { transcripts } = (await launch(device)).replica.state.getState().held;
  expect([transcripts[0].messages, transcripts[19]]).toEqual([messages, { messages: [], hasOlder: true }]);
});
