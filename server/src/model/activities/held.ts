import { DAY, Id, LIST_PAGE, PAST_ACTIVITY_DAYS, type Activity, type PageQuery, type Replica } from '@tds/contract';
import { z } from 'zod';
import { listOwnCards, type ActivityCard, type OwnPage } from '../../database/activities/cards';
import { listOwnActivities } from '../../database/activities/viewed';
import type { Db } from '../../database/db';
import { pageOf, readCursor } from '../../utils/cursor';
import type { Driver } from '../accounts/account';
import type { World } from '../world';
import { describeCards } from './detail';
import { isOpen } from './schedule';
import { shapeDetail } from './shape';

const Position = z
  .tuple([z.boolean(), z.int().min(0).max(1e14), Id])
  .transform(([closed, start, id]) => ({ closed, startAt: new Date(start), id }));

async function ownPage<Row extends ActivityCard>(
  world: World,
  driver: Driver,
  { limit, cursor }: Partial<PageQuery>,
  list: (db: Db, userId: string, page: OwnPage) => Promise<Row[]>,
): Promise<{ rows: Row[]; nextCursor?: string | null }> {
  const now = world.now();
  const endingAfter = new Date(now.getTime() - PAST_ACTIVITY_DAYS * DAY);
  const page = { now, endingAfter, after: readCursor(Position, cursor), size: limit && limit + 1 };
  return pageOf(await list(world.db, driver.id, page), limit, (row) => [!isOpen(row, now), +row.startAt, row.id]);
}

export async function myActivities(
  world: World,
  driver: Driver,
  query: PageQuery,
): Promise<{ activities: Activity[]; nextCursor?: string | null }> {
  const { rows, nextCursor } = await ownPage(world, driver, query, listOwnCards);
  return { activities: await describeCards(world, driver, rows), nextCursor };
}

/** The first page of My activities with all that Detail shows, from one statement. */
export async function heldActivities(
  world: World,
  driver: Driver,
): Promise<Pick<Replica, 'activities' | 'moreActivities'>> {
  const { rows, nextCursor = null } = await ownPage(world, driver, { limit: LIST_PAGE }, listOwnActivities);
  const activities = Object.fromEntries(rows.map((row) => [row.id, shapeDetail(world, row)]));
  return { activities, moreActivities: { nextCursor } };
}
