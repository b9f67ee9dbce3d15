import { sql, type RawBuilder } from 'kysely';
import { Refusal } from '../../utils/refusal';
import type { Db } from '../db';
import { batched } from '../engine/batched';
import { runnerOf } from '../engine/shared-reads';

const MOST_TRIES_ALONE = 5;
/** A batch spends much of its time on its commit, so the next hardly waits for it. */
const LONGEST_WAIT_MS = 1;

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
export function sharedStatement<In extends object, Out extends Attempt>(
  statement: (locked: LockWait) => RawBuilder<unknown>,
): (db: Db, input: In) => Promise<Out | undefined> {
  const [skipping, waiting] = [runnerOf<Out>(statement(sql`skip locked`)), runnerOf<Out>(statement(sql``))];
  const together = batched(async (db: Db, inputs: In[]) => {
    const outcomes = Array.from<Out | undefined>({ length: inputs.length });
    for (const outcome of await skipping(db, inputs)) outcomes[outcome.place - 1] = outcome;
    return outcomes;
  }, LONGEST_WAIT_MS);
  return async (db, input) => {
    let outcome = await together(db, input);
    for (let tries = 0; outcome?.mustRepeat; tries++) {
      if (tries === MOST_TRIES_ALONE) throw new Refusal('unavailable', { retryAfter: 1 });
      [outcome] = await waiting(db, [input]);
    }
    return outcome;
  };
}
