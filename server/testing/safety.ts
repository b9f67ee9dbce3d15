import { sql } from 'kysely';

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
