import { CORRIDOR_KM, type Point } from '@tds/contract';
import { sql } from 'kysely';
import { courseOf } from '../../places/roads/course';
import { stripsAlong } from '../../places/roads/strips';
import type { Db } from '../db';
import { batchedByDriver } from '../engine/batched';
import type { StoredPlan } from '../tables/plans';

/** The number of a square degree. 180° east has a column of its own, which makes 361 in a row. */
export function squareAt({ lat, lng }: Point): number {
  return Math.floor(lat) * 361 + Math.floor(lng);
}

function squaresAlong(path: StoredPlan['path']): number[] {
  const strips = stripsAlong(courseOf(path), CORRIDOR_KM, { bandsPerDegree: 1, degreesWide: 1 });
  return strips.map(({ band, west }) => squareAt({ lat: band, lng: west }));
}

export async function insertPlan(db: Db, { places, path, ...plan }: StoredPlan, eraseAt: Date): Promise<void> {
  const lines = { places: JSON.stringify(places), path: JSON.stringify(path), squares: squaresAlong(path) };
  await db
    .insertInto('plans')
    .values({ ...plan, ...lines, eraseAt })
    .execute();
}

const plansOf = batchedByDriver(
  (ids) => sql<StoredPlan & { eraseAt: Date }>`
    select id, user_id, places, path, km, first_day, last_day, erase_at from plans
    where user_id = any (${ids}) order by first_day, id`,
);

/** Soonest first, and without those that are due to be erased. */
export async function listPlans(db: Db, userId: string, now: Date): Promise<StoredPlan[]> {
  return (await plansOf(db, userId)).filter(({ eraseAt }) => eraseAt > now);
}

/** All of a driver's plans, or the one with `id`. Their matches, notices and waiting mails go with them. */
export async function deletePlans(db: Db, which: { userId: string; id?: string }): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('plans')
    .where((eb) => eb.and(which))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Gives each one's driver. */
export async function deleteDuePlans(db: Db, now: Date, most: number): Promise<string[]> {
  const due = db.selectFrom('plans').select('id').where('eraseAt', '<=', now).limit(most).forUpdate().skipLocked();
  const rows = await db.deleteFrom('plans').where('id', 'in', due).returning('userId').execute();
  return rows.map(({ userId }) => userId);
}
