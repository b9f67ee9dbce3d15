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

test('catching up fills the gap before a pushed message, over several pages', async () => {
  const message = (seq) => ({ conversationId: 'chat', senderId: 'bo', seq });
  let seqs = [1];
  app.api.messages = async ({ query: { after = 0 } }) => {
    const rest = seqs.filter((seq) => seq > after);
    return { messages: rest.slice(0, 2).map(message), hasMore: rest.length > 2 };
  };
  const sync = () =>
    app.queryClient.fetchQuery({ queryKey: app.transcriptKey('chat'), queryFn: () => app.fetchMissed('chat') });
  await sync();
  seqs = [1, 2, 4, 5, 6];
  replay('message:new', message(6));
  expect((await sync()).messages.map(({ seq }) => seq)).toEqual(seqs);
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
