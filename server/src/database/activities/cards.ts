import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import { hiddenFromPlanner } from '../engine/prepared';
import type { Operand } from '../safety/blocked';
import type { StoredActivity } from '../tables/activities';
import { isOpenAt, maySee } from './sight';
import { AWAITS_ANSWER } from './standings';

// prettier-ignore
type Shown =
  | 'id' | 'title' | 'description' | 'category' | 'lat' | 'lng' | 'placeLabel' | 'timeZone' | 'startAt' | 'endAt'
  | 'cap' | 'closedAs' | 'revision' | 'audience';

/** The same for every viewer. */
export type Posting = Pick<StoredActivity, Shown>;

/** What is worked out for each viewer. */
export interface OwnPart {
  participantCount: number;
  joined: boolean;
  hosting: boolean;
  asked: boolean;
}

/** What a list or the map shows of an activity, as read for one viewer. It names nobody. */
export type ActivityCard = Posting & OwnPart;

export const POSTING_COLUMNS = sql`id, title, description, category, lat, lng, place_label, time_zone, start_at, end_at, cap, closed_as,
  revision, audience`;

function joinedBy(userId: Operand<string>): RawBuilder<unknown> {
  return sql`(select activity_id from participations where user_id = ${userId})`;
}

function askedBy(userId: Operand<string>): RawBuilder<unknown> {
  return sql`(select activity_id from activity_standings where user_id = ${userId} and ${AWAITS_ANSWER})`;
}

/** A card's computed columns. A host who is suspended or deleted keeps their row, but is not going. */
export function viewerColumns(viewerId: Operand<string>): RawBuilder<unknown> {
  return sql`(select count(*)::int from participations where activity_id = activities.id)
      - case when listed then 0 else (select count(*)::int from users where users.id = host_id and status <> 'active') end
      as participant_count,
    activities.id in ${joinedBy(viewerId)} as joined, activities.id in ${askedBy(viewerId)} as asked,
    host_id is not distinct from ${viewerId} as hosting`;
}

/** The columns of an `ActivityCard`, from a table called `activities`. */
export function cardColumns(viewerId: string): RawBuilder<unknown> {
  return sql`${POSTING_COLUMNS}, ${viewerColumns(viewerId)}`;
}

/** Those of `ids` that the viewer may see, by start time. */
export async function readCards(db: Db, viewerId: string, ids: string[]): Promise<ActivityCard[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<ActivityCard>`select ${cardColumns(viewerId)} from activities
    where id = any (${hiddenFromPlanner(ids, 'text[]')}) and ${maySee(viewerId)} order by start_at, id`.execute(db);
  return rows;
}

export interface OwnPage {
  now: Operand<Date>;
  endingAfter: Operand<Date>;
  after?: { closed: boolean; startAt: Date; id: string };
  size?: Operand<number>;
}

/** Open ones first, soonest on top; then ended and cancelled ones, latest on top. */
function ownOrder(closed: unknown, startAt: unknown, id: unknown): RawBuilder<unknown> {
  return sql`${closed}::boolean,
    date_part('epoch', ${startAt}::timestamptz) * case when ${closed}::boolean then -1 else 1 end, ${id}::text`;
}

/** A page of My activities: a query for its rows, and their order. */
export function ownActivities(
  userId: Operand<string>,
  { now, endingAfter, after, size }: OwnPage,
): Record<'rows' | 'order', RawBuilder<unknown>> {
  const order = ownOrder(sql`(not ${isOpenAt(now)})`, sql.ref('start_at'), sql.ref('activities.id'));
  const later = after ? sql`(${order}) > (${ownOrder(after.closed, after.startAt, after.id)})` : sql`true`;
  const rows = sql`select * from activities
    where id = any (array(${joinedBy(userId)} union all ${askedBy(userId)})) and end_at > ${endingAfter}
      and (end_at > ${now} or id not in ${askedBy(userId)}) and ${maySee(userId)} and ${later}
    order by ${order} limit ${hiddenFromPlanner(size ?? null, 'int')}`;
  return { rows, order };
}

export async function listOwnCards(db: Db, userId: string, page: OwnPage): Promise<ActivityCard[]> {
  const { rows, order } = ownActivities(userId, page);
  const query = sql<ActivityCard>`select ${cardColumns(userId)} from (${rows}) activities order by ${order}`;
  return (await query.execute(db)).rows;
}
