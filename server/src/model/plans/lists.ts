import type { HeldPlan, PlanList } from '@tds/contract';
import { readCards } from '../../database/activities/cards';
import { findHits } from '../../database/plans/corridor';
import { listPlans } from '../../database/plans/plans';
import type { StoredPlan } from '../../database/tables/plans';
import { courseOf } from '../../places/roads/course';
import { Refusal } from '../../utils/refusal';
import type { Driver } from '../accounts/account';
import { shapeActivity } from '../activities/shape';
import { distanceLabeller } from '../people/location';
import { currentAtlas } from '../places/places';
import type { World } from '../world';
import { describePlan } from './plans';
import { suggestionsFor } from './suggestions';

/** Each plan with its first `most` activities, without distances. Five plans take no more statements than one. */
export async function withLists(world: World, driver: Driver, plans: StoredPlan[], most: number): Promise<HeldPlan[]> {
  if (plans.length === 0) return [];
  const now = world.now();
  const runs = plans.map((plan) => ({ ...plan, course: courseOf(plan.path) }));
  const hitsByRun = await findHits(world.db, runs, now);
  const ids = [...new Set(hitsByRun.flatMap((hits) => hits.slice(0, most).map(({ id }) => id)))];
  const cards = await readCards(world.db, driver.id, ids);
  const shaped = new Map(cards.map((card) => [card.id, shapeActivity(card, now)]));
  const atlas = await currentAtlas(world);
  return runs.map((run, at) => {
    const hits = hitsByRun[at]!;
    const activities = hits.slice(0, most).flatMap(({ id, alongKm }) => {
      const activity = shaped.get(id);
      return activity ? { ...activity, alongKm } : [];
    });
    return { ...describePlan(run), activities, total: hits.length, suggestions: suggestionsFor(atlas, run, hits, now) };
  });
}

export async function planList(world: World, driver: Driver, id: string): Promise<PlanList> {
  const own = (await listPlans(world.db, driver.id, world.now())).filter((plan) => plan.id === id);
  const [plan] = await withLists(world, driver, own, Infinity);
  if (!plan) throw new Refusal('not_found');
  const distanceTo = await distanceLabeller(world, driver.id);
  const activities = plan.activities.map((activity) => ({ ...activity, distanceKm: distanceTo(activity) }));
  return { activities, suggestions: plan.suggestions };
}
