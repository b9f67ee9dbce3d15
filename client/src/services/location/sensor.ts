/** The only service that sees an exact position. It stores none, and gives one out only to be drawn as the own dot. */
import {
  haversineKm,
  isInPrivatePlace,
  Point,
  PRIVATE_PLACE,
  privateCentre,
  shownKm,
  snapToGrid,
  SQUARE_KM,
  squareFor,
  type Square,
} from '@tds/contract';
import { z } from 'zod';
import { newClientId } from '../device/client-id';
import type { Fix } from '../device/device';
import type { Intents } from '../intents/intents';
import type { Core } from '../session/core';
import { defineStore } from '../storage/stores';
import { lacksPlaces, type Kept, type Safeguards } from './safeguards';

const CLOSE_KM = 0.2;
/** With a worse fix, a circle that is set off centre might miss the spot that it was made for. */
const WORST_FIX_KM = PRIVATE_PLACE.radiusKm - PRIVATE_PLACE.shiftKm;
/** Twice as wide as a private place. */
const REGION_KM = 4 * PRIVATE_PLACE.radiusKm;

/** The square outlives a restart, or each start at an edge could pick the other side. */
const SQUARE = defineStore({
  name: 'square',
  version: 0,
  schema: z.object({ square: z.object({ centre: Point, sideKm: z.number() }).nullable(), sample: Point.nullable() }),
  initial: { square: null, sample: null },
});

export type NoPosition = 'denied' | 'off' | 'unavailable';
/** `lacking`: the phone may be in a private place that only another device knows. */
export type Reading = Square | NoPosition | 'private' | 'lacking';

export interface OwnDot {
  /** Exact. It is drawn by the app itself, and given to no map and no request. */
  fix: Fix;
  /** What a map may be centred on: the blurred square or, where the phone sends none, a whole region. */
  square: Square;
  /** In a private place, or perhaps in one that only another device knows. */
  secret: boolean;
}

export interface Sensor {
  /** The square that the phone is in, or why there is none to give. `ready` is awaited before the fix is judged. */
  read(age: 'fresh' | 'recent', ready?: Promise<unknown>): Promise<Reading>;
  /** Null without permission or a fix, and inside a private place. Never prompts. */
  blurredPoint(): Promise<Point | null>;
  ownDot(): Promise<OwnDot | NoPosition>;
  /** The label of a pin's distance from the last square. */
  distanceTo(pin: Point): number | null;
  isPrivate(point: Point): Promise<boolean>;
  /** What an activity's exact, public pin would give away about its host. */
  pinExposure(pin: Point): Promise<'near-me' | 'private-place' | null>;
  /** Makes a spot private: the given one, or else the one where the phone is. */
  addPrivatePlace(name: string, spot?: Point, again?: boolean): Promise<'added' | 'covered' | 'rough' | NoPosition>;
  /** For the demo: stands in for the sensor until sign-out, with no permission needed. */
  parkAtSample(point: Point): void;
}

export async function createSensor(core: Core, intents: Intents, safeguards: Safeguards): Promise<Sensor> {
  const { device, replica } = core;
  const held = await core.stores.open(SQUARE);

  async function exactPosition(age: 'fresh' | 'recent'): Promise<Fix | NoPosition> {
    const { sample } = held.getState();
    if (sample) return { ...sample, errorKm: 0 };
    const access = await device.positioning.access();
    return access === 'granted' ? ((await device.positioning.fix(age)) ?? 'unavailable') : access;
  }

  /** Wide blur holds on this phone from the tap, before the server has heard of it. */
  function isWide(kept: Kept): boolean {
    const asked = intents.state.getState().pending.some(({ input }) => 'wideBlur' in input && input.wideBlur);
    return asked || kept.wideBlur || replica.state.getState().held!.me.wideBlur;
  }

  async function judge(fix: Fix): Promise<Reading> {
    const kept = await safeguards.read().catch(() => null);
    if (!kept) return 'unavailable';
    if (kept.places.some(({ centre }) => isInPrivatePlace(fix, centre, fix.errorKm))) return 'private';
    if (lacksPlaces(kept, replica.state.getState().held!.me)) return 'lacking';
    return squareFor(fix, SQUARE_KM[isWide(kept) ? 'wide' : 'usual'], held.getState().square);
  }

  const read: Sensor['read'] = async (age, ready) => {
    const fix = await exactPosition(age);
    let reading = typeof fix === 'string' ? fix : await judge(fix);
    // A reason to send nothing holds at once. Only a square has to wait.
    if (ready && typeof fix !== 'string' && typeof reading !== 'string') reading = await ready.then(() => judge(fix));
    if (reading !== 'unavailable') held.setState({ square: typeof reading === 'string' ? null : reading });
    return reading;
  };

  async function isPrivate(point: Point): Promise<boolean> {
    const kept = await safeguards.read().catch(() => null);
    return kept?.places.some(({ centre }) => isInPrivatePlace(point, centre)) ?? false;
  }

  return {
    read,
    isPrivate,
    async blurredPoint() {
      const reading = await read('recent');
      return typeof reading === 'string' ? null : reading.centre;
    },
    async ownDot() {
      const fix = await exactPosition('fresh');
      if (typeof fix === 'string') return fix;
      const reading = await judge(fix);
      if (typeof reading !== 'string') return { fix, square: reading, secret: false };
      return { fix, square: { centre: snapToGrid(fix, REGION_KM), sideKm: REGION_KM }, secret: true };
    },
    distanceTo(pin) {
      const { square } = held.getState();
      return square && shownKm(haversineKm(square.centre, pin));
    },
    async pinExposure(pin) {
      if (await isPrivate(pin)) return 'private-place';
      const position = await exactPosition('recent');
      return typeof position !== 'string' && haversineKm(position, pin) <= CLOSE_KM ? 'near-me' : null;
    },
    async addPrivatePlace(name, spot, again) {
      const position = spot ? { ...spot, errorKm: 0 } : await exactPosition('fresh');
      if (typeof position === 'string') return position;
      if (position.errorKm > WORST_FIX_KM) return 'rough';
      // Each further circle drawn around one spot would narrow down where that spot is.
      const { places } = await safeguards.read();
      if (places.some(({ centre }) => haversineKm(position, centre) <= PRIVATE_PLACE.shiftKm)) return 'covered';
      await safeguards.add({ id: newClientId(device), name, centre: privateCentre(position, device.random) }, again);
      return 'added';
    },
    parkAtSample: (sample) => held.setState({ sample, square: null }),
  };
}
