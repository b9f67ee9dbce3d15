import { sql } from 'kysely';
import sharp from 'sharp';

export const STOP = { lat: 41.6, lng: -90.78 };

export const idsOf = (list) => list.map(({ id }) => id);

/** Gives the id of their direct conversation. */
export async function befriend(asker, other) {
  const before = idsOf((await asker.get('/conversations')).body.conversations);
  const request = await asker.post('/friend-requests', { toId: other.id });
  await other.post(`/friend-requests/${request.body.id}/accept`);
  return idsOf((await asker.get('/conversations')).body.conversations).find((id) => !before.includes(id));
}

export async function hostActivity(host, guests = [], fields = {}) {
  const draft = { title: 'Coffee', category: 'coffee', ...STOP, startAt: 'now', durationMin: 120, ...fields };
  const { body } = await host.post('/activities', draft);
  for (const guest of guests) await guest.post(`/activities/${body.id}/join`);
  return (await host.get(`/activities/${body.id}`)).body;
}

export async function say(driver, conversationId, body) {
  const socket = await driver.connect();
  const { message } = await socket.emitWithAck('message:send', { conversationId, body, clientId: crypto.randomUUID() });
  socket.close();
  return message;
}

export function report(driver, targetType, targetId, reason = 'Abuse') {
  return driver.post('/reports', { targetType, targetId, reason });
}

/** The names of the tables that hold `text` in any column. */
export async function findInTables(db, text) {
  const tables = await sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`.execute(db);
  const found = [];
  for (const { name } of tables.rows) {
    const hits = sql`select 1 from ${sql.table(name)} t where strpos(lower(t::text), lower(${text})) > 0`;
    if ((await hits.execute(db)).rows.length > 0) found.push(name);
  }
  return found;
}

export async function addPhoto(driver, background = 'red') {
  const pixels = await sharp({ create: { width: 8, height: 8, channels: 3, background } })
    .png()
    .toBuffer();
  const form = new FormData();
  form.set('photo', new Blob([pixels]), 'me.png');
  return (await driver.put('/me/photo', form)).body.photoUrl;
}

/** The names of all the events that a driver's phone hears because of `act`. */
export async function heardBy(driver, act) {
  const socket = await driver.connect();
  // An acknowledgement, even of an unknown event, arrives after whatever was sent before it.
  await socket.emitWithAck('nothing');
  socket.heard.length = 0;
  await act();
  await socket.emitWithAck('nothing');
  socket.close();
  return socket.heard.map(([name]) => name);
}
