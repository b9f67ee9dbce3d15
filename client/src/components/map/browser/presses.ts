import type { Point } from '@tds/contract';
import type { LngLat, Map as LibreMap } from 'maplibre-gl';
import { wrapLongitude } from '@/utils/map-area';

const HOLD_MS = 500;
/** How far a finger may drift, in pixels, and still be holding. */
const DRIFT = 8;

export const toPoint = ({ lat, lng }: LngLat): Point => ({ lat, lng: wrapLongitude(lng) });

/** Taps and long presses on the map itself, not on its pins. MapLibre has no long press of its own. */
export function watchPresses(
  map: LibreMap,
  onPress: (point: Point) => void,
  onLongPress: (point: Point) => void,
): void {
  const canvas = map.getCanvas();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let from = { x: 0, y: 0 };
  let held = false;
  const release = (): void => clearTimeout(timer);

  canvas.addEventListener('pointerdown', ({ isPrimary, button, offsetX, offsetY, clientX, clientY }) => {
    release();
    held = false;
    if (!isPrimary || button !== 0) return;
    from = { x: clientX, y: clientY };
    const point = toPoint(map.unproject([offsetX, offsetY]));
    timer = setTimeout(() => {
      held = true;
      onLongPress(point);
    }, HOLD_MS);
  });
  canvas.addEventListener('pointermove', ({ clientX, clientY }) => {
    if (Math.hypot(clientX - from.x, clientY - from.y) > DRIFT) release();
  });
  for (const name of ['pointerup', 'pointercancel', 'pointerleave']) canvas.addEventListener(name, release);
  canvas.addEventListener('contextmenu', (event) => event.preventDefault());
  map.on('remove', release);
  map.on('click', ({ originalEvent, lngLat }) => {
    if (!held && originalEvent.target === canvas) onPress(toPoint(lngLat));
  });
}
