import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import { friendIdsOf } from '../friends/friendships';
import { blockedBetween, blockedFrom } from '../safety/blocked';
import type { Standing, StoredActivity } from '../tables/activities';
import { strangersSee } from './sight';

type Party = Pick<Standing, 'activityId' | 'userId'>;

/** As the asker sees it: to them, an ask that was not heard is one like any other. */
export const AWAITS_ANSWER = sql<boolean>`ask in ('waiting', 'unheard')`;

export function findStanding(db: Db, party: Party): Promise<Standing | undefined> {
  const query = db.selectFrom('activityStandings').selectAll();
  return query.where(({ and }) => and(party)).executeTakeFirst();
}

export async function saveStandings(
  db: Db,
  activityId: string,
  userIds: string[],
  facts: Partial<Omit<Standing, keyof Party>>,
): Promise<void> {
  if (userIds.length === 0) return;
  await db
    .insertInto('activityStandings')
    .values(userIds.map((userId) => ({ activityId, userId, ...facts })))
    .onConflict((conflict) => conflict.columns(['activityId', 'userId']).doUpdateSet(facts))
    .execute();
}

/** For the activities of each driver that `known` picks, records that the other could see who hosts them. */
async function markHostsKnown(db: Db, pair: [string, string], known: RawBuilder<unknown>): Promise<void> {
  await sql`insert into activity_standings (activity_id, user_id, knows_host)
    select activities.id, other.id, true from activities join users other on other.id <> host_id
    where host_id = any (${pair}::text[]) and other.id = any (${pair}::text[]) and (${known})
      and (listed or not ${strangersSee(['whole'])})
    on conflict (activity_id, user_id) do update set knows_host = true`.execute(db);
}

export function markKnownAsFriends(db: Db, aId: string, bId: string): Promise<void> {
  return markHostsKnown(db, [aId, bId], sql`true`);
}

/** An account made after the audience was narrowed never saw the host, and must not find them by blocking guesses. */
export function markKnownAtBlock(db: Db, aId: string, bId: string): Promise<void> {
  const wasPublic = sql`${strangersSee(['whole'])} or public_until >= other.created_at`;
  return markHostsKnown(db, [aId, bId], sql`${wasPublic} or ${bId} in ${friendIdsOf(aId)}`);
}

/** For an outline that is opened to anyone. It vanishes only for the blocked, which tells them whose it is. */
export async function markKnownToBlocked(db: Db, activityId: string): Promise<void> {
  await sql`insert into activity_standings (activity_id, user_id, knows_host)
    select distinct activities.id, blocked.id, true
    from activities, lateral ${blockedFrom(sql.ref('activities.host_id'))} blocked(id) where activities.id = ${activityId}
    on conflict (activity_id, user_id) do update set knows_host = true`.execute(db);
}

export function listStandings(db: Db, userId: string, activityIds: string[]): Promise<Standing[]> {
  const query = db.selectFrom('activityStandings').selectAll().where('userId', '=', userId);
  return query.where(sql<boolean>`activity_id = any (${activityIds}::text[])`).execute();
}

/** Gives the asks that a host was shown. */
export async function clearAsksOf(db: Db, userId: string): Promise<{ activityId: string; hostId: string }[]> {
  const { rows } = await sql<{ activityId: string; hostId: string }>`
    with cleared as (update activity_standings set ask = null where user_id = ${userId} and ${AWAITS_ANSWER})
    select activity_id, host_id from activity_standings join activities on id = activity_id
    where user_id = ${userId} and ask = 'waiting'`.execute(db);
  return rows;
}

/** Gives the drivers who had not used theirs. */
export async function clearGuestsInvitations(db: Db, activityId: string): Promise<string[]> {
  const cleared = await db
    .updateTable('activityStandings')
    .set({ invitedBy: null })
    .where(({ and }) => and({ activityId, invitedBy: 'guest' }))
    .returning(['userId', 'hasJoined'])
    .execute();
  return cleared.filter(({ hasJoined }) => !hasJoined).map(({ userId }) => userId);
}

export interface Invitee {
  id: string;
  isFriend: boolean;
  /** Active, not in it or removed from it, and with no block between them and the host or the inviter. */
  mayCome: boolean;
  invitedBy: Standing['invitedBy'];
}

export async function listInvitees(
  db: Db,
  { id, hostId }: Pick<StoredActivity, 'id' | 'hostId'>,
  inviterId: string,
  userIds: string[],
): Promise<Invitee[]> {
  const invitee = sql.ref('users.id');
  const { rows } = await sql<Invitee>`
    select id, invited_by, id in ${friendIdsOf(inviterId)} as is_friend,
      status = 'active' and not ${blockedBetween(invitee, inviterId)} and not ${blockedBetween(invitee, sql.val(hostId))}
        and id not in (select user_id from participations where activity_id = ${id}
          union all select user_id from removed_guests where activity_id = ${id}) as may_come
    from users left join activity_standings on user_id = id and activity_id = ${id}
    where id = any (${userIds}::text[])`.execute(db);
  return rows;
}
