import { sql } from 'kysely';
import type { Db, RowOf } from '../db';
import { batched } from '../engine/batched';
import { hiddenFromPlanner } from '../engine/prepared';
import type { User } from '../tables/accounts';

type SessionUser = User & { sessionId: string; usedAt: Date };

export async function addSession(db: Db, session: RowOf<'sessions'>): Promise<void> {
  await db.insertInto('sessions').values(session).execute();
}

export const findSessionUser = batched(async (db: Db, ids: string[]): Promise<(SessionUser | undefined)[]> => {
  const { rows } = await sql<SessionUser>`
    select users.*, sessions.id as session_id, used_at from sessions join users on users.id = user_id
    where sessions.id = any (${hiddenFromPlanner(ids, 'text[]')})`.execute(db);
  const byId = new Map(rows.map((row) => [row.sessionId, row]));
  return ids.map((id) => byId.get(id));
});

/** A session that is being ended or marked elsewhere is skipped, so that a request never waits for this. */
export const markSessionUsed = batched(async (db: Db, uses: { id: string; now: Date }[]): Promise<undefined[]> => {
  const ids = uses.map(({ id }) => id);
  await sql`update sessions set used_at = ${uses[0]!.now}
    where id in (select id from sessions where id = any (${ids}::text[]) for no key update skip locked)`.execute(db);
  return uses.map(() => undefined);
});

export async function deleteSession(db: Db, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}

export function deleteOtherSessions(db: Db, userId: string, keptId: string): Promise<{ id: string }[]> {
  return db.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', keptId).returning('id').execute();
}

export function deleteSessionsUnusedSince(db: Db, time: Date): Promise<{ id: string }[]> {
  return db.deleteFrom('sessions').where('usedAt', '<=', time).returning('id').execute();
}
