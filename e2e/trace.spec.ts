import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { events, fillPath, routes, snapToGrid, SQUARE_KM, travel } from '@tds/contract';
import { io } from 'socket.io-client';
import { dayAhead } from './support/controls';
import { expect, testProgram as test } from './support/fixtures';
import { MODERATOR } from './support/server-calls';

const MARKED = { lat: -12.4613579, lng: 130.8446813 };
const BLURRED = snapToGrid(MARKED, SQUARE_KM.usual);
const PIN = { lat: -12.6, lng: 131.1 };

/** Matches either coordinate to four decimals, rounded or cut. */
function traceOf({ lat, lng }) {
  const forms = [lat, lng].flatMap((degrees) => [
    Math.abs(degrees).toFixed(4),
    Math.abs(degrees).toFixed(8).slice(0, -4),
  ]);
  return new RegExp(forms.join('|').replaceAll('.', '\\.'));
}

/** Every table's rows as text, read from the files while the server is stopped. */
async function storedRows(server) {
  await server.kill('SIGTERM');
  const engine = await PGlite.create(join(server.dataDir, 'database'));
  const tables = {};
  for (const { tablename } of (await engine.query<any>(`select tablename from pg_tables where schemaname = 'public'`))
    .rows) {
    tables[tablename] = JSON.stringify((await engine.query(`select * from "${tablename}"`)).rows);
  }
  await engine.close();
  await server.start();
  return tables;
}

test('a marked position leaves no trace anywhere, and its square reaches nobody else', async ({ driver, server }) => {
  test.setTimeout(240_000);
  const ann = await driver({ displayName: 'Ann' });
  const bea = await driver({ displayName: 'Bea', at: travel(MARKED, 8, 45) });
  const moderator = await driver({ email: MODERATOR });
  const [sentByPhone, received, covered] = [[], [], new Set()];

  const page = await ann.open();
  page.on('request', (request) => sentByPhone.push(`${request.url()} ${request.postData()}`));
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sentByPhone.push(String(payload))));
  await page.context().setGeolocation({ latitude: MARKED.lat, longitude: MARKED.lng });
  await page.context().grantPermissions(['geolocation']);
  await page.reload();
  await expect(page.getByRole('button', { name: /Bea/ })).toContainText('km');
  await page.getByRole('tab', { name: 'Activities' }).click();
  await expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'false');

  async function ask(caller, name, { params = {}, query = {}, body = undefined, found = true }: any = {}) {
    const { method, path, produces } = routes[name];
    const answer = await fetch(`${server.url}${fillPath(path, params)}?${new URLSearchParams(query)}`, {
      method,
      headers: { authorization: `Bearer ${caller.token}` },
      body: body instanceof FormData ? body : body && JSON.stringify(body),
    });
    const text = await answer.text();
    expect(answer.ok, `${name}: ${text}`).toBe(found);
    covered.add(name);
    received.push(text);
    return text && !produces && JSON.parse(text);
  }
  const socket = io(server.url, { transports: ['websocket'], auth: { token: bea.token }, reconnection: false });
  socket.onAny((...event) => received.push(JSON.stringify(event)));
  const by = ({ id }) => ({ params: { id } });

  const form = new FormData();
  form.set('photo', new Blob([readFileSync(join(import.meta.dirname, '../client/assets/icon.png'))]), 'me.png');
  const { photoUrl } = await ask(ann, 'setPhoto', { body: form });
  await ask(bea, 'getPhoto', by({ id: photoUrl.split('/').at(-1) }));
  await ask(ann, 'updateMe', { body: { bio: 'Reefer' } });
  await ask(bea, 'reportLocation', { body: travel(MARKED, 9, 45) });
  expect((await ask(bea, 'nearby')).drivers).toMatchObject([{ id: ann.id }]);
  for (const viewer of [bea, moderator]) await ask(viewer, 'getPerson', by(ann));

  const befriend = () => ask(ann, 'sendFriendRequest', { body: { toId: bea.id } });
  await ask(ann, 'cancelFriendRequest', by(await befriend()));
  await ask(bea, 'declineFriendRequest', by(await befriend()));
  const request = await befriend();
  await ask(bea, 'friendRequests');
  await ask(bea, 'acceptFriendRequest', by(request));

  const fields = { title: 'Coffee', category: 'coffee', startAt: 'now', durationMin: 60, ...PIN };
  const activity = await ask(ann, 'publishActivity', { body: { ...fields, clientId: 'first' } });
  await ask(ann, 'getPublication', { params: { clientId: 'first' } });
  await ask(ann, 'withdrawPublication', { params: { clientId: 'second' } });
  await ask(ann, 'inviteFriends', { ...by(activity), body: { userIds: [bea.id] } });
  for (const [share, revoke] of [
    ['shareActivity', 'revokeActivityLink'],
    ['shareMe', 'revokeMyLink'],
  ]) {
    const { key } = await ask(ann, share, by(activity));
    for (const name of ['previewLink', 'openLink']) await ask(bea, name, { body: { key } });
    await ask(ann, revoke, by(activity));
  }
  const asking = await ask(ann, 'publishActivity', { body: { ...fields, audience: 'ask' } });
  for (const answer of ['acceptAsker', 'declineAsker']) {
    const asker = await driver();
    await ask(asker, 'joinActivity', by(asking));
    await ask(ann, answer, { params: { id: asking.id, userId: asker.id } });
  }
  const plan = await ask(bea, 'createPlan', { body: { places: [PIN], from: dayAhead(0), to: dayAhead(2) } });
  for (const name of ['myPlans', 'planActivities', 'catchUp', 'deletePlan']) await ask(bea, name, by(plan));
  for (const name of ['joinActivity', 'leaveActivity', 'joinActivity', 'getActivity'])
    await ask(bea, name, by(activity));
  await ask(ann, 'editActivity', { ...by(activity), body: { durationMin: 90 } });
  await ask(bea, 'findActivities', { query: { bbox: '130,-13,132,-12' } });
  await ask(bea, 'stops', { query: { bbox: '130,-13,132,-12' } });
  await ask(bea, 'geocode', { query: { q: 'Darwin' } });
  await ask(bea, 'reverse', { query: PIN });

  const chat = { id: activity.chatGroupId };
  await page.goto(`${server.url}/app/chat/${chat.id}`);
  await page.getByRole('textbox').fill('On my way');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect.poll(() => received.join()).toContain('On my way');
  const { message } = await socket.emitWithAck('message:send', {
    conversationId: chat.id,
    body: 'Hi',
    clientId: 'one',
  });
  covered.add('message:send');
  const annSocket = io(server.url, { transports: ['websocket'], auth: { token: ann.token }, forceNew: true });
  async function tell(sender, name, input) {
    const answer = await sender.emitWithAck(name, input);
    expect(answer.error, name).toBeUndefined();
    covered.add(name);
    received.push(JSON.stringify(answer));
    return answer;
  }
  for (const steps of [['call:decline'], ['call:accept', 'call:check', 'call:signal', 'call:end']]) {
    const { call } = await tell(annSocket, 'call:invite', { calleeId: bea.id, media: 'audio' });
    for (const name of steps) await tell(socket, name, { callId: call.id, data: {} });
  }
  await tell(annSocket, 'conversation:read', { conversationId: chat.id, seq: message.seq });
  annSocket.close();
  await ask(bea, 'markRead', { ...by(chat), body: { seq: message.seq } });
  const { messages } = await ask(bea, 'messages', by(chat));
  const lists = ['health', 'serverInfo', 'getMe', 'friends', 'conversations', 'myActivities', 'notices', 'readNotices'];
  const pages = ['termsPage', 'privacyPage', 'supportPage', 'deleteAccountPage'];
  await ask(ann, 'settleIntent', { body: { subject: 'other', number: 1 } });
  // These answer 404 here: the files need settings, and the key is a mail's.
  const missing = ['appleAppLinks', 'androidAppLinks', 'unsubscribePage', 'unsubscribe'];
  for (const name of missing) await ask(bea, name, { params: { userId: ann.id, key: 'wrong' }, found: false });
  for (const name of [...lists, ...pages, 'catchUp', 'mapSources'])
    for (const caller of [ann, bea]) await ask(caller, name);

  const report = (targetType, { id }) => ask(bea, 'report', { body: { targetType, targetId: id, reason: 'Spam' } });
  const reports = [await report('activity', activity), await report('message', messages[0]), await report('user', ann)];
  await ask(moderator, 'reportedTargets');
  const [photo] = (await ask(moderator, 'openReports')).reports.flatMap(({ photoUrls = [] }) => photoUrls);
  await ask(moderator, 'reportedPhoto', { params: { id: reports[2].id, photoId: photo.split('/').at(-1) } });
  await ask(ann, 'removeGuest', { params: { id: activity.id, userId: bea.id } });
  await ask(ann, 'cancelActivity', by(activity));
  await ask(bea, 'removeFriend', { params: { userId: ann.id } });
  await ask(bea, 'block', { body: { userId: ann.id } });
  await ask(bea, 'blocks');
  const [closed] = (await ask(ann, 'closedChats')).chats;
  await ask(ann, 'reportClosedChat', { ...by(closed), body: { reason: 'Spam' } });
  await ask(ann, 'blockClosedChat', by(closed));
  await ask(bea, 'unblock', { params: { userId: ann.id } });
  await page.close();
  socket.close();

  const { locations, ...otherTables }: any = await storedRows(server);

  await ask(moderator, 'dismissReport', by(reports[0]));
  await ask(moderator, 'removeReported', by(reports[1]));
  await ask(moderator, 'suspendReported', by(reports[2]));
  await ask(moderator, 'suspensions');
  await ask(moderator, 'liftSuspension', { params: { userId: ann.id } });
  await ask(ann, 'requestSignInMail', { body: { email: ann.email } });
  const { token } = server.lastMailTo(ann.email);
  await ask(ann, 'signInLinkOwner', { body: { token } });
  const again = await ask(ann, 'signIn', { body: { provider: 'email', token } });
  for (const name of ['removePhoto', 'withdrawLocation', 'signOut']) await ask(again, name);
  for (const name of ['signOutOthers', 'deleteAccount']) await ask(ann, name);

  expect([...covered].sort()).toEqual([...Object.keys(routes), ...Object.keys(events)].sort());
  const elsewhere = [...received, ...Object.values(otherTables), server.output].join('\n');
  expect(locations).toMatch(traceOf(BLURRED));
  expect(sentByPhone.join('\n')).toMatch(traceOf(BLURRED));
  expect([elsewhere, locations, ...sentByPhone].join('\n')).not.toMatch(traceOf(MARKED));
  expect(elsewhere).not.toMatch(traceOf(BLURRED));
});
