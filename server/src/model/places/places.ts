import type { Point } from '@tds/contract';
import { findSources, findStops, type StopSource } from '../../database/places/stops';
import { buildAtlas, labelIn, type Atlas } from '../../places/stops/atlas';
import type { World } from '../world';

interface Copy {
  /** The ids of the sources that `latest` is made of. */
  imports?: string;
  latest?: Promise<Atlas>;
  /** The last one that was finished. */
  ready?: Atlas;
}

/** A transaction has a world of its own, but all worlds of one server share its settings. */
const copies = new WeakMap<World['settings'], Copy>();

async function readAtlas({ db }: World, sources: StopSource[]): Promise<Atlas> {
  const credits = new Set(sources.flatMap(({ credit }) => credit ?? []));
  return buildAtlas(await findStops(db, sources), [...credits]);
}

/**
 * The imported stops, read again if any process has imported since. Reading can take seconds, which a transaction must
 * not wait for, so one gets the copy that is there.
 */
export async function currentAtlas(world: World): Promise<Atlas> {
  const copy = copies.get(world.settings) ?? {};
  copies.set(world.settings, copy);
  if (world.db.isTransaction && copy.ready) return copy.ready;
  const sources = await findSources(world.db);
  const imports = sources.map(({ id }) => id).join();
  if (copy.latest && copy.imports === imports) return copy.latest;
  const latest = readAtlas(world, sources);
  Object.assign(copy, { imports, latest });
  try {
    const atlas = await latest;
    if (copy.latest === latest) copy.ready = atlas;
    return atlas;
  } catch (error) {
    copy.latest = undefined;
    throw error;
  }
}

export async function labelAt(world: World, point: Point): Promise<string> {
  return labelIn(await currentAtlas(world), point);
}
