import { EARTH_RADIUS_KM, MOST_PLACES, type Place, type Point } from '@tds/contract';
import { Best } from '../best';
import { gazetteer, regionOf, townAt, type Region, type Town } from '../gazetteer';
import { boxAround } from '../geometry';
import { reachKm } from '../label';
import { once } from '../once';
import { onGlobe } from '../roads/course';
import { keysEqualTo, keysOneTypoFrom, keysStartingWith } from '../sorted-keys';
import { keyOf } from '../spelling';

const SHORTEST_KEY = 2;
const TYPO_KEY_LENGTH = { min: 4, max: 30 };
/** "New York, United States of America" */
const MOST_REGION_WORDS = 6;

/** A point is worth ten times the population. */
const POINTS = { wholeName: 2.5, typo: -1.5, otherName: -2.5, wholeRegion: 4, atTheView: 3.5, likelyRegion: 2.2 };
const HALF_NEARNESS_KM = 400;

export interface TownTerms {
  /** How the typed words must fit a name. */
  fit: 'whole' | 'start' | 'typo';
  near?: Point;
  /** Where a postcode says that the town is. */
  isLikely?(region: Region): boolean;
}

export interface FoundTown extends Town {
  at: number;
  /** All of its name was typed. */
  whole: boolean;
}

/** By key, so that thousands of them can be passed over without a look at their towns. */
const keyFacts = once(() => {
  const { keyTowns, towns } = gazetteer();
  const points = new Float32Array(keyTowns.length);
  const regions = new Uint16Array(keyTowns.length);
  const globe = new Float32Array(3 * keyTowns.length);
  keyTowns.forEach((entry, key) => {
    const at = entry < 0 ? ~entry : entry;
    points[key] = Math.log10(towns.population[at]! + 100) + (entry < 0 ? POINTS.otherName : 0);
    regions[key] = towns.region[at]!;
    globe.set(onGlobe({ lat: towns.lat[at]!, lng: towns.lng[at]! }), 3 * key);
  });
  return { points, regions, globe };
});

const regionIndex = once(() => {
  const entries = gazetteer()
    .regions.flatMap(({ keys, countryCode }, at) => [
      ...keys.map((key) => ({ key, at, points: POINTS.wholeRegion })),
      { key: countryCode, at, points: 0 },
    ])
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
  return { entries, keys: entries.map(({ key }) => key) };
});

/** The regions that the key names or starts to name, each with its points. */
export function regionsCalled(typed: string, whole: boolean): Map<number, number> {
  const { entries, keys } = regionIndex();
  const found = new Map<number, number>();
  for (const { key, at, points } of entries.slice(...(whole ? keysEqualTo : keysStartingWith)(keys, typed)))
    if (!found.has(at)) found.set(at, key === typed ? points : 0);
  return found;
}

function keysFor(name: string[], hasRegion: boolean, fit: TownTerms['fit']): Iterable<string> {
  const key = keyOf(name);
  // A last word of "st" may be "Saint", or the start of "Sterling".
  if (fit !== 'typo') return new Set([key, name.join('')].filter(({ length }) => length >= SHORTEST_KEY));
  // Two last letters are a state, and not the end of a mistyped name: "Joy, OK" is not "Doyok".
  if (name.length > 1 && name.at(-1)!.length <= 2 && !hasRegion) return [];
  if (key.length < TYPO_KEY_LENGTH.min || key.length > TYPO_KEY_LENGTH.max) return [];
  return keysOneTypoFrom(gazetteer().keys, key);
}

/** For a town's name and, if they follow it, its state and country. Best first: by fit, by size and by nearness. */
export function findTowns(words: string[], { fit, near, isLikely }: TownTerms): FoundTown[] {
  const { keys, keyTowns, regions: allRegions } = gazetteer();
  const facts = keyFacts();
  const [x, y, z] = near ? onGlobe(near) : [0, 0, 0];
  const best = new Best(MOST_PLACES);
  const wholes = new Set<number>();

  function gainOf(key: number): number {
    const { globe, regions } = facts;
    // Straight through the globe, which ranks as the way over it does.
    const apart = (globe[3 * key]! - x) ** 2 + (globe[3 * key + 1]! - y) ** 2 + (globe[3 * key + 2]! - z) ** 2;
    const forView = near ? POINTS.atTheView / (1 + (EARTH_RADIUS_KM * Math.sqrt(apart)) / HALF_NEARNESS_KM) : 0;
    return forView + (isLikely?.(allRegions[regions[key]!]!) ? POINTS.likelyRegion : 0);
  }

  function lookUp(typed: string, regions?: Map<number, number>): void {
    const [from, wholeTo] = keysEqualTo(keys, typed);
    const to = fit === 'start' ? keysStartingWith(keys, typed)[1] : wholeTo;
    for (let key = from; key < to; key++) {
      const forRegion = regions ? regions.get(facts.regions[key]!) : 0;
      if (forRegion === undefined) continue;
      const forName = fit === 'typo' ? POINTS.typo : key < wholeTo ? POINTS.wholeName : 0;
      const points = facts.points[key]! + forRegion + forName + gainOf(key);
      if (points <= best.floor) continue;
      const at = keyTowns[key]! < 0 ? ~keyTowns[key]! : keyTowns[key]!;
      if (forName > 0) wholes.add(at);
      best.offer(at, points);
    }
  }

  for (let cut = Math.max(1, words.length - MOST_REGION_WORDS); cut <= words.length; cut++) {
    const regions = cut < words.length ? regionsCalled(words.slice(cut).join(''), fit === 'whole') : undefined;
    if (regions?.size === 0) continue;
    for (const key of keysFor(words.slice(0, cut), regions !== undefined, fit)) lookUp(key, regions);
  }
  return best.positions().map((at) => ({ ...townAt(at), at, whole: wholes.has(at) }));
}

export function placeOfTown(town: Town): Place {
  const { name, lat, lng } = town;
  return { kind: 'town', label: `${name}, ${regionOf(town).long}`, lat, lng, bbox: boxAround(town, reachKm(town)) };
}
