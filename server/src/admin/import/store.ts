import type { Db } from '../../database/db';
import { deleteSource, findSources, findStops, insertSource, lockSources } from '../../database/places/stops';
import { mergeStops } from '../../places/stops/merge';
import type { StopRecord } from '../../places/stops/stop';
import { newId } from '../../utils/secrets';

export interface NewSource {
  name: string;
  /** Left out, it stays as it was: a licence still wants it. An empty one removes it. */
  credit?: string;
  usualCredit?: string;
  records: StopRecord[];
}

/** How many of each source's records no other source has. The rest are merged into stops that are there. */
export async function countNew(db: Db, sources: NewSource[]): Promise<number[]> {
  const staying = (await findSources(db)).filter(({ name }) => !sources.some((source) => source.name === name));
  let all: (StopRecord & { sourceId: string })[] = await findStops(db, staying);
  const totals = [(await mergeStops(all)).length];
  for (const { name, records } of sources) {
    all = all.concat(records.map((record) => ({ ...record, sourceId: name })));
    totals.push((await mergeStops(all)).length);
  }
  return sources.map((_, at) => Math.max(0, totals[at + 1]! - totals[at]!));
}

/** All of them or none. Each replaces the source of its name. */
export async function storeSources(outer: Db, sources: NewSource[], importedAt: Date): Promise<void> {
  await outer.transaction().execute(async (db) => {
    await lockSources(db);
    for (const { name, credit, usualCredit, records } of sources) {
      const replaced = await deleteSource(db, name);
      const shown = credit ?? replaced?.credit ?? usualCredit;
      await insertSource(db, { id: newId(), name, credit: shown || null, importedAt }, records);
    }
  });
}
