import { AUDIENCES, STRANGERS_SEE, type Sight } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import { friendIdsOf } from '../friends/friendships';
import { blockedWith, type Operand } from '../safety/blocked';

// The one rule of who may see an activity, and how much of it. `table` is the query's name for `activities`.

type Viewer = Operand<string>;

/** True where a stranger gets one of `sights`. */
export function strangersSee(sights: Sight[], table = 'activities'): RawBuilder<boolean> {
  const audiences = AUDIENCES.filter((audience) => sights.includes(STRANGERS_SEE[audience]));
  return sql.raw(`${table}.audience in ('${audiences.join("', '")}')`);
}

/** The activities that the viewer is in, is invited to, or has opened the link of. */
function admittedTo(viewer: Viewer): RawBuilder<unknown> {
  return sql`(select own.activity_id from participations own where own.user_id = ${viewer}
    union all select own.activity_id from activity_standings own where own.user_id = ${viewer} and invited_by is not null
    union all select links.activity_id from link_holders own join links using (key)
      where own.user_id = ${viewer} and links.activity_id is not null)`;
}

function removedFrom(viewer: Viewer): RawBuilder<unknown> {
  return sql`(select own.activity_id from removed_guests own where own.user_id = ${viewer})`;
}

/**
 * A pin that vanished after a block would name its host, so an outline stays. But one who could once see the host
 * loses it, or they would follow the pin.
 */
function sightByAudience(viewer: Viewer, table: string): RawBuilder<Sight> {
  const activity = sql.raw(table);
  const knowsHost = sql`exists (select from activity_standings own
    where own.activity_id = ${activity}.id and own.user_id = ${viewer} and knows_host)`;
  return sql`case
    when ${activity}.host_id in ${blockedWith(viewer)} then
      case when ${strangersSee(['outline'], table)} and not ${knowsHost} then 'outline' else 'nothing' end
    when ${strangersSee(['whole'], table)} then 'whole'
    when ${activity}.id in ${removedFrom(viewer)} then 'nothing'
    when ${activity}.id in ${admittedTo(viewer)} or ${activity}.host_id in ${friendIdsOf(viewer)} then 'whole'
    when ${strangersSee(['outline'], table)} then 'outline'
    else 'nothing' end`;
}

export function sightOf(viewer: Viewer, table = 'activities'): RawBuilder<Sight> {
  return sql`case when ${sql.raw(table)}.closed_as = 'removed' then 'nothing' else ${sightByAudience(viewer, table)} end`;
}

/** A listed activity is never a removed one, so the map's index alone can answer this. */
export function maySeeListed(viewer: Viewer): RawBuilder<boolean> {
  return sql`activities.listed and ${sightByAudience(viewer, 'activities')} <> 'nothing'`;
}

export function maySee(viewer: Viewer, table?: string): RawBuilder<boolean> {
  return sql`(${sightOf(viewer, table)} <> 'nothing')`;
}

export function maySeeHost(viewer: Viewer, table?: string): RawBuilder<boolean> {
  return sql`(${sightOf(viewer, table)} = 'whole')`;
}

/** A query for all the listed activities that this viewer sees and a stranger does not, or the reverse, among others. */
export function mayDifferFromStrangers(viewer: Viewer): RawBuilder<unknown> {
  return sql`select * from activities where listed and (
    host_id = any (array(${blockedWith(viewer)} union all ${friendIdsOf(viewer)}))
    or id = any (array(${removedFrom(viewer)} union all ${admittedTo(viewer)})))`;
}

/** SQL's copy of the contract's `isOpenState`. */
export function isOpenAt(now: Operand<Date>, table = 'activities'): RawBuilder<boolean> {
  return sql`(${sql.raw(table)}.closed_as is null and ${sql.raw(table)}.end_at > ${now})`;
}
