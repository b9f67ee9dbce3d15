import { haversineKm, type Place, type Point } from '@tds/contract';
import { readCoordinates } from './coordinates';
import { gazetteer, regionOf, townAt, type Region, type Town } from './gazetteer';
import { boxAround } from './geometry';
import { labelFor, reachKm } from './label';
import { keyOf, oneTypoFrom, wordsOf } from './spelling';

const MOST_PLACES = 8;
const SHORTEST_KEY = 2;
const TYPO_KEY_LENGTH = { min: 4, max: 30 };
/** "New York, United States of America" */
const MOST_REGION_WORDS = 6;
/** Alone, as ZIP+4, or at the end of an address. */
const ZIP_CODE = /(?:^|[\s,])(\d{5})(?:-\d{4})?$/;

/** A point is worth ten times the population. */
const POINTS = { wholeName: 2.5, typo: -1.5, otherName: -2.5, wholeRegion: 4, atTheView: 3.5 };
const HALF_NEARNESS_KM = 400;

/** One way to split what was typed into a town and what follows it. */
interface Reading {
  words: string[];
  regionKey: string;
}

interface Match {
  town: Town;
  points: number;
  whole: boolean;
}

function readingsOf(words: string[]): Reading[] {
  return words
    .map((_, last) => ({ words: words.slice(0, last + 1), regionKey: words.slice(last + 1).join('') }))
    .slice(-1 - MOST_REGION_WORDS);
}

function firstKeyFrom(keys: string[], key: string): number {
  let [low, high] = [0, keys.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (keys[middle]! < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Undefined rules the region out. */
function regionPoints({ keys, countryCode }: Region, typed: string): number | undefined {
  if (typed === '') return 0;
  if (keys.includes(typed)) return POINTS.wholeRegion;
  return typed === countryCode || keys.some((key) => key.startsWith(typed)) ? 0 : undefined;
}

function lookUp(key: string, regionKey: string, kind: 'typed' | 'typo'): Match[] {
  const { keys, keyTowns } = gazetteer();
  const matches: Match[] = [];
  for (let at = firstKeyFrom(keys, key); kind === 'typo' ? keys[at] === key : keys[at]?.startsWith(key); at++) {
    const entry = keyTowns[at]!;
    const town = townAt(entry < 0 ? ~entry : entry);
    const forRegion = regionPoints(regionOf(town), regionKey);
    if (forRegion === undefined) continue;
    const whole = keys[at] === key;
    const forName = kind === 'typo' ? POINTS.typo : whole ? POINTS.wholeName : 0;
    matches.push({ town, whole, points: forRegion + forName + (entry < 0 ? POINTS.otherName : 0) });
  }
  return matches;
}

function matchesAsTyped({ words, regionKey }: Reading): Match[] {
  // A last word of "st" may be "Saint", or the start of "Sterling".
  const keys = [...new Set([keyOf(words), words.join('')])];
  return keys.filter((key) => key.length >= SHORTEST_KEY).flatMap((key) => lookUp(key, regionKey, 'typed'));
}

function matchesWithTypo({ words, regionKey }: Reading): Match[] {
  // Two last letters are a state, and not the end of a mistyped name: "Joy, OK" is not "Doyok".
  if (words.length > 1 && words.at(-1)!.length <= 2 && regionKey === '') return [];
  const key = keyOf(words);
  if (key.length < TYPO_KEY_LENGTH.min || key.length > TYPO_KEY_LENGTH.max) return [];
  return [...oneTypoFrom(key)].flatMap((corrected) => lookUp(corrected, regionKey, 'typo'));
}

function best(matches: Match[], near?: Point): Place[] {
  const nearness = (town: Town): number =>
    near ? POINTS.atTheView / (1 + haversineKm(near, town) / HALF_NEARNESS_KM) : 0;
  const ranked = matches
    .map(({ town, points }) => ({ town, score: points + Math.log10(town.population + 100) + nearness(town) }))
    .sort((a, b) => b.score - a.score);
  const places = new Map<string, Place>();
  for (const { town } of ranked) {
    const label = `${town.name}, ${regionOf(town).long}`;
    if (!places.has(label))
      places.set(label, { label, lat: town.lat, lng: town.lng, kind: 'town', bbox: boxAround(town, reachKm(town)) });
    if (places.size === MOST_PLACES) break;
  }
  return [...places.values()];
}

function zipCodePlace(text: string): Place | undefined {
  const code = ZIP_CODE.exec(text.trim())?.[1];
  const entry = code && gazetteer().zipCodes[code];
  if (!entry) return undefined;
  const [at, lat, lng] = entry;
  const town = townAt(at);
  return {
    label: `${town.name}, ${regionOf(town).long} ${code}`,
    lat,
    lng,
    kind: 'postcode',
    bbox: boxAround({ lat, lng }, reachKm(town)),
  };
}

/** Best first: by how well the name fits, by size, and by nearness to `near`. */
export function searchPlaces(q: string, near?: Point): Place[] {
  const point = readCoordinates(q);
  if (point) return [{ label: labelFor(point), ...point, kind: 'point', bbox: boxAround(point, 1) }];
  const byZipCode = zipCodePlace(q);
  if (byZipCode) return [byZipCode];
  const readings = readingsOf(wordsOf(q));
  const matches = readings.flatMap(matchesAsTyped);
  const enough = matches.length >= MOST_PLACES || matches.some(({ whole }) => whole);
  return best(enough ? matches : [...matches, ...readings.flatMap(matchesWithTypo)], near);
}
