import { sql, type RawBuilder } from 'kysely';

/** A value, or SQL for one, such as `sql.ref(column)`. */
export type Operand<T> = T | RawBuilder<unknown>;

/**
 * A block hides each of its two drivers from the other. The blocked driver's other accounts inherit it one way only:
 * they lose sight of the blocker, who sees no change, since that would tell which accounts are one person's.
 */
function inheritedBy(viewerId: Operand<string>): RawBuilder<unknown> {
  return sql`blocked_identities where blocked_identities.hash =
    any (array(select own_hash from identities as own (own_hash, own_user_id) where own_user_id = ${viewerId}))`;
}

/** True when a block hides the other driver from the viewer. */
export function blockedBetween(viewerId: Operand<string>, otherId: Operand<string>): RawBuilder<boolean> {
  return sql`(exists (select from blocks
      where (blocker_id = ${viewerId} and blocked_id = ${otherId}) or (blocker_id = ${otherId} and blocked_id = ${viewerId}))
    or exists (select from ${inheritedBy(viewerId)} and blocker_id = ${otherId}))`;
}

/** A subquery of all whom a block hides from the viewer. For many rows it is read once, not once for each. */
export function blockedWith(viewerId: Operand<string>): RawBuilder<unknown> {
  return sql`(select blocked_id from blocks where blocker_id = ${viewerId}
    union all select blocker_id from blocks where blocked_id = ${viewerId}
    union all select blocker_id from ${inheritedBy(viewerId)})`;
}

/** The other way round: a subquery of all from whom a block hides this driver, and who must not hear of what they do. */
export function blockedFrom(actorId: Operand<string>): RawBuilder<unknown> {
  return sql`(select blocked_id from blocks where blocker_id = ${actorId}
    union all select blocker_id from blocks where blocked_id = ${actorId}
    union all select heir_id from identities as heir (heir_hash, heir_id)
      where heir_hash = any (array(select hash from blocked_identities where blocker_id = ${actorId})))`;
}
