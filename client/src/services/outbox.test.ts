import fc from 'fast-check';

const mockSocket = { connected: true, loseAnswers: false, refuse: undefined, stored: [], listeners: {} };

// A fake socket that stores and acknowledges sends as the server does, and replays scripted events.
jest.mock('socket.io-client', () => ({
  io: () => ({
    get connected() {
      return mockSocket.connected;
    },
    on: (event, listener) => (mockSocket.listeners[event] ??= new Set()).add(listener),
    off: (event, listener) => mockSocket.listeners[event].delete(listener),
    timeout: () => ({
      async emitWithAck(_event, draft) {
        const { stored, refuse, loseAnswers } = mockSocket;
        if (refuse) return { error: refuse };
        let message = stored.find(({ clientId }) => clientId === draft.clientId);
        if (!message) stored.push((message = { ...draft, senderId: 'me', seq: stored.length + 1 }));
        if (loseAnswers) throw new Error('timed out');
        return { message };
      },
    }),
  }),
}));

let app;
let stop;

/** Loads the app's modules afresh, over what the phone had saved. */
async function launch(saved?) {
  stop?.();
  jest.resetModules();
  const storage = require('@react-native-async-storage/async-storage');
  if (saved) await storage.setItem('outbox', saved);
  app = {
    storage,
    ...require('./outbox'),
    ...require('./transcript'),
    ...require('./queries'),
    ...require('./api'),
    ...require('./push'),
    ...require('./saved-chats'),
    ...require('./session'),
  };
  await app.outbox.loaded;
  stop = app.runOutbox('me');
}

const replay = (event, payload?) => mockSocket.listeners[event].forEach((listener) => listener(payload));
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const stored = () => mockSocket.stored.map(({ body }) => body);
const unsent = () => app.outbox.getState().unsent;

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(mockSocket, { connected: true, loseAnswers: false, refuse: undefined, stored: [] });
  return launch();
});

test('messages written offline survive a restart and go out in order', async () => {
  mockSocket.connected = false;
  for (const body of ['one', 'two', 'three']) await app.queueMessage('chat', body);
  await wait(30_000);
  await launch(await app.storage.getItem('outbox'));
  mockSocket.connected = true;
  replay('connect');
  await wait(0);
  expect([stored(), unsent()]).toEqual([['one', 'two', 'three'], []]);
});

test('a message fails after 60 seconds, and then goes out only on Retry', async () => {
  mockSocket.connected = false;
  await app.queueMessage('chat', 'late');
  await wait(59_000);
  expect(unsent()).toMatchObject([{ status: 'sending' }]);
  await wait(1000);
  expect(unsent()).toMatchObject([{ status: 'failed' }]);
  mockSocket.connected = true;
  await wait(5000);
  expect(stored()).toEqual([]);
  app.retryUnsent(unsent()[0].clientId);
  await wait(0);
  expect([stored(), unsent()]).toEqual([['late'], []]);
});

test('a lost acknowledgement holds the queue and stores no double', async () => {
  mockSocket.loseAnswers = true;
  for (const body of ['one', 'two']) await app.queueMessage('chat', body);
  await wait(5000);
  expect(stored()).toEqual(['one']);
  mockSocket.loseAnswers = false;
  await wait(1000);
  expect(stored()).toEqual(['one', 'two']);
});

test('a rate limit is waited out, and a refusal fails at once with its reason', async () => {
  mockSocket.refuse = { code: 'too_fast', message: 'Wait' };
  await app.queueMessage('chat', 'hello');
  await wait(3000);
  expect(unsent()).toMatchObject([{ status: 'sending' }]);
  mockSocket.refuse = { code: 'chat_closed', message: 'This chat has closed' };
  await wait(1000);
  expect(unsent()).toMatchObject([{ status: 'failed', refusal: 'This chat has closed' }]);
});

describe('a transcript', () => {
  const message = (seq) => ({ conversationId: 'chat', senderId: 'bo', seq });
  let seqs;

  /** Pages of two, by the server's rules. */
  async function pages({ query: { after, before = Infinity } }) {
    const rest = seqs.filter((seq) => seq > (after ?? 0) && seq < before);
    return {
      messages: (after === undefined ? rest.slice(-2) : rest.slice(0, 2)).map(message),
      hasMore: rest.length > 2,
    };
  }

  async function sync(onServer) {
    seqs = onServer;
    app.api.messages = pages;
    const query = { queryKey: app.transcriptKey('chat'), queryFn: () => app.catchUp('chat') };
    return (await app.queryClient.fetchQuery(query)).messages.map(({ seq }) => seq);
  }

  test('fills the gap before a pushed message, over several pages', async () => {
    await sync([1]);
    replay('message:new', message(6));
    expect(await sync([1, 2, 4, 5, 6])).toEqual([1, 2, 4, 5, 6]);
  });

  test('falls back to the last page when all that it held is gone', async () => {
    expect(await sync([1, 2, 3, 4, 5])).toEqual([4, 5]);
    expect(await sync([1, 2, 3])).toEqual([2, 3]);
  });

  test('is the end of what the server shows, whatever was pushed, removed or shown again', async () => {
    const all = [1, 2, 3, 4, 5, 6, 7, 8, 9];
    const round = fc.record({ pushed: fc.subarray(all), shown: fc.subarray(all), older: fc.boolean() });
    const follows = fc.asyncProperty(fc.array(round, { maxLength: 6 }), async (rounds) => {
      app.queryClient.clear();
      await sync([]);
      for (const { pushed, shown, older } of rounds) {
        for (const seq of pushed) replay('message:new', message(seq));
        const got = await sync(shown);
        const { hasOlder } = app.queryClient.getQueryData(app.transcriptKey('chat'));
        expect(got).toEqual(hasOlder ? shown.slice(-got.length) : shown);
        if (older && hasOlder) await app.loadOlder('chat');
      }
    });
    await fc.assert(follows, { seed: 5, numRuns: 300 });
  });

  test('that is not open is forgotten when its messages change', async () => {
    await sync([1, 2]);
    await app.doubtTranscripts('other');
    expect(app.queryClient.getQueryData(app.transcriptKey('chat'))).toBeDefined();
    await app.doubtTranscripts('chat');
    expect(app.queryClient.getQueryData(app.transcriptKey('chat'))).toBeUndefined();
  });
});

test('the phone saves the end of the last ten chats, within a size that Android can read', async () => {
  await app.beginSession('token');
  const chat = (length, body) => Array.from({ length }, (_, index) => ({ seq: index + 1, body }));
  for (let id = 0; id < 12; id++) await app.saveChat(`${id}`, chat(150, '語'.repeat(2000)));
  await app.saveChat('5', chat(150, 'Hi'));
  const { chats } = app.savedChats.getState();
  expect(chats.map(({ id }) => id).join()).toBe('5,11,10,9,8,7,6,4,3,2');
  expect(chats[0].messages).toEqual(chat(150, 'Hi').slice(50));
  expect(chats[1].messages.at(-1).seq).toBe(150);
  expect(Buffer.byteLength(await app.storage.getItem('saved-chats'))).toBeLessThan(2_000_000);
});

test('the end of a session wipes the outbox, the saved chats, the token and stores that were never loaded', async () => {
  await app.beginSession('token');
  mockSocket.connected = false;
  await app.queueMessage('chat', 'secret');
  await app.saveChat('chat', [{ seq: 1, body: 'secret' }]);
  await app.storage.setItem('activity-draft', 'secret');
  app.queryClient.setQueryData(['conversations'], 'secret');
  await app.endSession();
  await app.saveChat('late', [{ seq: 1, body: 'secret' }]);
  mockSocket.connected = true;
  await wait(5000);
  expect(JSON.stringify(await app.storage.multiGet(await app.storage.getAllKeys()))).not.toContain('secret');
  expect([stored(), app.queryClient.getQueryCache().getAll()]).toEqual([[], []]);
  expect(await require('./vault').vault.get('token')).toBeNull();
});

test('notifications obey the toggles, skip own messages and end with unregister', async () => {
  const shown = [];
  app.pushGateway.onMessage(({ text }) => shown.push(text));
  await app.pushGateway.register('me');
  const hello = { conversationId: 'chat', senderId: 'bo', senderName: 'Bo', body: 'Hello' };
  replay('message:new', hello);
  replay('message:new', { ...hello, senderId: 'me' });
  app.notificationChoices.setState({ messages: false });
  replay('message:new', hello);
  const request = { kind: 'friend_request', person: { displayName: 'Cy' } };
  replay('notice:new', request);
  await app.pushGateway.unregister();
  replay('notice:new', request);
  expect(shown).toEqual(['Bo: Hello', 'Cy sent you a friend request']);
});
