import { isFull, type Category, type Point } from '@tds/contract';
import type { TFunction } from 'i18next';
import type { MapScreen } from '@/hooks/map/useMapScreen';
import { isSpot } from '@/hooks/map/useMark';
import { pinTimeText } from '@/utils/activity-time';
import type { Draft } from '@/utils/draft-shape';
import { arrangeSigns, type Pile, type StopSign } from '@/utils/map-markers';
import { pixelOf } from '@/utils/map-view';
import { weekdayText } from '@/utils/time-format';
import { CategoryPin, pinBox, PlainPin, type PinShape } from './PinFace';
import { DOT_BOX, DotFace, RingFace, signBox, SignFace } from './SignFace';
import type { Drawn, MapMarker } from './surface';

const LAYER = { sign: 1, mark: 2, pin: 3, chosen: 4, draft: 5 };

type Look = Pick<MapMarker, 'box' | 'face' | 'look'>;
type Sign = Parameters<typeof PlainPin>[0]['sign'];

function plainPin(sign: Sign, shape: PinShape): Look {
  return { box: pinBox(shape), face: <PlainPin sign={sign} {...shape} />, look: JSON.stringify([sign, shape]) };
}

export function categoryPin(category: Category, shape: PinShape): Look {
  const face = <CategoryPin category={category} {...shape} />;
  return { box: pinBox(shape), face, look: JSON.stringify([category, shape]) };
}

export function signMarker(sign: StopSign): MapMarker {
  const { stop, named, aside } = sign;
  const look = { box: signBox(sign), face: <SignFace sign={sign} />, look: [named, aside].join() };
  return { ...look, key: stop.id, point: stop, label: stop.label, layer: LAYER.sign };
}

function pileMarker(pile: Pile, chosen: boolean, now: number, t: TFunction): MapMarker {
  const place = { key: pile.key, point: pile, chosen, layer: chosen ? LAYER.chosen : LAYER.pin };
  const activity = pile.count === 1 && pile.activities[0];
  if (!activity)
    return { ...place, ...plainPin(pile.count, { large: chosen }), label: t('map.cluster', { count: pile.count }) };
  const time = pinTimeText(activity, now);
  const tag = isFull(activity) ? t('map.full', { time }) : time;
  const shape = { large: chosen, tag, live: activity.state === 'live' || Date.parse(activity.startAt) <= now };
  return { ...place, ...categoryPin(activity.category, shape), label: activity.title, hint: tag };
}

function draftMarker({ category, pin }: Draft, map: MapScreen, t: TFunction): Omit<MapMarker, 'key' | 'layer'> {
  const look = category ? categoryPin(category, { large: true }) : plainPin('move', { large: true });
  return { ...look, point: pin, label: t('map.draftPin'), onMove: map.dropPin };
}

/** What shows where the driver is: the own dot, or a pin that was placed from it. */
export function overlaysOf(map: MapScreen, t: TFunction): Drawn[] {
  const { dot, draft } = map;
  if (draft?.fromDot) return [draftMarker(draft, map, t)];
  return dot ? [{ point: dot.fix, box: DOT_BOX, face: <DotFace />, label: t('map.ownDot') }] : [];
}

/** All else that stands on the Activities map. */
export function markersOf(map: MapScreen, now: number, t: TFunction): MapMarker[] {
  const { piles, entries, draft, mark, camera } = map;
  const chosenId = draft ? undefined : map.chosenId;
  const place = (point: Point) => pixelOf(point, camera.view!, camera.room);
  const pins: MapMarker[] = piles.map((pile) => ({
    ...pileMarker(
      pile,
      pile.activities.some(({ id }) => id === chosenId),
      now,
      t,
    ),
    onPress: () => map.pressPile(pile),
  }));
  for (const entry of draft ? [] : entries) {
    if (!('suggestion' in entry)) continue;
    const { id: key, point, suggestion } = entry;
    const look = plainPin('add', { tag: weekdayText(suggestion.date), large: key === chosenId });
    const label = t('runs.hostAt', { place: suggestion.label });
    pins.push({ ...look, key, point, label, layer: LAYER.mark, onPress: () => map.choose(entry) });
  }
  if (mark && mark.kind !== 'region') {
    // Where an activity's pin stands already, a ring on the ground marks the place without covering it.
    const at = place(mark);
    const taken = pins.map(({ point }) => place(point)).some(({ x, y }) => Math.hypot(x - at.x, y - at.y) < 64);
    const ring = { box: DOT_BOX, face: <RingFace />, look: 'ring' };
    const look = taken ? ring : plainPin(isSpot(mark) ? 'flag' : 'ellipse', { tag: mark.label });
    pins.push({ ...look, key: 'mark', point: mark, label: mark.label, layer: LAYER.mark });
  }
  if (draft && !draft.fromDot) pins.push({ ...draftMarker(draft, map, t), key: 'draft', layer: LAYER.draft });
  const signs = arrangeSigns(
    draft ? map.stops : map.stops.filter(camera.isClear),
    pins.map(({ point }) => point),
    place,
  );
  return [...pins, ...signs.map((sign) => ({ ...signMarker(sign), onPress: () => map.pressStop(sign.stop) }))];
}
