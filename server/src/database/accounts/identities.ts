import { sql } from 'kysely';
import type { Db, RowOf } from '../db';
import type { User } from '../tables/accounts';

export async function findIdentityKey(db: Db): Promise<string> {
  const { secret } = await db.selectFrom('identityKey').select('secret').executeTakeFirstOrThrow();
  return secret;
}

/** Held until the transaction ends. A first sign-in has no row to lock yet, hence an advisory lock. */
export async function lockIdentity(db: Db, hash: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${hash}, 0))`.execute(db);
}

export async function addIdentity(db: Db, identity: RowOf<'identities'>): Promise<void> {
  await db
    .insertInto('identities')
    .values(identity)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The account that an identity signs in to, which a deleted one never is. */
export function findIdentityUser(db: Db, hash: string): Promise<User | undefined> {
  return db
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'identities.userId')
    .selectAll('users')
    .where('hash', '=', hash)
    .where('users.status', '!=', 'deleting')
    .executeTakeFirst();
}

/** An account itself, and its driver's others, past or present: those that share an identity. */
export async function findLinkedUserIds(db: Db, userId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with recursive linked (id) as (
      select id from users where id = ${userId}
      union
      select other.user_id from linked
      join identities own on own.user_id = linked.id
      join identities other on other.hash = own.hash
    )
    select id from linked order by id`.execute(db);
  return rows.map(({ id }) => id);
}
