import { sql, type RawBuilder } from 'kysely';

/** A value, or SQL for one, such as `sql.ref(column)`. */
export type Operand<T> = T | RawBuilder<unknown>;

/** True when either driver has blocked the other. */
export function blockedBetween(a: Operand<string>, b: Operand<string>): RawBuilder<boolean> {
  return sql`exists (select from blocks
    where (blocker_id = ${a} and blocked_id = ${b}) or (blocker_id = ${b} and blocked_id = ${a}))`;
}

/** A subquery of all who have a block with the driver, either way. For many rows it is read once, not once for each. */
export function blockedWith(userId: Operand<string>): RawBuilder<unknown> {
  return sql`(select blocked_id from blocks where blocker_id = ${userId}
    union all select blocker_id from blocks where blocked_id = ${userId})`;
}
