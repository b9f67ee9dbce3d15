import DataLoader from 'dataloader';
import type { Db } from '../db';

// Requests arrive in separate callbacks, so the library's own schedule, the end of the present one, would join none.
const OPTIONS = { cache: false, maxBatchSize: 200, batchScheduleFn: (run: () => void) => setImmediate(run) };

/**
 * A DataLoader for each connection or transaction: the calls made in one turn of the event loop share a statement.
 * `runAll` gives its results in the order of its inputs.
 */
export function batched<In, Out>(
  runAll: (db: Db, inputs: In[]) => Promise<Out[]>,
): (db: Db, input: In) => Promise<Out> {
  const loaders = new WeakMap<Db, DataLoader<In, Out>>();
  return (db, input) => {
    if (!loaders.has(db)) loaders.set(db, new DataLoader((inputs) => runAll(db, [...inputs]), OPTIONS));
    return loaders.get(db)!.load(input);
  };
}
