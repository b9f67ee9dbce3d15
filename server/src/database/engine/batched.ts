import DataLoader from 'dataloader';
import type { RawBuilder } from 'kysely';
import type { Db } from '../db';
import { hiddenFromPlanner } from './prepared';

export const MOST_IN_A_BATCH = 200;
/** A statement that is stuck holds up the next batch no longer than this. */
const LONGEST_WAIT_MS = 50;

type RunAll<In, Out> = (db: Db, inputs: In[]) => Promise<Out[]>;

function loaderFor<In, Out>(db: Db, runAll: RunAll<In, Out>, longestWaitMs: number): DataLoader<In, Out> {
  let latest: Promise<unknown> = Promise.resolve();
  // Requests arrive in separate callbacks, so the library's own schedule, the end of the present one, would join none.
  async function afterLatest(run: () => void): Promise<void> {
    await new Promise((resolve) => {
      const timer = setTimeout(resolve, longestWaitMs);
      void latest.then(resolve, resolve).then(() => clearTimeout(timer));
    });
    setImmediate(run);
  }
  return new DataLoader((inputs) => (latest = runAll(db, [...inputs])), {
    cache: false,
    maxBatchSize: MOST_IN_A_BATCH,
    batchScheduleFn: (run) => void afterLatest(run),
  });
}

/**
 * A DataLoader for each pool or transaction. The calls made in one turn of the event loop, or while the last statement
 * is under way, share the next, so batches grow with the load. `runAll` gives its results in the order of its inputs.
 */
export function batched<In, Out>(
  runAll: RunAll<In, Out>,
  longestWaitMs = LONGEST_WAIT_MS,
): (db: Db, input: In) => Promise<Out> {
  const loaders = new WeakMap<Db, DataLoader<In, Out>>();
  return (db, input) => {
    if (!loaders.has(db)) loaders.set(db, loaderFor(db, runAll, longestWaitMs));
    return loaders.get(db)!.load(input);
  };
}

/** Gives each driver's own rows. `read` gets SQL for an array of the drivers' ids, and names a row's driver as `userId`. */
export function batchedByDriver<Row extends { userId: string }>(
  read: (userIds: RawBuilder<unknown>) => RawBuilder<Row>,
): (db: Db, userId: string) => Promise<Row[]> {
  return batched(async (db: Db, userIds: string[]) => {
    const { rows } = await read(hiddenFromPlanner(userIds, 'text[]')).execute(db);
    return userIds.map((id) => rows.filter(({ userId }) => userId === id));
  });
}
