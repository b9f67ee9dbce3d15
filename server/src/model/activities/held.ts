import { DAY, Id, LIST_PAGE, PAST_ACTIVITY_DAYS, type Activity, type PageQuery, type Replica } from '@tds/contract';
import { z } from 'zod';
import { listOwnCards, type ActivityCard } from '../../database/activities/cards';
import { listOwnActivities } from '../../database/activities/viewed';
import { pageOf, readCursor } from '../../utils/cursor';
import type { Driver } from '../accounts/account';
import type { World } from '../world';
import { describeCards } from './detail';
import { isOpen } from './schedule';
import { shapeDetail } from './shape';

const Position = z
  .tuple([z.boolean(), z.int().min(0).max(1e14), Id])
  .transform(([closed, start, id]) => ({ closed, startAt: new Date(start), id }));

function periodAt(now: Date): { now: Date; endingAfter: Date } {
  return { now, endingAfter: new Date(now.getTime() - PAST_ACTIVITY_DAYS * DAY) };
}

function ownPage<Row extends ActivityCard>(
  rows: Row[],
  now: Date,
  limit?: number,
): { rows: Row[]; nextCursor?: string | null } {
  return pageOf(rows, limit, (row) => [!isOpen(row, now), +row.startAt, row.id]);
}

export async function myActivities(
  world: World,
  driver: Driver,
  { limit, cursor }: PageQuery,
): Promise<{ activities: Activity[]; nextCursor?: string | null }> {
  const now = world.now();
  const page = { ...periodAt(now), after: readCursor(Position, cursor), size: limit && limit + 1 };
  const { rows, nextCursor } = ownPage(await listOwnCards(world.db, driver.id, page), now, limit);
  return { activities: await describeCards(world, driver, rows), nextCursor };
}

/** The first page of My activities with all that Detail shows, from one statement. */
export async function heldActivities(
  world: World,
  driver: Driver,
): Promise<Pick<Replica, 'activities' | 'moreActivities'>> {
  const now = world.now();
  const found = await listOwnActivities(world.db, { userId: driver.id, ...periodAt(now), size: LIST_PAGE + 1 });
  const { rows, nextCursor = null } = ownPage(found, now, LIST_PAGE);
  const activities = Object.fromEntries(rows.map((row) => [row.id, shapeDetail(world, row)]));
  return { activities, moreActivities: { nextCursor } };
}
