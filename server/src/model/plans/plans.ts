import { DAY, MAX_DAYS_AHEAD, MAX_PLANS, type Plan, type PlanFields, type Point } from '@tds/contract';
import { lockUser } from '../../database/accounts/users';
import { findHits } from '../../database/plans/corridor';
import { insertMatches } from '../../database/plans/matches';
import { deleteDuePlans, deletePlans, insertPlan, listPlans } from '../../database/plans/plans';
import type { StoredPlan } from '../../database/tables/plans';
import { timeZoneAt } from '../../places';
import { courseOf } from '../../places/roads/course';
import { townOfSquare } from '../../places/roads/towns';
import { wayThrough } from '../../places/roads/way';
import { invalidField, Refusal } from '../../utils/refusal';
import { newId } from '../../utils/secrets';
import type { Driver } from '../accounts/account';
import { transaction, type World } from '../world';
import { dateOf, dayOf, endOfDay, todayIn } from './days';

const ERASED_AT_ONCE = 200;

export function describePlan({ id, places, path, km, firstDay, lastDay }: StoredPlan): Plan {
  return { id, places, from: dateOf(firstDay), to: dateOf(lastDay), path, km };
}

function named(place: Point): Plan['places'][number] {
  return { ...place, label: townOfSquare(place)?.label ?? `${place.lat}, ${place.lng}` };
}

/** A run that is under way can be planned too. What is already on it is in its list, and gets no notice. */
export async function createPlan(
  world: World,
  driver: Pick<Driver, 'id'>,
  { places, from, to, replaces }: PlanFields,
): Promise<Plan> {
  const now = world.now();
  const zones = places.map(timeZoneAt);
  const days = { firstDay: dayOf(from), lastDay: dayOf(to) };
  const todays = zones.map((zone) => todayIn(zone, now));
  if (days.lastDay < Math.min(...todays)) throw invalidField('to', 'Those days are over. Choose later ones');
  if (days.firstDay > todays[0]! + MAX_DAYS_AHEAD)
    throw invalidField('from', `A run can start up to ${MAX_DAYS_AHEAD} days ahead`);
  const path = wayThrough(places);
  const course = courseOf(path);
  const plan = { id: newId(), userId: driver.id, places: places.map(named), path, km: Math.round(course.km), ...days };
  await transaction(world, async ({ db, fanout }) => {
    if ((await lockUser(db, driver.id)).status !== 'active') throw new Refusal('not_signed_in');
    if (replaces) await deletePlans(db, { userId: driver.id, id: replaces });
    if ((await listPlans(db, driver.id, now)).length >= MAX_PLANS) throw new Refusal('too_many_plans');
    await insertPlan(db, plan, new Date(endOfDay(days.lastDay, zones).getTime() + DAY));
    const [hits = []] = await findHits(db, [{ ...plan, course }], now);
    await insertMatches(
      db,
      [plan.id],
      hits.map(({ id }) => id),
    );
    fanout.send([driver.id], 'replica:changed', {});
  });
  return describePlan(plan);
}

export async function myPlans(world: World, driver: Driver): Promise<Plan[]> {
  return (await listPlans(world.db, driver.id, world.now())).map(describePlan);
}

/** The answer is the same for one's own plan, for one already erased, and for somebody else's. */
export function erasePlan(world: World, driver: Driver, id: string): Promise<void> {
  return transaction(world, async (world) => {
    if (await deletePlans(world.db, { userId: driver.id, id })) world.fanout.send([driver.id], 'replica:changed', {});
  });
}

/** The day's wait means that a clock which runs a day ahead erases only runs that are over. */
export async function eraseEndedPlans(world: World): Promise<void> {
  const userIds = await deleteDuePlans(world.db, world.now(), ERASED_AT_ONCE);
  world.fanout.send(userIds, 'replica:changed', {});
  if (userIds.length === ERASED_AT_ONCE) await eraseEndedPlans(world);
}
