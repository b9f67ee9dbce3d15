import {
  ACTIVITY_PAGE_SIZE,
  DAY,
  MAX_MAP_PINS,
  PAST_ACTIVITY_DAYS,
  type Activity,
  type ParsedRequestOf,
  type ResponseOf,
  type routes,
} from '@tds/contract';
import { listJoinedActivities } from '../../database/activities/activities';
import { countMatches, heapsOf, readClusters } from '../../database/activities/clusters';
import { matching, readPage, readPins, type MapFilter, type PagePosition } from '../../database/activities/map';
import type { ViewedActivity } from '../../database/tables/activities';
import type { Driver } from '../accounts/account';
import type { World } from '../world';
import { activityDescriber } from './detail';
import { isOpen } from './schedule';
import { readBounds, readCursor, readPeriod, writeCursor } from './search-terms';

type Terms = ParsedRequestOf<typeof routes.findActivities>['query'];
type Found = ResponseOf<typeof routes.findActivities>;

const CROWDED_LIST = 500;

async function mapView(world: World, viewer: Driver, filter: MapFilter): Promise<Found> {
  const pins = await readPins(world.db, viewer.id, matching(filter), MAX_MAP_PINS);
  if (pins) return { activities: pins.map(await activityDescriber(world, viewer)), clusters: [], total: pins.length };
  const clusters = await readClusters(world.db, heapsOf(filter), filter.bounds);
  return { activities: [], clusters, total: clusters.reduce((sum, cluster) => sum + cluster.count, 0) };
}

/** A crowded view fills its page from the next day alone, which spares sorting all the days after it. */
async function nextRows(
  world: World,
  filter: MapFilter,
  crowded: boolean,
  after?: PagePosition,
): Promise<ViewedActivity[]> {
  const size = ACTIVITY_PAGE_SIZE + 1;
  const endsAfter = after && after.startAt > filter.endsAfter ? after.startAt : filter.endsAfter;
  const read = (startsBy?: Date): Promise<ViewedActivity[]> =>
    readPage(world.db, filter.viewerId, matching({ ...filter, endsAfter, startsBy }), { size, after });
  const soon = crowded && !filter.startsBy ? await read(new Date(endsAfter.getTime() + DAY)) : [];
  return soon.length === size ? soon : read(filter.startsBy);
}

async function listView(world: World, viewer: Driver, filter: MapFilter, cursor?: string): Promise<Found> {
  const after = cursor === undefined ? undefined : readCursor(cursor);
  const total = await countMatches(world.db, heapsOf(filter));
  const rows = await nextRows(world, filter, total > CROWDED_LIST, after);
  const page = rows.slice(0, ACTIVITY_PAGE_SIZE);
  const last = page.at(-1);
  return {
    activities: page.map(await activityDescriber(world, viewer)),
    nextCursor: last && rows.length > page.length ? writeCursor(last) : null,
    total,
  };
}

export function findActivities(world: World, viewer: Driver, terms: Terms): Promise<Found> {
  const now = world.now();
  const filter = {
    now,
    viewerId: viewer.id,
    bounds: readBounds(terms.bbox),
    category: terms.category,
    ...readPeriod(terms, now),
  };
  return terms.view === 'list' ? listView(world, viewer, filter, terms.cursor) : mapView(world, viewer, filter);
}

/** Open ones first, soonest on top; then ended and cancelled ones, latest on top. */
export async function myActivities(world: World, driver: Driver): Promise<Activity[]> {
  const now = world.now();
  const rows = await listJoinedActivities(world.db, driver.id, new Date(now.getTime() - PAST_ACTIVITY_DAYS * DAY));
  const open = rows.filter((row) => isOpen(row, now));
  const closed = rows.filter((row) => !isOpen(row, now)).reverse();
  return [...open, ...closed].map(await activityDescriber(world, driver));
}
