// The lists are model-written. Each paragraph is one stretch: a road's name, then its towns in order, a line to a state.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { haversineKm, type Point } from '@tds/contract';
import { gazetteer, regionOf, townAt, type Town } from '../../src/places/gazetteer';
import type { RoadLine } from '../../src/places/roads/file';
import { keyOf, wordsOf } from '../../src/places/spelling';

/** By state and main name, the largest first. */
function indexTowns(): Map<string, Town[]> {
  const { keys, keyTowns } = gazetteer();
  const index = new Map<string, Town[]>();
  keyTowns.forEach((entry, at) => {
    if (entry < 0) return;
    const town = townAt(entry);
    const key = `${regionOf(town).short} ${keys[at]}`;
    const namesakes = [...(index.get(key) ?? []), town];
    index.set(
      key,
      namesakes.sort((a, b) => b.population - a.population),
    );
  });
  return index;
}

function readParagraphs(): string[][] {
  return readdirSync(import.meta.dirname)
    .filter((name) => name.endsWith('.txt'))
    .sort()
    .flatMap((name) =>
      readFileSync(join(import.meta.dirname, name), 'utf8')
        .trim()
        .split(/\n\s*\n/),
    )
    .map((paragraph) => paragraph.trim().split(/\r?\n/));
}

/** Of two towns of one name in a state, the one nearer to the town before is meant. */
export function readLists(): RoadLine[] {
  const towns = indexTowns();
  const unknown: string[] = [];
  const lines = readParagraphs().map(([ref = '', ...rows]) => {
    const points: Point[] = [];
    for (const [state, names = ''] of rows.map((row) => row.split(':')))
      for (const name of names.split(',')) {
        const before = points.at(-1);
        const away = (town: Town): number => (before ? haversineKm(before, town) : 0);
        const [town] = [...(towns.get(`${state} ${keyOf(wordsOf(name))}`) ?? [])].sort((a, b) => away(a) - away(b));
        if (town) points.push(town);
        else unknown.push(`${ref}:${name}, ${state}`);
      }
    return { ref, points };
  });
  if (unknown.length > 0) throw new Error(`The gazetteer lacks these towns:\n${unknown.join('\n')}`);
  return lines;
}
