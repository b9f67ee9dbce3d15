import { setImmediate as nextTurn } from 'node:timers/promises';

const ITEMS_A_TURN = 1000;

/** Goes through a long list without keeping requests waiting. */
export async function inTurns<T>(items: T[], visit: (item: T, at: number) => void): Promise<void> {
  for (const [at, item] of items.entries()) {
    if (at % ITEMS_A_TURN === 0) await nextTurn();
    visit(item, at);
  }
}
