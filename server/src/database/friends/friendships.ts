import type { FriendRequest, RequestState } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Db, RowOf } from '../db';
import type { Operand } from '../safety/blocked';

export type StoredRequest = RowOf<'friendRequests'>;

interface Failures {
  state: 'declined' | 'cancelled';
  count: number;
  lastAt: Date;
}

/** Two drivers in the order in which they are stored. */
export interface Pair {
  userA: string;
  userB: string;
}

export function pairOf(a: string, b: string): Pair {
  return a < b ? { userA: a, userB: b } : { userA: b, userB: a };
}

export function friendIdsOf(userId: Operand<string>): RawBuilder<unknown> {
  return sql`(select user_b from friendships where user_a = ${userId}
    union all select user_a from friendships where user_b = ${userId})`;
}

/** Held until the transaction ends. A pair may have no row to lock yet, hence an advisory lock. */
export async function lockPair(db: Db, { userA, userB }: Pair): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${userA}), hashtext(${userB}))`.execute(db);
}

export function findRequest(db: Db, id: string): Promise<StoredRequest | undefined> {
  return db.selectFrom('friendRequests').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findPairRequest(db: Db, pair: Pair, state: RequestState): Promise<StoredRequest | undefined> {
  const both = [pair.userA, pair.userB];
  return db
    .selectFrom('friendRequests')
    .selectAll()
    .where('fromId', 'in', both)
    .where('toId', 'in', both)
    .where('state', '=', state)
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
}

/** How many of one driver's requests to another were declined and cancelled, and when the last of each was. */
export function countFailedRequests(db: Db, fromId: string, toId: string): Promise<Failures[]> {
  return db
    .selectFrom('friendRequests')
    .select(['state', sql<number>`count(*)::integer`.as('count'), sql<Date>`max(settled_at)`.as('lastAt')])
    .where((eb) => eb.and({ fromId, toId }))
    .where('state', 'in', ['declined', 'cancelled'])
    .groupBy('state')
    .$narrowType<Pick<Failures, 'state'>>()
    .execute();
}

export async function insertRequest(db: Db, request: StoredRequest): Promise<void> {
  await db.insertInto('friendRequests').values(request).execute();
}

export function setRequestState(db: Db, id: string, state: RequestState, settledAt: Date): Promise<FriendRequest> {
  return db
    .updateTable('friendRequests')
    .set({ state, settledAt })
    .where('id', '=', id)
    .returning(['id', 'state'])
    .executeTakeFirstOrThrow();
}

export async function insertFriendship(db: Db, pair: Pair, since: Date): Promise<void> {
  await db
    .insertInto('friendships')
    .values({ ...pair, since })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Says whether there was one. */
export async function deleteFriendship(db: Db, pair: Pair): Promise<boolean> {
  const deleted = await db
    .deleteFrom('friendships')
    .where((eb) => eb.and(pair))
    .returning('since')
    .execute();
  return deleted.length > 0;
}
