import { LIST_PAGE } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import { sharedRead } from '../engine/shared-reads';
import { labelOf } from '../people/locations';
import { existsFor, PROFILE_COLUMNS, type ProfileRow } from '../people/people';
import type { Operand } from '../safety/blocked';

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
}

/** In a subquery, the limit does not make PostgreSQL plan the statement anew at each run. Null is no limit. */
function atMost(limit: number | undefined): RawBuilder<unknown> {
  return sql`limit (select ${limit ?? null}::integer)`;
}

/** A query for `other_id` and `key`, and the order to read it in. */
function entriesOf(
  viewerId: Operand<string>,
  { relation, after = ['', ''] }: RelatedList,
): [RawBuilder<unknown>, string] {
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
function profilesOf(viewerId: Operand<string>, list: RelatedList, label: RawBuilder<unknown>): RawBuilder<unknown> {
  const [entries, order] = entriesOf(viewerId, list);
  return sql`(
    select profile.*, key, ${sql.lit(list.relation)}::text as relation
    from (${entries} order by ${sql.raw(order)} offset 0) entries
    cross join lateral (
      select ${PROFILE_COLUMNS}, ${label} as km
      from users where id = other_id and ${existsFor(viewerId)} offset 0
    ) profile
    order by ${sql.raw(order)} ${atMost(list.limit)})`;
}

function allOf(viewerId: Operand<string>, lists: RelatedList[], label: RawBuilder<unknown>): RawBuilder<RelatedRow> {
  const queries = lists.map((list) => profilesOf(viewerId, list, label));
  return sql`${sql.join(queries, sql` union all `)}`;
}

/** Reads all the `lists` in one statement. */
export async function listRelated(db: Db, viewerId: string, lists: RelatedList[], now: Date): Promise<RelatedRow[]> {
  return (await allOf(viewerId, lists, labelOf(viewerId, now)).execute(db)).rows;
}

/** The friends' list is one longer than a page, which shows whether another follows. */
const FIRST_PAGES: RelatedList[] = [
  { relation: 'friends', limit: LIST_PAGE + 1 },
  { relation: 'received', limit: LIST_PAGE },
  { relation: 'sent', limit: LIST_PAGE },
];

/** Without distances. */
export const listFirstPages = sharedRead<{ viewerId: string }, RelatedRow>({ viewerId: 'text' }, ({ viewerId }) =>
  allOf(viewerId, FIRST_PAGES, sql`null::integer`),
);
