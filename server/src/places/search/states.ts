import type { Place } from '@tds/contract';
import { gazetteer } from '../gazetteer';
import { boxOfAll } from '../geometry';
import { closestTown } from '../label';
import { once } from '../once';
import { wordsOf } from '../spelling';

/** A US state or a Canadian province: the regions whose outlines we have. */
export interface State {
  /** "IA" */
  code: string;
  place(): Place;
}

function placeOf(label: string, region: number): Place {
  const { outlines, towns } = gazetteer();
  // The Aleutians beyond the date line would stretch Alaska round the world.
  const bbox = boxOfAll(outlines.filter((one) => one.region === region && one.bbox[2] < 0).map((one) => one.bbox));
  const middle = { lat: (bbox[1] + bbox[3]) / 2, lng: (bbox[0] + bbox[2]) / 2 };
  // The middle of Florida's box is at sea.
  const { lat, lng } = closestTown(middle, Infinity, (at) => towns.region[at] === region) ?? middle;
  return { kind: 'region', label, lat, lng, bbox };
}

const states = once(() => {
  const { outlines, regions } = gazetteer();
  const byKey = new Map<string, State>();
  for (const at of new Set(outlines.map(({ region }) => region))) {
    const { short, name = short, keys } = regions[at]!;
    const state = { code: short, place: once(() => placeOf(name, at)) };
    const starts = [short, name].map((spelling) => wordsOf(spelling).join(''));
    for (const key of keys) if (starts.some((start) => key.startsWith(start))) byKey.set(key, state);
  }
  return byKey;
});

/** For "Iowa", "IA" and "Iowa, USA". */
export const stateCalled = (words: string[]): State | undefined => states().get(words.join(''));
