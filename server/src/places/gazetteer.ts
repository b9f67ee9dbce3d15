import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Point } from '@tds/contract';
import { BUILD_DIR } from '../utils/paths';

export const GAZETTEER_FILE = join(BUILD_DIR, 'places.json.gz');

/** A state, a province or the like. */
export interface Region {
  /** "Iowa". A small country has no regions but itself. */
  name?: string;
  /** What follows a town in a label: "IA" or "Germany". */
  short: string;
  /** What follows a town in a search result: "IA" or "Bavaria, Germany". */
  long: string;
  /** What may be typed after a town, as keys. */
  keys: string[];
  /** Weaker than `keys`, since "IN" is Indiana before it is India. */
  countryCode: string;
}

export interface Outline {
  region: number;
  bbox: [west: number, south: number, east: number, north: number];
  /** The outer ring and its holes, as `[lng, lat]`. */
  rings: number[][][];
}

export interface Town extends Point {
  name: string;
  population: number;
  region: number;
}

/** The compiled file. Towns are stored by column, which keeps 200,000 of them small and quick to load. */
export interface Gazetteer {
  regions: Region[];
  outlines: Outline[];
  towns: { [Column in keyof Town]: Town[Column][] };
  /** The towns before this position may be named in a label. Neighbourhoods and ghost towns come after. */
  labelled: number;
  /** Sorted. */
  keys: string[];
  /** For each key, its town's position; or the bitwise complement of that, if the key is not the town's main name. */
  keyTowns: number[];
  zipCodes: Record<string, [town: number, lat: number, lng: number]>;
}

let loaded: Gazetteer | undefined;

export function gazetteer(): Gazetteer {
  if (loaded) return loaded;
  if (!existsSync(GAZETTEER_FILE)) throw new Error(`${GAZETTEER_FILE} is missing. Run "npm run build".`);
  return (loaded = JSON.parse(gunzipSync(readFileSync(GAZETTEER_FILE)).toString()) as Gazetteer);
}

export function townAt(at: number): Town {
  const { name, lat, lng, population, region } = gazetteer().towns;
  return { name: name[at]!, lat: lat[at]!, lng: lng[at]!, population: population[at]!, region: region[at]! };
}

export function regionOf(town: Town): Region {
  return gazetteer().regions[town.region]!;
}
