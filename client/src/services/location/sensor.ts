/** The only file that holds an exact position. Nothing that it exports returns, stores or logs one. */
import {
  haversineKm,
  isInPrivatePlace,
  MINUTE,
  PRIVATE_PLACE,
  privateCentre,
  SECOND,
  SQUARE_KM,
  squareFor,
  type Point,
  type Square,
} from '@tds/contract';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync, type LocationObject } from 'expo-location';
import { stored } from '../stored';
import { isPermitted } from './permission';
import { changeSafeguards, readSafeguards } from './safeguards';

const FIX_PATIENCE = 12 * SECOND;
const RECENT = 2 * MINUTE;
const CLOSE_KM = 0.2;

/** `maximumAge` is for browsers, where expo-location would otherwise accept a position of any age. */
const FIX_OPTIONS = { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false, maximumAge: 0 };

/** The square outlives a restart, or each start at an edge could pick the other side. */
const held = stored('square', { square: null as Square | null, sample: null as Point | null });

type NoPosition = 'denied' | 'unavailable';
export type Reading = Square | NoPosition | 'private';

function recentFix(): Promise<LocationObject | null> {
  return getLastKnownPositionAsync({ maxAge: RECENT }).catch(() => null);
}

/** A request for a position can hang under a roof. */
function freshFix(): Promise<LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_PATIENCE);
    void getCurrentPositionAsync(FIX_OPTIONS)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function exactPosition(age: 'fresh' | 'recent'): Promise<Point | NoPosition> {
  await held.loaded;
  const { sample } = held.getState();
  if (sample) return sample;
  if (!(await isPermitted())) return 'denied';
  const [first, second] = age === 'fresh' ? [freshFix, recentFix] : [recentFix, freshFix];
  const fix = (await first()) ?? (await second());
  return fix ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : 'unavailable';
}

/** The square that the phone is in, or why there is none to give. */
export async function readSquare(age: 'fresh' | 'recent'): Promise<Reading> {
  const position = await exactPosition(age);
  if (typeof position === 'string') return position;
  const safeguards = await readSafeguards().catch(() => null);
  if (!safeguards) return 'unavailable';
  if (safeguards.places.some(({ centre }) => isInPrivatePlace(position, centre))) {
    held.setState({ square: null });
    return 'private';
  }
  const square = squareFor(position, SQUARE_KM[safeguards.wideBlur ? 'wide' : 'usual'], held.getState().square);
  held.setState({ square });
  return square;
}

/** Null without permission or a fix, and inside a private place. Never prompts. */
export async function blurredPoint(): Promise<Point | null> {
  const reading = await readSquare('recent');
  return typeof reading === 'string' ? null : reading.centre;
}

/** What an activity's exact, public pin would give away about its host. */
export async function pinExposure(pin: Point): Promise<'near-me' | 'private-place' | null> {
  const safeguards = await readSafeguards().catch(() => null);
  if (safeguards?.places.some(({ centre }) => isInPrivatePlace(pin, centre))) return 'private-place';
  const position = await exactPosition('recent');
  return typeof position !== 'string' && haversineKm(position, pin) <= CLOSE_KM ? 'near-me' : null;
}

function secureRandom(): number {
  const [value = 0] = getRandomValues(new Uint32Array(1));
  return value / 2 ** 32;
}

/** Makes the spot where the phone is now private. */
export async function addPrivatePlace(name: string): Promise<'added' | 'covered' | NoPosition> {
  const position = await exactPosition('fresh');
  if (typeof position === 'string') return position;
  // Each further circle drawn around one spot would narrow down where that spot is.
  const { places } = await readSafeguards();
  if (places.some(({ centre }) => haversineKm(position, centre) <= PRIVATE_PLACE.shiftKm)) return 'covered';
  const place = { id: randomUUID(), name, centre: privateCentre(position, secureRandom) };
  await changeSafeguards((current) => ({ places: [...current.places, place] }));
  return 'added';
}

/** For the demo: stands in for the sensor until sign-out, with no permission needed. */
export function parkAtSample(point: Point): void {
  held.setState({ sample: point, square: null });
}
