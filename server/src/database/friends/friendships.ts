import type { FriendRequest, RequestState } from '@tds/contract';
import { sql } from 'kysely';
import type { Db, Tables } from '../db';

export type StoredRequest = Tables['friendRequests'];

/** Two drivers in the order in which they are stored. */
export interface Pair {
  userA: string;
  userB: string;
}

export function pairOf(a: string, b: string): Pair {
  return a < b ? { userA: a, userB: b } : { userA: b, userB: a };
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

export function listPendingRequests(db: Db, userId: string): Promise<StoredRequest[]> {
  return db
    .selectFrom('friendRequests')
    .selectAll()
    .where((eb) => eb('fromId', '=', userId).or('toId', '=', userId))
    .where('state', '=', 'pending')
    .orderBy('createdAt', 'desc')
    .execute();
}

export async function insertRequest(db: Db, request: StoredRequest): Promise<void> {
  await db.insertInto('friendRequests').values(request).execute();
}

export function setRequestState(db: Db, id: string, state: RequestState): Promise<FriendRequest> {
  return db
    .updateTable('friendRequests')
    .set({ state })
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

export async function listFriendIds(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('friendships')
    .select(['userA', 'userB'])
    .where((eb) => eb('userA', '=', userId).or('userB', '=', userId))
    .execute();
  return rows.map(({ userA, userB }) => (userA === userId ? userB : userA));
}
