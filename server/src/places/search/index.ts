import { MAP_LINK, MOST_PLACES, type Place, type Point } from '@tds/contract';
import { boxAround } from '../geometry';
import { findRoads } from '../roads';
import { wordsOf } from '../spelling';
import { labelIn, type Atlas } from '../stops/atlas';
import { brandAmong, chainCalled, isChain, signWords } from '../stops/signs';
import { findAddress } from './addresses';
import { readCoordinates } from './coordinates';
import { findExits, readExit } from './exits';
import { readLink, readOwnLabel, readPlusCode } from './points';
import { famousStandIns, standIns } from './stand-ins';
import { stateCalled } from './states';
import { findStops } from './stops';
import { findTowns, placeOfTown, type FoundTown } from './towns';

const AROUND_POINT_KM = 1;
/** Of the results, so many are kept for stops while towns lead, and for towns while stops do. */
const KEPT_FOR_OTHERS = 2;
/** New York is first the city. Washington and Wyoming are first the states. */
const AHEAD_OF_STATE_POPULATION = 2_000_000;

const NO_POINT_IN_LINK =
  'This link holds no coordinates, and short links are not followed. Open it, then paste the long link or the coordinates';
const NO_SUCH_EXIT = 'This exit is not in our list. Search for a town near it';

export interface Found {
  places: Place[];
  message?: string;
}

function together(leading: Place[], others: Place[]): Place[] {
  return leading.toSpliced(MOST_PLACES - KEPT_FOR_OTHERS, 0, ...others);
}

/** "la" and "de" are the start of a town, unless they are typed in capitals. */
function withState(text: string, towns: FoundTown[]): Place[] {
  const places = towns.map(placeOfTown);
  const state = text.length > 2 || text === text.toUpperCase() ? stateCalled(wordsOf(text)) : undefined;
  const cityLeads = text.length > 2 && towns[0]?.whole && towns[0].population >= AHEAD_OF_STATE_POPULATION;
  return state ? places.toSpliced(cityLeads ? 1 : 0, 0, state.place()) : places;
}

/** An address that begins with a brand, as a map app copies it, is that brand's stop in the town. */
function findByAddress(atlas: Atlas, text: string, near?: Point): Place[] {
  const towns = findAddress(text, near);
  const brand = chainCalled(text.split(/[,#\d]/)[0]!);
  if (!brand || !towns[0]) return towns;
  const stops = findStops(atlas, signWords(`${brand} ${towns[0].label.replace(/\d/g, '')}`), towns[0]);
  return stops.length > 0 ? stops : towns.map((town) => ({ ...town, insteadOf: brand }));
}

/** For a text that names nothing as it stands. */
function guesses(atlas: Atlas, text: string, sign: string[], near?: Point): Place[] {
  const attempts = [
    () => (/[\d,]/.test(text) || sign.length > 2 ? findByAddress(atlas, text, near) : []),
    () => standIns(text, sign, 'start', near),
    () => findTowns(wordsOf(text), { fit: 'typo', near }).map(placeOfTown),
    () => standIns(text, sign, 'typo', near),
  ];
  return attempts.reduce<Place[]>((found, attempt) => (found.length > 0 ? found : attempt()), []);
}

function findByName(atlas: Atlas, text: string, near?: Point): Place[] {
  const sign = signWords(text);
  const towns = findTowns(wordsOf(text), { fit: 'start', near });
  const named = withState(text, towns);
  // A number alone is a postcode, and not a store.
  const found = /[\p{L}#]/u.test(text) ? findStops(atlas, sign, near) : [];
  const stops = [...famousStandIns(sign, found), ...found];
  if (stops.length > 0) {
    const isTown = towns.some(({ whole, name }) => whole && brandAmong(wordsOf(name))?.others.length);
    // "Pilot" is the chain, and "Pilot Point" the town.
    return isChain(brandAmong(sign)?.brand ?? null) && !isTown ? together(stops, named) : together(named, stops);
  }
  if (named.length > towns.length || towns.some(({ whole }) => whole)) return named;
  const places = [...standIns(text, sign, 'whole', near), ...named];
  const enough = places.length > named.length || places.length >= MOST_PLACES;
  return enough ? places : [...places, ...guesses(atlas, text, sign, near)];
}

function find(atlas: Atlas, text: string, near?: Point): Found {
  const [link] = MAP_LINK.exec(text) ?? [];
  const point = link ? readLink(link) : (readCoordinates(text) ?? readPlusCode(text, near));
  if (point) {
    const bbox = boxAround(point, AROUND_POINT_KM);
    return { places: [{ kind: 'point', label: labelIn(atlas, point), ...point, bbox }] };
  }
  if (link) return { places: [], message: NO_POINT_IN_LINK };
  const spot = readOwnLabel(text, near);
  if (spot) return { places: [spot] };
  const exit = readExit(wordsOf(text));
  const onRoads = exit ? findExits(atlas, exit, near) : findRoads(text, near);
  const places = onRoads.length > 0 ? onRoads : findByName(atlas, text, near);
  return exit && places.length === 0 && /exit|^i\b|^i\d/i.test(text) ? { places, message: NO_SUCH_EXIT } : { places };
}

/** Best first. Two stops may share a label, since each has its own mark on the map, but two towns may not. */
export function searchPlaces(atlas: Atlas, text: string, near?: Point): Found {
  const { places, ...why } = find(atlas, text.trim(), near);
  const isFirst = ({ kind, label }: Place, at: number): boolean =>
    kind !== 'town' || places.findIndex((other) => other.label === label) === at;
  return { places: places.filter(isFirst).slice(0, MOST_PLACES), ...why };
}
