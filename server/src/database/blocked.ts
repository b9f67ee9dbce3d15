import { sql, type RawBuilder } from 'kysely';

/** True when either driver has blocked the other. Pass an id, or `sql.ref(column)`. */
export function blockedBetween(a: string | RawBuilder<unknown>, b: string | RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`exists (select from blocks
    where (blocker_id = ${a} and blocked_id = ${b}) or (blocker_id = ${b} and blocked_id = ${a}))`;
}

/** A subquery of all who have a block with the driver, either way. For many rows it is read once, not once for each. */
export function blockedWith(userId: string): RawBuilder<unknown> {
  return sql`(select blocked_id from blocks where blocker_id = ${userId}
    union all select blocker_id from blocks where blocked_id = ${userId})`;
}
