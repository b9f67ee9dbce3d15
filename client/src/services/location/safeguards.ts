import { line, Point, type Me } from '@tds/contract';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Vault } from '../device/device';
import type { Intents } from '../intents/intents';
import type { Core } from '../session/core';

export const PLACE_NAME_LENGTH = { min: 1, max: 20 } as const;
export const PlaceName = line(PLACE_NAME_LENGTH);

const PrivatePlace = z.object({ id: z.string(), name: z.string(), centre: Point });
export type PrivatePlace = z.infer<typeof PrivatePlace>;

const Current = z.object({
  version: z.literal(1),
  places: z.array(PrivatePlace),
  /** This device has all that it needs of the account's first `upTo` added places. */
  upTo: z.int(),
  /** How many places were added here that the server has not counted yet. */
  uncounted: z.int(),
  /** The driver chose to go without some of the account's places here. */
  partial: z.boolean(),
  /** Wide blur was on before the account kept it, and the server has not been told yet. */
  wideBlur: z.boolean(),
});
export type Kept = z.infer<typeof Current>;

const NONE: Kept = { version: 1, places: [], upTo: 0, uncounted: 0, partial: false, wideBlur: false };
const Unversioned = Current.pick({ places: true, wideBlur: true }).transform((kept) => ({
  ...NONE,
  ...kept,
  upTo: kept.places.length,
  uncounted: kept.places.length,
}));

const keyOf = (accountId: string): string => `safeguards.${accountId}`;

export function forgetSafeguards(vault: Vault, accountId: string): Promise<void> {
  return vault.remove(keyOf(accountId));
}

/** A program may have set the bare fact without counting a place. */
const counted = (me: Me): number => Math.max(1, me.privatePlacesAdded);

/** The account has a private place that this device does not know, as on a new phone or after a lost key. */
export function lacksPlaces({ upTo, uncounted }: Kept, me: Me): boolean {
  return me.hasPrivatePlaces && upTo - uncounted < counted(me);
}

/** Private places, kept per account in the key store. The server knows that there are some, and never where. */
export interface Safeguards {
  /** As last read. Null when the key store could not be. */
  state: StoreApi<{ kept?: Kept | null }>;
  /** Throws when the key store cannot be read: taking that for "no places" would send a point from inside one. */
  read(): Promise<Kept>;
  /** `again` is the driver's word that it is one of the account's places that this device lacks. */
  add(place: PrivatePlace, again?: boolean): Promise<void>;
  remove(id: string): Promise<void>;
  /** Lets this device send points although it lacks some of the account's places. */
  goWithout(): Promise<void>;
  /** Tells the server what it does not know yet. */
  share(): void;
}

export function createSafeguards({ device: { vault }, replica }: Core, intents: Intents): Safeguards {
  const state: Safeguards['state'] = createStore(() => ({}));
  const turn = new Mutex();
  const me = (): Me => replica.state.getState().held!.me;

  /** Always reads afresh, since another tab may have added a place. */
  function change(changes?: (kept: Kept) => Partial<Kept>): Promise<Kept> {
    return turn.runExclusive(async () => {
      try {
        const text = await vault.get(keyOf(me().id));
        const found = text ? z.union([Current, Unversioned]).parse(JSON.parse(text)) : NONE;
        const kept = { ...found, ...changes?.(found) };
        if (changes) await vault.set(keyOf(me().id), JSON.stringify(kept));
        state.setState({ kept });
        return kept;
      } catch (error) {
        state.setState({ kept: null });
        throw error;
      }
    });
  }

  function tell({ places, uncounted, wideBlur }: Kept): void {
    if (intents.state.getState().pending.some(({ kind }) => kind === 'tellOfPlaces')) return;
    if (wideBlur) void intents.ask('tellOfPlaces', { wideBlur });
    else if (uncounted > 0) void intents.ask('tellOfPlaces', { privatePlaceAdded: true });
    else if (places.length > 0 && !me().hasPrivatePlaces) void intents.ask('tellOfPlaces', { hasPrivatePlaces: true });
  }

  intents.onOutcome('tellOfPlaces', ({ done }, told) => {
    if (!done) return;
    change(({ uncounted, wideBlur }) => ({
      uncounted: Math.max(0, uncounted - Number(told.privatePlaceAdded ?? false)),
      wideBlur: wideBlur && !told.wideBlur,
    })).then(tell, () => {});
  });

  return {
    state,
    read: () => change(),
    share: () => void change().then(tell, () => {}),
    async add(place, again) {
      const kept = await change((before) => {
        const { places, upTo, uncounted } = before;
        // Setting one of the account's places again adds none, or two devices would keep pausing each other.
        if (again && lacksPlaces(before, me())) return { places: [...places, place], upTo: upTo + 1 };
        const known = me().hasPrivatePlaces ? upTo : me().privatePlacesAdded + uncounted;
        return { places: [...places, place], upTo: known + 1, uncounted: uncounted + 1 };
      });
      tell(kept);
    },
    async remove(id) {
      const kept = await change(({ places }) => ({ places: places.filter((place) => place.id !== id) }));
      const wasTheLast = kept.places.length === 0 && !kept.partial && !lacksPlaces(kept, me());
      if (wasTheLast) void intents.ask('tellOfPlaces', { hasPrivatePlaces: false });
    },
    goWithout: async () => void (await change(({ uncounted }) => ({ upTo: counted(me()) + uncounted, partial: true }))),
  };
}
