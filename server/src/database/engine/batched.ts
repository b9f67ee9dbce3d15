import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Db } from '../db';

const MOST_IN_BATCH = 200;

/**
 * Lets the calls made in one turn of the event loop share a statement. An idle server runs each by itself, and a busy
 * one saves most of its round trips. `runAll` gives its results in the order of its inputs.
 */
export function batched<In, Out>(
  runAll: (db: Db, inputs: In[]) => Promise<Out[]>,
): (db: Db, input: In) => Promise<Out> {
  const gathering = new WeakMap<Db, { inputs: In[]; results: Promise<Out[]> }>();

  async function runNextTurn(db: Db, inputs: In[]): Promise<Out[]> {
    await nextTurn();
    gathering.delete(db);
    return runAll(db, inputs);
  }

  return async (db, input) => {
    let batch = gathering.get(db);
    if (!batch || batch.inputs.length === MOST_IN_BATCH) {
      const inputs: In[] = [];
      gathering.set(db, (batch = { inputs, results: runNextTurn(db, inputs) }));
    }
    const place = batch.inputs.push(input) - 1;
    return (await batch.results)[place] as Out;
  };
}
