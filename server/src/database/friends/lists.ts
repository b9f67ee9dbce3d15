import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import { labelOf } from '../people/locations';
import { existsFor, PROFILE_COLUMNS, type ProfileRow } from '../people/people';

export interface RelatedRow extends ProfileRow {
  /** A friend's name as it is sorted, or a request's id. */
  key: string;
}

/** One of a driver's lists: friends by name, or pending requests with the latest first. */
export interface RelatedList {
  relation: 'friends' | 'sent' | 'received';
  limit?: number;
  /** The friend after whom the page starts. */
  after?: [key: string, id: string];
  /** Spares the work of a distance. */
  unlabelled?: boolean;
}

/** In a subquery, the limit does not make PostgreSQL plan the statement anew at each run. Null is no limit. */
function atMost(limit: number | undefined): RawBuilder<unknown> {
  return sql`limit (select ${limit ?? null}::integer)`;
}

/** A query for `other_id` and `key`, and the order to read it in. */
function entriesOf(viewerId: string, { relation, after = ['', ''] }: RelatedList): [RawBuilder<unknown>, string] {
  if (relation === 'friends') {
    const start = sql`(${after[0]}, ${after[1]})`;
    const friends = sql`
      select user_b as other_id, name_b as key from friendships where user_a = ${viewerId} and (name_b, user_b) > ${start}
      union all select user_a, name_a from friendships where user_b = ${viewerId} and (name_a, user_a) > ${start}`;
    return [friends, 'key, other_id'];
  }
  const [own, other] = relation === 'sent' ? [sql`from_id`, sql`to_id`] : [sql`to_id`, sql`from_id`];
  const requests = sql`select ${other} as other_id, id collate "C" as key, created_at as asked_at from friend_requests
    where ${own} = ${viewerId} and state = 'pending'`;
  return [requests, 'asked_at desc, key'];
}

/** The entries are sorted first, and `offset 0` keeps it so: only the profiles of one page are read. */
function profilesOf(viewerId: string, list: RelatedList, now: Date): RawBuilder<unknown> {
  const [entries, order] = entriesOf(viewerId, list);
  return sql`(
    select profile.*, key, ${sql.lit(list.relation)}::text as relation
    from (${entries} order by ${sql.raw(order)} offset 0) entries
    cross join lateral (
      select ${PROFILE_COLUMNS}, ${list.unlabelled ? sql`null::integer` : labelOf(viewerId, now)} as km
      from users where id = other_id and ${existsFor(viewerId)} offset 0
    ) profile
    order by ${sql.raw(order)} ${atMost(list.limit)})`;
}

/** Reads all the `lists` in one statement. */
export async function listRelated(db: Db, viewerId: string, lists: RelatedList[], now: Date): Promise<RelatedRow[]> {
  const queries = lists.map((list) => profilesOf(viewerId, list, now));
  return (await sql<RelatedRow>`${sql.join(queries, sql` union all `)}`.execute(db)).rows;
}
