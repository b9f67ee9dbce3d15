import type { CallState } from '@tds/contract';
import { sql } from 'kysely';
import type { Db, RowOf } from '../db';
import { batchedByDriver } from '../engine/batched';
import type { Pair } from '../friends/friendships';
import { blockedBetween } from '../safety/blocked';
import type { User } from '../tables/accounts';

export type StoredCall = RowOf<'callSessions'>;
export type Seat = RowOf<'callSeats'>;
export type Party = Pick<User, 'id' | 'displayName' | 'photoId'>;

/**
 * Whether both are active and friends. The rows stay locked, so a suspension, deletion or removal under way either
 * comes first or finds the new call. Users come before the friendship, as they do in a deletion.
 */
export async function lockAsFriends(db: Db, pair: Pair): Promise<boolean> {
  const active = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', [pair.userA, pair.userB])
    .where('status', '=', 'active')
    .orderBy('id')
    .forShare()
    .execute();
  const friendships = await db
    .selectFrom('friendships')
    .select('since')
    .where((eb) => eb.and(pair))
    .forShare()
    .execute();
  return active.length === 2 && friendships.length === 1;
}

/** A block that an account has inherited ends no friendship, and hides only one of the two from the other. */
export async function findBlocks(
  db: Db,
  callerId: string,
  calleeId: string,
): Promise<{ hidden: boolean; unheard: boolean }> {
  const sight = [blockedBetween(callerId, calleeId).as('hidden'), blockedBetween(calleeId, callerId).as('unheard')];
  return db.selectNoFrom(sight).executeTakeFirstOrThrow();
}

/** When the callee declined the caller, oldest first, leaving out what came before they called back. */
export async function listDeclines(
  db: Db,
  { callerId, calleeId }: Pick<StoredCall, 'callerId' | 'calleeId'>,
  since: Date,
  now: Date,
): Promise<Date[]> {
  const { rows } = await sql<{ startedAt: Date }>`
    select started_at from call_sessions declined
    where caller_id = ${callerId} and callee_id = ${calleeId} and state = 'declined'
      and started_at > ${since} and started_at <= ${now} and not exists (select from call_sessions
        where caller_id = ${calleeId} and callee_id = ${callerId} and started_at between declined.started_at and ${now})
    order by started_at`.execute(db);
  return rows.map(({ startedAt }) => startedAt);
}

/** Gives the drivers who got their seat. Seats are taken in one order, so that two invitations cannot deadlock. */
export async function insertCall(db: Db, call: StoredCall, seats: Seat[]): Promise<string[]> {
  await db.insertInto('callSessions').values(call).execute();
  const taken = await db
    .insertInto('callSeats')
    .values([...seats].sort((a, b) => (a.userId < b.userId ? -1 : 1)))
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .execute();
  return taken.map(({ userId }) => userId);
}

function ownCall(db: Db, id: string, userId: string) {
  return db
    .selectFrom('callSessions')
    .selectAll()
    .where('id', '=', id)
    .where((eb) => eb('callerId', '=', userId).or('calleeId', '=', userId));
}

export function findOwnCall(db: Db, id: string, userId: string): Promise<StoredCall | undefined> {
  return ownCall(db, id, userId).executeTakeFirst();
}

export function lockOwnCall(db: Db, id: string, userId: string): Promise<StoredCall | undefined> {
  return ownCall(db, id, userId).forUpdate().executeTakeFirst();
}

const seatedCalls = batchedByDriver(
  (ids) => sql<StoredCall & Pick<Seat, 'userId'>>`
    select call_sessions.*, user_id from call_seats join call_sessions on id = call_id where user_id = any (${ids})`,
);

export async function findActiveCall(db: Db, userId: string): Promise<StoredCall | undefined> {
  return (await seatedCalls(db, userId))[0];
}

/**
 * Locks one call that has rung since `rungSince`, or whose side was last seen by `seenBy`, and that nobody else holds.
 * A time past `future` was written by a clock that was ahead, and counts as long ago.
 */
export function lockOverdueCall(
  db: Db,
  { rungSince, seenBy, future }: Record<'rungSince' | 'seenBy' | 'future', Date>,
): Promise<StoredCall | undefined> {
  const deserted = db
    .selectFrom('callSeats')
    .select('callId')
    .where('sessionId', 'is not', null)
    .where((eb) => eb('seenAt', '<=', seenBy).or('seenAt', '>', future));
  const rungOut = sql<boolean>`(state = 'ringing' and (started_at <= ${rungSince} or started_at > ${future}))`;
  return db
    .selectFrom('callSessions')
    .selectAll()
    .where('endedAt', 'is', null)
    .where((eb) => eb.or([rungOut, eb('id', 'in', deserted)]))
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
}

export function findParties(db: Db, { callerId, calleeId }: StoredCall): Promise<Party[]> {
  return db
    .selectFrom('users')
    .select(['id', 'displayName', 'photoId'])
    .where('id', 'in', [callerId, calleeId])
    .execute();
}

export function findSeats(db: Db, callId: string): Promise<Seat[]> {
  return db.selectFrom('callSeats').selectAll().where('callId', '=', callId).execute();
}

export async function connectCall(db: Db, { callId, userId, sessionId, seenAt }: Seat): Promise<void> {
  await db.updateTable('callSessions').set({ state: 'connected' }).where('id', '=', callId).execute();
  await db.updateTable('callSeats').set({ sessionId, seenAt }).where('userId', '=', userId).execute();
}

/** Frees both seats. Says whether the call was still active. */
export async function closeCall(db: Db, id: string, state: CallState, endedAt: Date): Promise<boolean> {
  const closed = await db
    .updateTable('callSessions')
    .set({ state, endedAt })
    .where('id', '=', id)
    .where('endedAt', 'is', null)
    .returning('id')
    .execute();
  await db.deleteFrom('callSeats').where('callId', '=', id).execute();
  return closed.length > 0;
}

export async function listSeatedSessions(db: Db): Promise<string[]> {
  const seats = await db.selectFrom('callSeats').select('sessionId').execute();
  return seats.flatMap(({ sessionId }) => sessionId ?? []);
}

/** A seat that is locked is being stamped or freed by somebody else, and waiting for it could deadlock. */
export async function stampSeats(db: Db, sessionIds: string[], seenAt: Date): Promise<void> {
  if (sessionIds.length === 0) return;
  const free = db
    .selectFrom('callSeats')
    .select('userId')
    .where('sessionId', '=', sql<string>`any(${sessionIds}::text[])`)
    .forUpdate()
    .skipLocked();
  await db.updateTable('callSeats').set({ seenAt }).where('userId', 'in', free).execute();
}

export async function deleteCallsBefore(db: Db, time: Date): Promise<void> {
  await db.deleteFrom('callSessions').where('endedAt', '<', time).execute();
}
