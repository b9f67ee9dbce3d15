import type { Db } from '../db';

/** Of each kind, which is about 10 MB. */
export const MOST_ROWS_KEPT = 20_000;

/** `version` changes whenever the rest of the row does. */
export interface Versioned {
  id: string;
  version: number;
}

type Wanted = readonly [id: string, version: number, ...unknown[]];

/**
 * Reading a hundred rows takes longer than finding them, so a process keeps those that it has read. A search still
 * decides which rows a viewer gets, and names the version of each, so a kept one is never out of date. `read` fetches
 * the others, and leaves out any that the viewer has lost sight of since the search.
 */
export function keptRows<Row extends Versioned>(): (
  db: Db,
  wanted: Wanted[],
  read: (ids: string[]) => Promise<Row[]>,
) => Promise<(Row | undefined)[]> {
  const byPool = new WeakMap<Db, Map<string, Row>>();
  return async (db, wanted, read) => {
    const kept = byPool.get(db) ?? new Map<string, Row>();
    byPool.set(db, kept);
    const current = wanted.map(([id, version]) => {
      const row = kept.get(id);
      return row?.version === version ? row : undefined;
    });
    const missingIds = wanted.filter((_, at) => !current[at]).map(([id]) => id);
    if (missingIds.length === 0) return current;
    const fresh = new Map((await read(missingIds)).map((row) => [row.id, row]));
    if (kept.size >= MOST_ROWS_KEPT) kept.clear();
    for (const [id, row] of fresh) kept.set(id, row);
    return wanted.map(([id], at) => current[at] ?? fresh.get(id));
  };
}
