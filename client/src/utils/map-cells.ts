/** What the map asks the server for. The edges of a view would tell it where the driver is, so it never gets those. */
import { MAX_MAP_PINS, type Cluster } from '@tds/contract';
import {
  areaBetween,
  areaOfAll,
  centreOf,
  contains,
  heightOf,
  isOneSpot,
  touches,
  widthOf,
  type Area,
} from './map-area';

export const SMALLEST_CELL_DEGREES = 0.25;
/** A box around a crowd's clusters is worth a request if it is at most this share of the crowded one. */
const FINER = 0.7;

/** An answer that the app has. */
export interface HeldBox {
  box: Area;
  /** Nothing in the box was left out, or only counted. */
  whole: boolean;
  clusters?: Cluster[];
}

/**
 * The cell of a fixed grid that holds the middle of the view, with the eight around it. Asking for only the cells that
 * a close view touches would tell the server when it lies on an edge or a corner.
 */
export function cellsAround(view: Area): Area {
  const reach = Math.max(widthOf(view) / 2, heightOf(view) / 2, SMALLEST_CELL_DEGREES);
  const side = 2 ** Math.ceil(Math.log2(reach));
  const { lat, lng } = centreOf(view);
  const [west, south] = [Math.floor(lng / side) * side, Math.floor(lat / side) * side];
  return areaBetween(west - side, south - side, west + 2 * side, south + 2 * side);
}

const girth = (area: Area): number => widthOf(area) + heightOf(area);

function aroundClusters({ box, clusters = [] }: HeldBox, view: Area): Area | undefined {
  const seen = clusters.filter(({ bbox }) => touches(bbox, view));
  if (seen.length === 0) return undefined;
  const finer = areaOfAll(seen.map(({ bbox }) => bbox));
  const inseparable = isOneSpot(finer) && seen.reduce((sum, { count }) => sum + count, 0) > MAX_MAP_PINS;
  return !inseparable && girth(finer) < FINER * girth(box) ? finer : undefined;
}

/** The boxes that answer a view: its cells and, while the last is crowded, one around that box's own clusters. */
export function boxesFor(view: Area, held: HeldBox[]): Area[] {
  const wholeOver = (area: Area): Area | undefined => held.find(({ box, whole }) => whole && contains(box, area))?.box;
  const cells = cellsAround(view);
  const asGood = held.find(({ box }) => widthOf(box) === widthOf(cells) && contains(box, view));
  const boxes: Area[] = [];
  for (let next: Area | undefined = wholeOver(view) ?? asGood?.box ?? cells; next;) {
    boxes.push(next);
    const answer = held.find(({ box }) => String(box) === String(boxes.at(-1)));
    const finer: Area | undefined = answer && aroundClusters(answer, view);
    next = finer && (wholeOver(finer) ?? finer);
  }
  return boxes;
}
