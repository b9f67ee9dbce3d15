import { sql, type RawBuilder } from 'kysely';
import { Refusal } from '../../utils/refusal';
import type { Db } from '../db';
import { batched } from '../engine/batched';

export const MOST_TRIES_ALONE = 5;

/** What follows `for update`. */
export type LockWait = RawBuilder<unknown>;

export interface Attempt {
  /** Of its input, from 1. */
  place: number;
  /** Nothing was written, since a row was locked or has just changed. */
  mustRepeat: boolean;
}

/**
 * Lets simultaneous writes share a statement. That waits for no lock, so one busy conversation neither holds up the
 * others nor deadlocks with them. A write that met a lock is tried again alone, and then waits.
 */
export function sharingStatements<In, Out extends Attempt>(
  attempt: (db: Db, inputs: In[], locked: LockWait) => Promise<Out[]>,
): (db: Db, input: In) => Promise<Out | undefined> {
  const together = batched(async (db: Db, inputs: In[]) => {
    const outcomes = Array.from<Out | undefined>({ length: inputs.length });
    for (const outcome of await attempt(db, inputs, sql`skip locked`)) outcomes[outcome.place - 1] = outcome;
    return outcomes;
  });
  return async (db, input) => {
    let outcome = await together(db, input);
    for (let tries = 0; outcome?.mustRepeat; tries++) {
      if (tries === MOST_TRIES_ALONE) throw new Refusal('unavailable', { retryAfter: 1 });
      [outcome] = await attempt(db, [input], sql``);
    }
    return outcome;
  };
}
