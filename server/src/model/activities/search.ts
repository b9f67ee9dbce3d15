import {
  ACTIVITY_PAGE_SIZE,
  DAY,
  MAX_MAP_PINS,
  type ParsedRequestOf,
  type ResponseOf,
  type routes,
} from '@tds/contract';
import type { ActivityCard } from '../../database/activities/cards';
import { countMatches, talliesInView, readClusters } from '../../database/activities/clusters';
import { matching, readPage, type MapFilter, type PagePosition } from '../../database/activities/map';
import { readPins } from '../../database/activities/pins';
import type { Driver } from '../accounts/account';
import { distanceLabeller } from '../people/location';
import type { World } from '../world';
import { describeCards } from './detail';
import { readCursor, readPeriod, writeCursor } from './search-terms';
import { shapePin } from './shape';

type Terms = ParsedRequestOf<typeof routes.findActivities>['query'];
type Found = ResponseOf<typeof routes.findActivities>;

const CROWDED_LIST = 500;

async function mapView(world: World, viewer: Driver, filter: MapFilter): Promise<Found> {
  const [pins, distanceTo] = await Promise.all([
    readPins(world.db, viewer.id, matching(filter), MAX_MAP_PINS),
    distanceLabeller(world, viewer.id),
  ]);
  const activities = pins?.map((pin) => shapePin(pin, filter.now, distanceTo(pin.posting)));
  if (activities) return { activities, clusters: [], total: activities.length };
  const clusters = await readClusters(world.db, talliesInView(filter), filter.bounds);
  return { activities: [], clusters, total: clusters.reduce((sum, cluster) => sum + cluster.count, 0) };
}

/** A crowded view fills its page from the next day alone, which spares sorting all the days after it. */
async function nextRows(
  world: World,
  filter: MapFilter,
  crowded: boolean,
  after?: PagePosition,
): Promise<ActivityCard[]> {
  const size = ACTIVITY_PAGE_SIZE + 1;
  const endsAfter = after && after.startAt > filter.endsAfter ? after.startAt : filter.endsAfter;
  const read = (startsBy?: Date): Promise<ActivityCard[]> =>
    readPage(world.db, filter.viewerId, matching({ ...filter, endsAfter, startsBy }), { size, after });
  const soon = crowded && !filter.startsBy ? await read(new Date(endsAfter.getTime() + DAY)) : [];
  return soon.length === size ? soon : read(filter.startsBy);
}

async function listView(world: World, viewer: Driver, filter: MapFilter, cursor?: string): Promise<Found> {
  const after = cursor === undefined ? undefined : readCursor(cursor);
  const total = await countMatches(world.db, talliesInView(filter));
  const rows = await nextRows(world, filter, total > CROWDED_LIST, after);
  const page = rows.slice(0, ACTIVITY_PAGE_SIZE);
  const last = page.at(-1);
  return {
    activities: await describeCards(world, viewer, page),
    nextCursor: last && rows.length > page.length ? writeCursor(last) : null,
    total,
  };
}

export function findActivities(world: World, viewer: Driver, terms: Terms): Promise<Found> {
  const now = world.now();
  const [west, south, east, north] = terms.bbox;
  const filter = {
    now,
    viewerId: viewer.id,
    bounds: { west, south, east, north },
    category: terms.category,
    ...readPeriod(terms, now),
  };
  return terms.view === 'list' ? listView(world, viewer, filter, terms.cursor) : mapView(world, viewer, filter);
}
