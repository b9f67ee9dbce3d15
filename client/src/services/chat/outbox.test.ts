import { directChat, said } from '../../../testing/chats';
import { fakeServer, refusal } from '../../../testing/fake-server';
import { launch, signIn } from '../../../testing/session';
import { linesOf } from './lines';
import { unsentText } from './outbox';

let app;
let messages;
let loseAnswers;

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const stored = () => messages.map(({ body }) => body);
const unsent = () => app.outbox.state.getState().unsent;

beforeEach(async () => {
  jest.useFakeTimers();
  [messages, loseAnswers] = [[], false];
  fakeServer.replica.chats.conversations = [directChat()];
  fakeServer.replica.transcripts = { one: { messages, hasOlder: false } };
  fakeServer.answers['message:send'] = (draft) => {
    if (!messages.some(({ clientId }) => clientId === draft.clientId))
      messages.push({ ...said(messages.length + 1, 'me'), ...draft, sentAt: new Date().toISOString() });
    if (loseAnswers) throw new Error('timed out');
    return { message: messages.find(({ clientId }) => clientId === draft.clientId) };
  };
  app = await signIn();
});

test('messages written offline survive a restart and go out in order', async () => {
  fakeServer.setOnline(false);
  for (const body of ['one', 'two', 'three']) app.outbox.send('one', body);
  await wait(30_000);
  app = await launch(app.device);
  fakeServer.setOnline(true);
  await wait(0);
  expect([stored(), unsent()]).toEqual([['one', 'two', 'three'], []]);
});

test('a message fails after 60 seconds, and then goes out only on Retry', async () => {
  fakeServer.setOnline(false);
  app.outbox.send('one', 'late');
  await wait(59_000);
  expect(unsent().map(unsentText)).toEqual(['Sending…']);
  await wait(1000);
  expect(unsent().map(unsentText)).toEqual(['Not sent']);
  fakeServer.setOnline(true);
  await wait(5000);
  expect(stored()).toEqual([]);
  await app.outbox.retry(unsent()[0].clientId);
  await wait(0);
  expect([stored(), unsent()]).toEqual([['late'], []]);
});

test.each([
  [false, ['No, make it 6']],
  [true, ['No, make it 6', 'Meet at 5']],
])('Retry asks before a message follows a newer one, and the answer is %s', async (yes, expected) => {
  fakeServer.setOnline(false);
  app.outbox.send('one', 'Meet at 5');
  await wait(60_000);
  fakeServer.setOnline(true);
  await wait(0);
  app.outbox.send('one', 'No, make it 6');
  await wait(0);
  void app.outbox.retry(unsent()[0].clientId);
  app.feedback.shown.getState().question.answer(yes);
  await wait(0);
  expect(stored()).toEqual(expected);
});

test('Retry asks nothing about an older message, even after the phone’s clock was changed', async () => {
  app.outbox.send('one', 'Pulling in');
  await wait(0);
  fakeServer.setOnline(false);
  app.outbox.send('one', 'Row C');
  app.device.clockAheadMs = 3_600_000;
  fakeServer.setOnline(true);
  await wait(0);
  void app.outbox.retry(unsent()[0].clientId);
  await wait(0);
  expect(stored()).toEqual(['Pulling in', 'Row C']);
});

test('a lost acknowledgement holds the queue and stores no double', async () => {
  loseAnswers = true;
  for (const body of ['one', 'two']) app.outbox.send('one', body);
  await wait(5000);
  expect(stored()).toEqual(['one']);
  loseAnswers = false;
  await wait(1000);
  expect(stored()).toEqual(['one', 'two']);
});

test('a message that was never acknowledged says so, until it turns up', async () => {
  loseAnswers = true;
  app.outbox.send('one', 'hello');
  await wait(60_000);
  expect(unsent().map(unsentText)).toEqual(['Not sent, or not confirmed']);
  await app.replica.catchUp();
  expect(unsent()).toEqual([]);
});

test('a rate limit is waited out, and a refusal fails at once with its reason', async () => {
  fakeServer.answers['message:send'] = refusal('too_fast');
  app.outbox.send('one', 'hello');
  await wait(3000);
  expect(unsent()).toMatchObject([{ status: 'sending' }]);
  fakeServer.answers['message:send'] = refusal('chat_closed');
  await wait(1000);
  expect(unsent()).toMatchObject([{ status: 'failed', refusal: 'This chat has closed' }]);
});

test('a message that waited while timers stood still in the background fails, and does not go late', async () => {
  fakeServer.setOnline(false);
  app.outbox.send('one', 'Five minutes out');
  jest.setSystemTime(Date.now() + 3_600_000);
  fakeServer.setOnline(true);
  await wait(0);
  expect([stored(), unsent().map(unsentText)]).toEqual([[], ['Not sent']]);
});

test('a refused message keeps its place after the one that was written before it', async () => {
  const store = fakeServer.answers['message:send'];
  fakeServer.answers['message:send'] = (draft) => (draft.body === 'two' ? refusal('chat_closed') : store(draft));
  for (const body of ['one', 'two', 'three']) app.outbox.send('one', body);
  await wait(0);
  expect(linesOf(messages, unsent(), 'me').map(({ message }) => message.body)).toEqual(['one', 'two', 'three']);
});
