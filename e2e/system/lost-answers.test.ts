import { HOUR, travel } from '@tds/contract';
import { expect, test } from 'vitest';
import { DENVER, publish } from '../../server/testing/activities';
import { testServer } from '../../server/testing/harness';
import { befriend, say } from '../../server/testing/safety';
import { appOf, soon } from './support/app';

const server = testServer();
const PUBLISH = /^POST \/activities$/;
const [SEVEN, NINE] = ['19', '21'].map((hour) => ({ kind: 'picked', clock: `2027-02-01T${hour}:00` }));

const mine = async (driver) => (await driver.get('/me/activities')).body.activities;

async function hostWithDraft() {
  const host = await server.driver();
  const app = await appOf(server, host);
  await app.composer.startAt(DENVER);
  app.composer.change({ category: 'coffee', title: 'Coffee' });
  return [host, app];
}

async function unanswered(fate) {
  const [host, app] = await hostWithDraft();
  app.link.once(PUBLISH, fate, true);
  void app.publish();
  await app.inDoubt();
  await app.quiet();
  return [host, app];
}

async function editing() {
  const host = await server.driver();
  const { id } = await publish(host, { ...DENVER, startAt: SEVEN.clock });
  const app = await appOf(server, host);
  const open = () => app.composer.startFrom(app.held().activities[id], 'edit');
  await open();
  return { app, host, id, open, stored: async () => (await host.get(`/activities/${id}`)).body };
}

test('a joined activity is on the phone when the signal goes at once, after a restart, and on a new phone', async () => {
  const [host, guest] = [await server.driver(), await server.driver()];
  const { id, title } = await publish(host);
  const app = await appOf(server, guest);
  app.link.once(/join$/, undefined, true);
  expect(await app.intents.ask('join', { id, title })).toMatchObject({ done: true });
  await app.restart();
  for (const phone of [app, await appOf(server, guest)])
    expect(phone.held().activities[id]).toMatchObject({ joined: true, host: { id: host.id } });
});

test('a guest who has heard of a move or a cancellation holds it, though no request gets through', async () => {
  const [host, guest] = [await server.driver(), await server.driver()];
  const { id } = await publish(host, DENVER);
  await guest.post(`/activities/${id}/join`);
  const app = await appOf(server, guest);
  app.link.fate = () => 'loseRequest';
  const heldAtNotice = [];
  app.push.onMessage(() => heldAtNotice.push(app.held().activities[id]));
  const pin = travel(DENVER, 65, 0);
  await host.patch(`/activities/${id}`, pin);
  await host.post(`/activities/${id}/cancel`);
  await soon(() => expect(heldAtNotice).toMatchObject([pin, { state: 'cancelled' }]));
});

test('a publish with a lost answer is found to be public, after a restart too, and is not sent again', async () => {
  const [host, app] = await unanswered('loseAnswer');
  await app.restart();
  await app.recover();
  expect([app.draft(), app.toasts, Object.keys(app.held().activities)]).toEqual([
    null,
    [expect.stringMatching(/^Published/)],
    (await mine(host)).map(({ id }) => id),
  ]);
  expect(app.link.requests.filter(({ line }) => PUBLISH.test(line))).toHaveLength(1);
});

test('a publish that is called not done stays so, when its request arrives after all', async () => {
  const [host, app] = await unanswered('late');
  await app.recover();
  await app.link.deliverLate();
  expect([await mine(host), app.draft().title, app.feedback.shown.getState().refusals]).toMatchObject([
    [],
    'Coffee',
    [{ message: expect.stringMatching(/^Not done/) }],
  ]);
});

test.each([
  ['loseAnswer', [{ state: 'cancelled' }]],
  ['late', []],
])('Discard leaves nothing public after %s', async (fate, left) => {
  const [host, app] = await unanswered(fate);
  await app.composer.discard();
  await app.recover();
  await app.link.deliverLate();
  expect(await mine(host)).toMatchObject(left);
});

test.each(['cancelled', 'ended'])('a draft whose unanswered activity has been %s makes a new one', async (state) => {
  const [host, app] = await unanswered('loseAnswer');
  if (state === 'ended') server.advance(2 * HOUR);
  else await host.post(`/activities/${(await mine(host))[0].id}/cancel`);
  app.link.down = false;
  expect(await app.publish()).toMatchObject({ done: true });
  expect(await mine(host)).toMatchObject([{ state: 'live' }, { state }]);
});

test.each(['startAt', 'movePin'])('%s elsewhere after an unanswered publish makes a second activity', async (how) => {
  const [host, app] = await unanswered('loseAnswer');
  await (await server.driver()).post(`/activities/${(await mine(host))[0].id}/join`);
  const elsewhere = travel(DENVER, 65, 0);
  await app.composer[how](elsewhere);
  await app.recover();
  await app.publish();
  const activities = (await mine(host)).sort((a, b) => a.lat - b.lat);
  expect(activities).toMatchObject([
    { ...DENVER, participantCount: 2 },
    { ...elsewhere, participantCount: 1 },
  ]);
});

test('edits made after a publish that was stored but answered with 503 are published', async () => {
  const [host, app] = await unanswered('unavailable');
  app.composer.change({ title: 'Coffee and pie', cap: '4', audience: 'friends' });
  app.link.down = false;
  await app.publish();
  expect([await mine(host), app.draft()]).toMatchObject([
    [{ title: 'Coffee and pie', cap: 4, audience: 'friends' }],
    null,
  ]);
});

test.each(['loseAnswer', 'late'])('saving 9 PM with %s, and then 7 PM again, gives 7 PM', async (fate) => {
  const { app, stored } = await editing();
  const { startAt } = await stored();
  app.composer.change({ start: NINE });
  app.link.once(/^PATCH/, fate, true);
  void app.publish();
  await app.inDoubt();
  app.composer.change({ start: SEVEN });
  app.link.down = false;
  expect(await app.publish()).toMatchObject({ done: true });
  await app.link.deliverLate();
  expect(await stored()).toMatchObject({ startAt });
});

test.each([{}, { description: 'Back row' }])(
  'an edit with %o that waited through a delay does not undo it',
  async (typed) => {
    const { app, id, open, stored } = await editing();
    app.composer.change(typed);
    app.composer.close();
    expect(app.draft() === null).toBe(!typed.description);
    await app.intents.ask('editActivity', { id, title: 'Dinner', changes: { startAt: NINE.clock, revision: 0 } });
    const { startAt } = await stored();
    await open();
    const pin = travel(DENVER, 0.05, 0);
    app.composer.movePin(pin);
    await app.publish();
    expect(await stored()).toMatchObject({ startAt, ...pin, ...typed });
  },
);

test('an edit that another device has overtaken shows that change, keeps what was typed, and saves on the next tap', async () => {
  const { app, host, id, stored } = await editing();
  app.composer.change({ title: 'Typed here' });
  await host.patch(`/activities/${id}`, { cap: 7 });
  expect(await app.publish()).toMatchObject({ error: { code: 'edit_conflict' } });
  expect(app.draft()).toMatchObject({ title: 'Typed here', cap: '7', overtaken: { cap: null } });
  await app.publish();
  expect(await stored()).toMatchObject({ title: 'Typed here', cap: 7 });
});

test('an edit does not widen an audience that another device has narrowed, and sends only its own field', async () => {
  const { app, host, id, stored } = await editing();
  app.composer.change({ meetingNote: 'Red Peterbilt' });
  await host.patch(`/activities/${id}`, { audience: 'friends' });
  await app.publish();
  expect(app.draft()).toMatchObject({ audience: 'friends', overtaken: { audience: 'anyone' } });
  const sent = [];
  app.intents.onOutcome('editActivity', (_, { changes }) => sent.push(changes));
  await app.publish();
  expect(sent).toEqual([{ meetingNote: 'Red Peterbilt', revision: 1 }]);
  expect(await stored()).toMatchObject({ meetingNote: 'Red Peterbilt', audience: 'friends' });
});

test('a live activity that is dragged across a time zone line is still live', async () => {
  const host = await server.driver();
  const { id, startAt } = await publish(host, { lat: 41.13, lng: -101.17, startAt: 'now' });
  const app = await appOf(server, host);
  expect(app.held().activities[id].timeZone).toBe('America/Chicago');
  await app.composer.startFrom(app.held().activities[id], 'edit');
  app.composer.movePin({ lat: 41.13, lng: -101.34 });
  app.composer.change({ zone: 'America/Denver' });
  expect((await app.publish()).answer).toMatchObject({ state: 'live', startAt, timeZone: 'America/Denver' });
});

test('hosting instead with a lost answer makes one activity, and one invitation', async () => {
  const [host, guest, other] = [await server.driver(), await server.driver(), await server.driver()];
  const { id } = await publish(host);
  for (const driver of [guest, other]) await driver.post(`/activities/${id}/join`);
  await host.post(`/activities/${id}/cancel`);
  const app = await appOf(server, guest);
  await app.composer.startFrom(app.held().activities[id], 'instead');
  app.link.once(PUBLISH, 'loseAnswer', true);
  void app.publish();
  await app.inDoubt();
  await app.recover();
  const invitations = (await other.get('/notices')).body.notices.filter(({ kind }) => kind === 'activity_invited');
  expect([app.draft(), (await mine(guest)).length, invitations.length]).toEqual([null, 2, 1]);
  await soon(() => expect(app.held().activities[id].canHostInstead).toBe(false));
});

test('an edit that was opened without a signal takes the name of the town that its pin moves to', async () => {
  const { app, open, stored } = await editing();
  app.link.cut();
  await open();
  await app.recover();
  app.composer.movePin({ lat: 40.167, lng: -105.102 });
  await app.publish();
  expect((await stored()).placeLabel).toMatch(/Longmont/);
});

test('without a signal a block waits, through a restart, and a join fails and never goes', async () => {
  const [host, driver] = [await server.driver({ displayName: 'Hank' }), await server.driver()];
  const { id, title } = await publish(await server.driver());
  await say(host, await befriend(host, driver), 'A threat');
  const app = await appOf(server, driver);
  expect(JSON.stringify(app.held())).toContain('A threat');
  app.link.cut();
  app.device.setSignal(false);
  expect(await app.intents.ask('join', { id, title })).toMatchObject({ error: { code: 'offline' } });
  void app.intents.ask('block', { driver: { id: host.id, displayName: 'Hank' } });
  await app.inDoubt();
  await app.restart();
  await app.recover();
  expect([await mine(driver), app.toasts.at(-1)]).toEqual([[], expect.stringMatching(/Hank.? is blocked/)]);
  await soon(() => expect(JSON.stringify([app.held(), app.device.stored])).not.toContain('A threat'));
});

test('a chat that was read without a signal is read on the other device too', async () => {
  const [ann, bo] = [await server.driver(), await server.driver()];
  const chat = await befriend(ann, bo);
  await say(ann, chat, 'Hello');
  const phones = [await appOf(server, bo), await appOf(server, bo)];
  const unread = () => phones.map((phone) => phone.held().chats.conversations[0].unread);
  phones[0].link.cut();
  phones[0].reading.markRead(chat, 1);
  expect(unread()).toEqual([0, 1]);
  await phones[0].quiet();
  await phones[0].restart();
  await phones[0].recover();
  await soon(() => expect(unread()).toEqual([0, 0]));
});

test('a reconnect costs one request, of under 1 KB with its answer, when nothing has changed since the last push', async () => {
  const driver = await server.driver();
  const friends = await Promise.all(Array.from({ length: 60 }, () => server.driver()));
  const chats = await Promise.all(friends.map((friend) => befriend(friend, driver)));
  const app = await appOf(server, driver);
  await say(friends[0], chats[0], 'First');
  await say(friends[0], chats[0], 'Second');
  await soon(() => expect(app.held().transcripts[chats[0]].messages).toHaveLength(2));
  await app.quiet();
  app.link.cut();
  app.link.requests.length = 0;
  await app.recover();
  expect(app.link.requests.map(({ line, answer }) => (line + answer).length < 1000)).toEqual([true]);
  expect([app.held().chats.conversations.length, app.held().friends.friends.length]).toEqual([50, 50]);
});
