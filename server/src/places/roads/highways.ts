import type { Place, Point } from '@tds/contract';
import { boxAround, boxOfAll, toTheMetre } from '../geometry';
import { once } from '../once';
import { wordsOf } from '../spelling';
import { courseThrough, passing, pointAlong, SAME_KM, type Course, type Passing } from './course';
import { readRoadLines, type RoadLine } from './file';

interface Stretch extends RoadLine {
  course: Course;
}

/** The lines run from town to town, and the real road is usually within this of them. */
const BY_THE_ROAD_KM = 4;

/** In lower case, with spaces for its signs: "i80 west", "hwy 401", "on qew". */
const ROAD_NAME =
  /^(?:the )?([a-z]*?) ?(\d{1,3}|qew) ?(?:([cew])|[ns]|[nsew]b|(?:north|south|east|west)(?: ?bound)?)?$/;
const INTERSTATE = /^(ih|interstate)$/;
const ANY_HIGHWAY = /^(|highway|hwy|autoroute)$/;

const stretches = once((): Stretch[] =>
  readRoadLines().map((line) => ({ ...line, course: courseThrough(line.points) })),
);

function nearestFirst(among: Stretch[], point: Point, reachKm: number): (Stretch & Passing)[] {
  const passings = among.flatMap((stretch) => {
    const found = passing(stretch.course, point, reachKm);
    return found ? [{ ...stretch, ...found }] : [];
  });
  return passings.sort((a, b) => a.offKm - b.offKm);
}

function placeOf(ref: string, near?: Point): Place {
  const own = stretches().filter((stretch) => stretch.ref === ref);
  const longest = own.reduce((a, b) => (b.course.km > a.course.km ? b : a));
  const { course, alongKm } = near
    ? nearestFirst(own, near, Infinity)[0]!
    : { ...longest, alongKm: longest.course.km / 2 };
  const { lat, lng } = pointAlong(course, alongKm);
  const bbox = boxOfAll(own.flatMap(({ points }) => points.map((point) => boxAround(point, BY_THE_ROAD_KM))));
  return { kind: 'region', label: ref, lat: toTheMetre(lat), lng: toTheMetre(lng), bbox };
}

/** Each has the box of the whole road, and its point nearest to `near`, or else its middle. */
export function findRoads(query: string, near?: Point): Place[] {
  const [, system = '', number, branch] = ROAD_NAME.exec(wordsOf(query).join(' ')) ?? [];
  // A bare number is more likely the start of a ZIP code.
  if (!number || (system === '' && number !== 'qew')) return [];
  const isNamed = (ref: string): boolean => {
    const [, ownSystem, ownNumber, ownBranch] = ROAD_NAME.exec(ref.toLowerCase().replace('-', ' '))!;
    const inSystem = ownSystem === system.replace(INTERSTATE, 'i') || ANY_HIGHWAY.test(system);
    return inSystem && ownNumber === number && (!branch || !ownBranch || branch === ownBranch);
  };
  const refs = [...new Set(stretches().map(({ ref }) => ref))].filter(isNamed);
  // "I-35 W" is the branch first, and the main road westward second.
  return (branch ? refs.reverse() : refs).map((ref) => placeOf(ref, near));
}

/** The highway that a point is near: "I-80", or "I-80/I-90" where two run together. */
export function roadAt(point: Point): string | null {
  const near = nearestFirst(stretches(), point, BY_THE_ROAD_KM);
  const refs = near.filter(({ offKm }) => offKm < near[0]!.offKm + SAME_KM).map(({ ref }) => ref);
  return [...new Set(refs)].sort().join('/') || null;
}
