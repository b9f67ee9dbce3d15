// Makes the other files of this folder: `npx tsx server/testing/release/make.ts CHECKOUT`, with a built checkout of
// commit 829d1fa. Made-up drivers use that server, and what it then stores and answers is recorded.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { DAY } from '@tds/contract';
import sharp from 'sharp';
import { io } from 'socket.io-client';

const { launchServerWith, PROGRAM } = await import(resolve(process.argv[2], 'e2e/support/server.ts'));
const DATA_DIR = mkdtempSync(join(tmpdir(), 'tds-release-'));
const server = await launchServerWith({ DATA_DIR });
const STOP = { lat: 41.6, lng: -90.78 };

async function signUp(name, profile = {}) {
  const email = `${name.toLowerCase()}@example.com`;
  await server.call('POST', '/auth/email', { email });
  const proof = { provider: 'email', token: server.lastMailTo(email).token };
  const { token, user } = await server.call('POST', '/auth/session', proof);
  const call = (method, path, body?) => server.call(method, path, body, token);
  await call('PUT', '/me', { displayName: name, interests: ['coffee', 'music'], visibility: 'all', ...profile });
  await call('POST', '/me/location', STOP);
  return { id: user.id, token, call, post: (path, body?) => call('POST', path, body) };
}

async function say({ token }, conversationId, body) {
  const socket = io(server.url, { transports: ['websocket'], auth: { token }, forceNew: true });
  const { message } = await socket.emitWithAck('message:send', { conversationId, body, clientId: crypto.randomUUID() });
  socket.close();
  return message;
}

async function publish(host, guests, title, fields = {}) {
  const startAt = new Date(Date.now() + 2 * DAY).toISOString();
  const activity = await host.post('/activities', {
    title,
    category: 'coffee',
    ...STOP,
    startAt,
    durationMin: 90,
    ...fields,
  });
  for (const guest of guests) await guest.post(`/activities/${activity.id}/join`);
  return activity;
}

const ann = await signUp('Ann', { bio: 'Reefer, "coast to coast" 🚚' });
const bo = await signUp('Bo', { visibility: 'radius', radiusKm: 12 });
const cy = await signUp('Cy', { visibility: 'hidden' });
const [dee, eli, moderator] = [await signUp('Dee'), await signUp('Eli'), await signUp('Moderator')];

const photo = new FormData();
const picture = sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } }).jpeg();
photo.set('photo', new Blob([await picture.toBuffer()]), 'photo.jpg');
await fetch(`${server.url}/me/photo`, {
  method: 'PUT',
  headers: { authorization: `Bearer ${ann.token}` },
  body: photo,
});

await bo.post(`/friend-requests/${(await ann.post('/friend-requests', { toId: bo.id })).id}/accept`);
await cy.post('/friend-requests', { toId: ann.id });
const [direct] = (await ann.call('GET', '/conversations')).conversations;
await say(ann, direct.id, 'Where are you\nparked?');
await say(bo, direct.id, 'Back row');
await say(bo, direct.id, 'By the scales');

const supper = await publish(ann, [bo, cy, eli], 'Supper', {
  category: 'meal',
  cap: 5,
  placeLabel: 'The diner',
  clientId: 'supper',
});
const coffee = await publish(bo, [ann, moderator], 'Coffee now', { startAt: 'now', description: 'Second booth' });
const walk = await publish(ann, [bo], 'Called off');
await ann.post(`/activities/${walk.id}/cancel`);
await ann.call('PATCH', `/activities/${supper.id}`, { durationMin: 120 });
await bo.call('DELETE', `/activities/${coffee.id}/participants/${moderator.id}`);
await say(cy, supper.chatGroupId, 'Save me a seat');
const insult = await say(eli, supper.chatGroupId, 'An insult');

await bo.post('/reports', { targetType: 'message', targetId: insult.id, reason: 'Rude' });
await moderator.post(
  `/moderation/reports/${(await moderator.call('GET', '/moderation/reports')).reports[0].id}/suspend`,
);
await ann.post('/reports', { targetType: 'user', targetId: dee.id, reason: 'Follows me' });
await ann.post('/blocks', { userId: dee.id });

const drivers = { ann, bo, cy, dee, eli, moderator };
const paths = [
  ...['/me', '/nearby', '/friends', '/friend-requests', '/conversations', '/notices', '/blocks', '/me/activities'],
  ...['/activities?bbox=-91,41,-90,42', '/moderation/reports', '/moderation/suspensions'],
  ...[ann, bo, dee].map(({ id }) => `/users/${id}`),
  ...[supper, coffee, walk].map(({ id }) => `/activities/${id}`),
  ...[direct.id, supper.chatGroupId].map((id) => `/conversations/${id}/messages`),
];
const answers = [];
for (const [name, { token }] of Object.entries(drivers)) {
  for (const path of paths) {
    const answer = await fetch(server.url + path, { headers: { authorization: `Bearer ${token}` } });
    answers.push({
      name,
      path,
      status: answer.status,
      body: JSON.parse((await answer.text()).replaceAll(server.url, '')),
    });
  }
}

function save(name, bytes) {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
  writeFileSync(join(import.meta.dirname, name), brotliCompressSync(bytes, { params }));
}

// Killed, so that opening it also has to read its log.
await server.kill('SIGKILL');
save('record.json.br', JSON.stringify({ time: new Date(), drivers, supper, coffee, direct, answers }));
save('database.tar.br', execFileSync('tar', ['-c', '--sort=name', '-C', DATA_DIR, 'database'], { maxBuffer: 1e9 }));
const backup = join(import.meta.dirname, 'backup.gz');
rmSync(backup, { force: true });
execFileSync(process.execPath, [PROGRAM, 'backup', backup], { env: { DATA_DIR } });
rmSync(DATA_DIR, { recursive: true });
