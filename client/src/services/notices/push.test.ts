import { said } from '../../../testing/chats';
import { fakeServer, ME } from '../../../testing/fake-server';
import { signIn } from '../../../testing/session';

test("notifications obey the account's switches, skip own messages and end with unregister", async () => {
  const { push } = await signIn();
  const shown = [];
  push.onMessage(({ text }) => shown.push(text.replace(/[\u2066-\u2069]/g, '')));
  fakeServer.push('message:new', said(1, 'one', 'Hello'));
  fakeServer.push('message:new', said(2, 'me'));
  fakeServer.push('me:changed', { ...ME, revision: 1, notifications: { ...ME.notifications, messages: false } });
  fakeServer.push('message:new', said(3));
  const request = { kind: 'friend_request', count: 1, person: { displayName: 'Cy' } };
  fakeServer.push('notice:new', request);
  await push.unregister();
  fakeServer.push('notice:new', request);
  expect(shown).toEqual(['Hank: Hello', 'Cy sent you a friend request']);
});
