import { haversineKm, type Point } from '@tds/contract';
import { around } from 'geokdbush';
import type { Town } from '../../src/places/gazetteer';
import { treeOf } from '../../src/places/geometry';
import { reachKm } from '../../src/places/label';

/** The postal service writes names in capitals without punctuation, and the package only capitalises each word. */
export function respell(name: string): string {
  return name
    .replace(/\bMc ?(\w)/g, (_, letter: string) => `Mc${letter.toUpperCase()}`)
    .replace(/^([OD]) (?=\w{3})/, "$1'")
    .replace(/\b(Afb|Jbsa|Jb|Nas)\b/g, (word) => word.toUpperCase())
    .replace(/(?<= )(Of|On|The|In|At)(?= )/g, (word) => word.toLowerCase());
}

/** A postal name inside a town is a base, a campus or a firm: a pin there is better named after the town. */
export function insideAnyOf(towns: Town[]): (point: Point) => boolean {
  const tree = treeOf(towns);
  return (point) =>
    around(tree, point.lng, point.lat, 1).some((at) => haversineKm(towns[at]!, point) <= reachKm(towns[at]!));
}
