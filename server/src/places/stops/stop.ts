import { AT_STOP_KM, type Place, type Point, type Stop, type StopKind } from '@tds/contract';
import { boxAround } from '../geometry';

/** A stop or an exit, as one source has it. */
export interface StopRecord extends Point {
  kind: StopKind | 'exit';
  /** Without its number. An exit's name is "Exit". */
  name: string;
  /** Or any other name that it can be found by. */
  brand: string | null;
  /** The number on the sign. */
  ref: string | null;
  /** Roads that run together are parted by slashes: "I-81/US 322". */
  road: string | null;
  town: string | null;
  region: string | null;
  /** Where that is not the town which the stop goes by. */
  nearestTown: string | null;
}

export interface StoredStop extends StopRecord {
  sourceId: string;
  position: number;
}

/** For a stop that has no name, and for finding one by its kind. */
export const KIND_NAMES: Record<StopRecord['kind'], string> = {
  fuel: 'Truck stop',
  services: 'Service area',
  rest_area: 'Rest area',
  parking: 'Truck parking',
  exit: 'Exit',
};

/** "Love's #412", "I-83 exit 48" or "I-10 EB rest area". */
function signOf({ kind, name, ref, road: roads }: StopRecord): string {
  const road = roads?.split(/\/(?=\D*\d)/)[0];
  const title = road && name.toLowerCase() === KIND_NAMES[kind].toLowerCase() ? `${road} ${name.toLowerCase()}` : name;
  return ref ? `${title} ${kind === 'exit' ? '' : '#'}${ref}` : title;
}

export function labelOfStop(stop: StopRecord): string {
  return [signOf(stop), stop.town, stop.region].filter(Boolean).join(', ');
}

/** Not for an exit. */
export function shapeStop(stop: StoredStop): Stop {
  const { sourceId, position, kind, lat, lng } = stop;
  const id = `${sourceId}-${position}`;
  return { id, kind: kind as StopKind, name: signOf(stop), label: labelOfStop(stop), lat, lng };
}

export function placeOfStop(stop: StopRecord): Place {
  const [kind, km] = stop.kind === 'exit' ? (['exit', 1.5] as const) : (['stop', AT_STOP_KM] as const);
  return { kind, label: labelOfStop(stop), lat: stop.lat, lng: stop.lng, bbox: boxAround(stop, km) };
}
