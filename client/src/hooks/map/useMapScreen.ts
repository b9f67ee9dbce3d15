import { AT_STOP_KM, haversineKm, SQUARE_KM, type Activity, type Place, type Point, type Stop } from '@tds/contract';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { vibrate } from '@/services/haptics';
import type { OwnDot } from '@/services/location/sensor';
import type { Draft } from '@/utils/draft-shape';
import { areaAt, contains, isOneSpot, touches, widened, type Area } from '@/utils/map-area';
import { EVERYTHING, type MapFilter } from '@/utils/map-filter';
import type { Pile } from '@/utils/map-markers';
import { kmPerPoint, ZOOM } from '@/utils/map-view';
import { useComposer } from '../activities/useComposer';
import { useShownRun, type ShownRun } from '../plans/useShownRun';
import { useDraftInSight } from './useDraftInSight';
import { useMapCamera, type MapCamera, type Room } from './useMapCamera';
import { listingOf, useMapContents, type Entry, type MapContents } from './useMapContents';
import { isSpot, markOfStop, useMark, type Mark } from './useMark';
import { useOwnDot } from './useOwnDot';
import { useStops } from './useStops';
import { useCredits, useStreets } from './useStreets';

/** A press this many points from the own dot was aimed at it. */
const FINGER = 32;

type Mode = { is: 'browsing' | 'aiming' | 'located' } | { is: 'listing'; spot?: Area };
const BROWSING: Mode = { is: 'browsing' };

/** What the Activities tab shows, and what each touch on it does. */
export interface MapScreen extends MapContents {
  camera: MapCamera;
  mode: Mode;
  searching: boolean;
  filter: MapFilter;
  stops: Stop[];
  streets: boolean;
  credits: string[];
  chosenId?: string;
  mark?: Mark;
  dot?: OwnDot;
  locating: boolean;
  run?: ShownRun;
  /** Only while the composer is open. */
  draft: Draft | null;
  /** Where Create starts an activity. Without either, it asks for the spot. */
  createAt?: 'mark' | 'dot';
  setMode(mode: Mode): void;
  setSearching(searching: boolean): void;
  setFilter(filter: MapFilter): void;
  choose(entry: Pick<Entry, 'id' | 'point'>): void;
  goTo(place: Place): void;
  unmark(): void;
  closeRun(): void;
  locate(): void;
  create(): void;
  dropPin(point: Point): void;
  pressMap(point: Point): void;
  pressPile(pile: Pile): void;
  pressStop(stop: Stop): void;
  showPublished(activity: Activity): void;
}

export function useMapScreen(room: Room): MapScreen {
  const composer = useComposer();
  const draft = composer.open ? composer.draft : null;
  const [mode, setMode] = useState(BROWSING);
  const [searching, setSearching] = useState(false);
  const [filter, setFilter] = useState(EVERYTHING);
  const [wantedId, setWantedId] = useState<string>();
  const camera = useMapCamera(room);
  const { run, closeRun } = useShownRun(camera.show);
  const contents = useMapContents(camera, filter, run);
  const { mark, setMark, goTo } = useMark(camera, contents.pins);
  const { dot, locating, locate, stopLocating } = useOwnDot();
  const { stops, credits: forStops } = useStops(camera.view, room);
  const streets = useStreets();
  const credits = useCredits(streets, camera.view?.zoom ?? ZOOM.min, forStops);
  useDraftInSight(camera, draft, dot);

  const spot = mode.is === 'listing' && mode.spot;
  const listing = spot ? listingOf(contents.piles.filter(({ bbox }) => touches(bbox, spot))) : contents;
  const atMark = ({ point }: Entry): boolean => !run && mark !== undefined && contains(mark.bbox, areaAt(point));
  const entries = [...listing.entries.filter(atMark), ...listing.entries.filter((entry) => !atMark(entry))];
  const placing = mode.is === 'aiming' || draft !== null;
  const onDot = mode.is === 'located' && dot && !dot.secret && camera.isClear(dot.fix);
  const createAt = mark && mark.kind !== 'region' ? 'mark' : onDot ? 'dot' : undefined;

  /** A pin that is put on the own dot, or moved only a little way from it, still tells where the driver is. */
  function tellsPosition(pin: Point): boolean {
    const from = dot?.fix ?? (draft?.fromDot && draft.pin);
    const reachKm = draft?.fromDot ? Infinity : FINGER * kmPerPoint(camera.view!);
    return Boolean(from && haversineKm(from, pin) <= Math.min(reachKm, SQUARE_KM.wide));
  }
  function dropPin({ lat, lng }: Point, label?: string): void {
    const pin = { lat, lng };
    const fromDot = tellsPosition(pin);
    // The server names every other pin. This one it must not see, so it is named from the stops that are held.
    const stop = fromDot ? stops.find((near) => haversineKm(near, pin) <= AT_STOP_KM) : undefined;
    vibrate('drop');
    stopLocating();
    browse(wantedId);
    void (draft ? composer.movePin : composer.startAt)(pin, { label: label ?? stop?.label, fromDot });
  }
  function browse(id?: string, marked?: Mark): void {
    setMode(BROWSING);
    setWantedId(id);
    setMark(marked);
  }

  return {
    ...{ ...contents, ...listing, entries, camera, mode, filter, stops, streets, credits, mark, dot, locating, run },
    ...{ draft, createAt, searching, setSearching, setMode, setFilter, closeRun, dropPin },
    chosenId: (entries.find(({ id }) => id === wantedId) ?? entries[0])?.id,
    choose({ id, point }) {
      setWantedId(id);
      if (run) camera.reveal(point);
    },
    goTo(found) {
      setSearching(false);
      stopLocating();
      setMode(mode.is === 'listing' ? { is: 'listing' } : BROWSING);
      setWantedId(undefined);
      goTo(found);
    },
    unmark: () => setMark(undefined),
    locate: () =>
      locate(({ square }) => {
        setMark(undefined);
        setMode((now) => (now.is === 'listing' ? now : { is: 'located' }));
        camera.show(widened(areaAt(square.centre), 1.5 * square.sideKm));
      }),
    create() {
      if (createAt === 'mark') dropPin(mark!, isSpot(mark!) ? mark!.label : undefined);
      else if (createAt === 'dot') dropPin(dot!.fix);
      else setMode({ is: 'aiming' });
    },
    pressMap(point) {
      Keyboard.dismiss();
      if (mode.is === 'aiming') dropPin(point);
      else browse(wantedId);
    },
    pressPile(pile) {
      if (placing) return dropPin(pile);
      browse(pile.activities[0]?.id);
      if (pile.activities.length === 1) camera.reveal(pile);
      else if (isOneSpot(pile.bbox) || camera.view!.zoom >= ZOOM.lot) setMode({ is: 'listing', spot: pile.bbox });
      else camera.show(pile.bbox);
    },
    pressStop(stop) {
      if (placing) return dropPin(stop, stop.label);
      browse(undefined, markOfStop(stop));
      camera.reveal(stop);
    },
    showPublished(activity) {
      setFilter(EVERYTHING);
      browse(activity.id);
      // The sheet has gone by now, and `room` still counts it. This puts the pin where the map is always clear.
      camera.setView({ centre: { lat: activity.lat, lng: activity.lng }, zoom: camera.view?.zoom ?? ZOOM.region });
    },
  };
}
