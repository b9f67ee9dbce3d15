import { NOTICES_SHOWN, SECOND } from '@tds/contract';
import { describe, expect, test } from 'vitest';
import { DENVER, drivers, publish } from '../../../../testing/activities';
import { online } from '../../../../testing/calls';
import { testServer } from '../../../../testing/harness';
import { findInTables, report } from '../../../../testing/safety';
import { leaveNotice } from '../../../model/notices/notices';

const server = testServer({ env: { MODERATOR_EMAILS: 'mod@example.com' } });
const ERIE = { lat: 40.05, lng: -105.05 };
const [SEVEN, HALF_PAST] = ['2027-01-09T19:00', '2027-01-09T19:30'];
const notices = async (driver) => (await driver.get('/notices')).body.notices;
const seenOf = (list) => ({ seen: list.map(({ id, revision }) => ({ id, revision })) });
const lines = async (driver, { chatGroupId }) =>
  (await driver.get(`/conversations/${chatGroupId}/messages`)).body.messages;

async function meetup(fields = {}) {
  const [host, guest] = await drivers(server, 2);
  const activity = await publish(host, { ...DENVER, startAt: SEVEN, ...fields });
  await guest.post(`${activity.path}/join`);
  async function edit(changes) {
    const answer = await host.patch(activity.path, changes);
    expect(answer.status, answer.text).toBe(200);
    return answer.body;
  }
  return { host, guest, activity, edit };
}

describe('changes', () => {
  test('merge into one notice, from the first value to the last, which is what the phone is sent', async () => {
    const { host, guest, activity, edit } = await meetup();
    const phone = await online(guest);
    for (const startAt of ['2027-01-09T19:15', HALF_PAST]) await edit({ startAt });
    const after = await edit(ERIE);
    const list = await notices(guest);
    expect(list).toMatchObject([{ kind: 'activity_changed', activityId: activity.id, read: false, revision: 2 }]);
    expect(list[0].changes).toEqual([
      { field: 'startAt', from: activity.startAt, to: after.startAt, fromOffsetMin: -420, toOffsetMin: -420 },
      {
        field: 'place',
        from: { ...DENVER, label: activity.placeLabel },
        to: { ...ERIE, label: 'Erie, CO' },
        km: 34.85,
      },
    ]);
    expect((await phone.heard('notice:new')).at(-1)).toEqual(list[0]);
    expect((await notices(host)).map(({ kind }) => kind)).toEqual(['activity_joined']);
  });

  test.each([
    ['title', 'Coffee', 'Supper'],
    ['description', '', 'Bring a mug'],
    ['category', 'coffee', 'meal'],
    ['durationMin', 60, 90],
    ['cap', null, 4],
    ['audience', 'anyone', 'friends'],
    ['placeLabel', 'Denver, CO', 'North lot'],
  ])('of %s are told', async (field, from, to) => {
    const { guest, edit } = await meetup();
    await edit({ [field]: to });
    expect((await notices(guest))[0].changes).toEqual([{ field, from, to }]);
  });

  test('drop out when taken back, unless they have been read', async () => {
    const { guest, edit } = await meetup();
    await edit({ startAt: HALF_PAST, meetingNote: 'Red Peterbilt' });
    await edit({ startAt: SEVEN });
    expect((await notices(guest))[0].changes).toEqual([{ field: 'meetingNote', from: null, to: null }]);
    expect(await findInTables(server.world.db, 'Red Peterbilt')).toEqual(['activities']);
    await edit({ meetingNote: '' });
    expect(await notices(guest)).toEqual([]);
    await edit({ title: 'Supper' });
    await guest.post('/notices/read');
    await edit({ title: 'Coffee' });
    expect(await notices(guest)).toMatchObject([
      { read: false, changes: [{ from: 'Supper', to: 'Coffee' }] },
      { read: true, changes: [{ from: 'Coffee', to: 'Supper' }] },
    ]);
  });

  test('that are taken back are still pushed to a connected guest', async () => {
    const { guest, edit } = await meetup();
    const socket = await guest.connect();
    for (const changes of [{ startAt: HALF_PAST, title: 'Supper' }, { startAt: SEVEN }, { title: 'Coffee' }])
      await edit(changes);
    await expect
      .poll(() => socket.heard.filter(([event]) => event === 'notice:new').map(([, notice]) => notice))
      .toMatchObject([
        { changes: [{ field: 'startAt' }, { field: 'title' }] },
        { changes: [{ field: 'title' }], takenBack: [{ field: 'startAt' }] },
        { changes: [], takenBack: [{ from: 'Supper', to: 'Coffee' }] },
      ]);
  });

  test('and the cancellation each get a line in the chat, with no old value', async () => {
    const { host, guest, activity, edit } = await meetup();
    await edit({ startAt: HALF_PAST, ...ERIE });
    await edit({ startAt: HALF_PAST });
    await host.post(`${activity.path}/cancel`);
    const changed =
      /^The host changed the time and the place\. It now starts Sat, Jan 9 at 7:30\sPM local time\. The place is now Erie, CO\.$/;
    expect(await lines(guest, activity)).toMatchObject([
      { system: true, senderId: host.id, body: expect.stringMatching(changed) },
      { system: true, senderId: host.id, body: 'The host cancelled this activity.' },
    ]);
  });

  test('made after a guest was removed do not show in their old notices', async () => {
    const { host, guest, activity, edit } = await meetup();
    await host.delete(`${activity.path}/participants/${guest.id}`);
    const before = await notices(guest);
    await edit({ title: 'Coffee in Erie', startAt: HALF_PAST, audience: 'friends' });
    expect([before.length, await notices(guest)]).toEqual([1, before]);
  });
});

test('joins merge, count each driver once, outlast a leave, and lose only a blocked driver', async () => {
  const { host, guest, activity } = await meetup();
  const [phone, second] = [await online(host), await server.driver()];
  for (const step of ['leave', 'join', 'leave']) await guest.post(`${activity.path}/${step}`);
  await second.post(`${activity.path}/join`);
  const list = await notices(host);
  expect(list).toMatchObject([{ kind: 'activity_joined', count: 2, person: { id: second.id } }]);
  expect(await phone.heard('notice:new')).toEqual(list);
  await host.post('/blocks', { userId: second.id });
  expect(await notices(host)).toMatchObject([{ id: list[0].id, count: 1, person: { id: guest.id } }]);
});

describe('reading', () => {
  test('marks only what was seen, however late or often it arrives', async () => {
    const { host, guest, activity, edit } = await meetup();
    await edit({ startAt: HALF_PAST });
    const [byGuest, byHost] = [seenOf(await notices(guest)), seenOf(await notices(host))];
    await edit(ERIE);
    const second = await server.driver();
    await second.post(`${activity.path}/join`);
    await host.post(`${activity.path}/cancel`);
    for (const time of [1, 2]) expect((await guest.post('/notices/read', byGuest)).status, `try ${time}`).toBe(204);
    await host.post('/notices/read', byHost);
    expect((await notices(guest)).map(({ read }) => read)).toEqual([false, false]);
    expect(await notices(host)).toMatchObject([{ read: false, count: 1, person: { id: second.id } }]);
    await host.post('/notices/read', seenOf(await notices(host)));
    expect(await notices(host)).toMatchObject([{ read: true, count: 2 }]);
  });

  test('reaches the other devices, once', async () => {
    const { host } = await meetup();
    const tablet = await online(await server.driver({ email: host.email }));
    await host.post('/notices/read');
    await host.post('/notices/read');
    expect(await tablet.heard('replica:changed')).toHaveLength(1);
  });
});

test('no flood pushes out an unread cancellation', async () => {
  const { host, guest, activity } = await meetup();
  await host.post(`${activity.path}/cancel`);
  server.advance(SECOND);
  for (let count = 0; count <= NOTICES_SHOWN; count++)
    await leaveNotice(server.world, [guest.id], { kind: 'content_removed', content: 'message' });
  const list = await notices(guest);
  expect([list.length, list.at(-1).kind]).toEqual([NOTICES_SHOWN, 'activity_cancelled']);
});

test('guests can tell which activity a moderator removed, and keep none of its other words', async () => {
  const { host, guest, activity, edit } = await meetup();
  await edit({ description: 'Cheap pills' });
  const moderator = await server.driver({ email: 'mod@example.com' });
  await moderator.post(`/moderation/reports/${(await report(guest, 'activity', activity.id)).body.id}/remove`);
  const which = { activityTitle: 'Coffee', activity: { category: 'coffee', startAt: activity.startAt } };
  expect(await notices(guest)).toMatchObject([{ kind: 'activity_cancelled', ...which }]);
  expect(await notices(host)).toMatchObject([{ kind: 'content_removed', content: 'activity', ...which }]);
});

test.each([
  ['ask_declined', (guest) => `askers/${guest.id}/decline`],
  ['activity_cancelled', () => 'cancel'],
])('%s does not give away the host to one who asked, even by a block', async (kind, answer) => {
  const { host, guest: asker, activity } = await meetup({ audience: 'ask' });
  const phone = await online(asker);
  await host.post(`${activity.path}/${answer(asker)}`);
  const before = await asker.get('/notices');
  expect(await phone.heard('notice:new')).toMatchObject([{ kind }]);
  expect(before.text + JSON.stringify(phone.socket.heard)).not.toContain(host.id);
  await host.post('/blocks', { userId: asker.id });
  expect((await asker.get('/notices')).text).toBe(before.text);
});
