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

test('a change that is taken back is told, though it leaves the list', async () => {
  const { push, replica } = await signIn();
  const shown = [];
  push.onMessage(({ text }) => shown.push(text.replace(/[\u2066-\u2069]/g, '').split('\n')[1]));
  fakeServer.online = false;
  const notice = { id: 'n', kind: 'activity_changed', count: 1 };
  fakeServer.push('notice:new', { ...notice, revision: 0, changes: [{ field: 'cap', from: 4, to: 6 }] });
  fakeServer.push('notice:new', { ...notice, revision: 1, changes: [], takenBack: [{ field: 'cap', from: 6, to: 4 }] });
  expect(shown).toEqual(['Places: now 6, was 4', 'Places: now 4, was 6']);
  expect(replica.state.getState().held.notices).toEqual([]);
});
