import { AT_STOP_KM, MOST_STOPS, StopKind, type Point, type Stop } from '@tds/contract';
import { around } from 'geokdbush';
import type KDBush from 'kdbush';
import { treeOf, type Box } from '../geometry';
import { labelFor } from '../label';
import { onGlobe } from '../roads/course';
import { wordsOf } from '../spelling';
import { mergeStops } from './merge';
import { roadKeys } from './road-names';
import { ANY_TRUCK_STOP, isChain, signWords } from './signs';
import { KIND_NAMES, shapeStop, type StoredStop } from './stop';
import { indexWords, type WordIndex } from './word-index';

/** Records with what is needed to find the nearest of many: x, y and z on a globe of radius 1, three numbers each. */
export interface Layer {
  records: StoredStop[];
  globe: Float64Array;
}

/** The merged stops and exits of all sources, held in memory. */
export interface Atlas {
  credits: string[];
  /** The most useful first: chains, then in the order of `StopKind`. */
  stops: Layer & {
    tree: KDBush;
    lats: Float64Array;
    lngs: Float64Array;
    bySign: WordIndex;
    byTown: WordIndex; /** Room for one search's notes on each stop. */
    marks: Uint32Array;
  };
  exits: Layer & { byNumber: WordIndex };
}

function layerOf(records: StoredStop[]): Layer {
  const globe = new Float64Array(3 * records.length);
  records.forEach((record, at) => globe.set(onGlobe(record), 3 * at));
  return { records, globe };
}

/** Scores a record from -1 to 1, higher the nearer it is. Without a point, all score the same. */
export function nearnessTo({ globe }: Layer, point?: Point): (at: number) => number {
  const [x, y, z] = point ? onGlobe(point) : [0, 0, 0];
  return (at) => x * globe[3 * at]! + y * globe[3 * at + 1]! + z * globe[3 * at + 2]!;
}

function wordsOnSign({ name, brand, ref, kind, road }: StoredStop): string[] {
  return [
    ...signWords([name, brand, ref, KIND_NAMES[kind]].join(' ')),
    ...roadKeys(road),
    ...(kind === 'fuel' ? [ANY_TRUCK_STOP] : []),
  ];
}

/** Exit 48A-B of I-83 is found by "48", "48a" and "48b", each with the road "i83", with "83" and with none. */
function exitNumbers({ ref, road }: StoredStop): string[] {
  const numbers = [...(ref ?? '').toLowerCase().matchAll(/(\d+)(\D*)/g)].flatMap(([, digits, letters]) =>
    ['', ...(letters!.match(/[a-z]/g) ?? [])].map((letter) => digits + letter),
  );
  const roads = ['', ...roadKeys(road).flatMap((key) => [key, key.replace(/\D+/, '')])];
  return roads.flatMap((key) => numbers.map((number) => `${key} ${number}`));
}

export async function buildAtlas(records: StoredStop[], credits: string[]): Promise<Atlas> {
  const merged = await mergeStops(records);
  const exits = merged.filter(({ kind }) => kind === 'exit');
  const rank = ({ brand, kind }: StoredStop): string => (kind !== 'exit' && isChain(brand) ? 'chain' : kind);
  const stops = ['chain', ...StopKind.options].flatMap((next) => merged.filter((record) => rank(record) === next));
  return {
    credits,
    stops: {
      ...layerOf(stops),
      bySign: await indexWords(stops, wordsOnSign),
      tree: treeOf(stops),
      lats: Float64Array.from(stops, ({ lat }) => lat),
      lngs: Float64Array.from(stops, ({ lng }) => lng),
      marks: new Uint32Array(stops.length),
      byTown: await indexWords(stops, ({ town, region, nearestTown }) =>
        wordsOf([town, region, nearestTown].join(' ')),
      ),
    },
    exits: { ...layerOf(exits), byNumber: await indexWords(exits, exitNumbers) },
  };
}

export function nearestStop({ stops }: Atlas, { lat, lng }: Point, km: number): Stop | null {
  const [at] = around(stops.tree, lng, lat, 1, km);
  return at === undefined ? null : shapeStop(stops.records[at]!);
}

/** "Love's #412, Dunn, NC" at a stop, and by the nearest town elsewhere. */
export function labelIn(atlas: Atlas, point: Point): string {
  return nearestStop(atlas, point, AT_STOP_KM)?.label ?? labelFor(point);
}

/** Going through them in order is quick for a box of any size. The tree would give a continent's stops, unsorted. */
export function stopsIn({ stops: { lats, lngs, records } }: Atlas, [west, south, east, north]: Box): Stop[] {
  const found: Stop[] = [];
  for (let at = 0; at < records.length && found.length < MOST_STOPS; at++) {
    if (lats[at]! < south || lats[at]! > north) continue;
    const lng = lngs[at]!;
    if (west <= east ? lng >= west && lng <= east : lng >= west || lng <= east) found.push(shapeStop(records[at]!));
  }
  return found;
}
