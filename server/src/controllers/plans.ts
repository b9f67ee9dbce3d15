import { routes, SECOND } from '@tds/contract';
import { planList } from '../model/plans/lists';
import { matchPublications } from '../model/plans/matching';
import { createPlan, eraseEndedPlans, erasePlan, myPlans } from '../model/plans/plans';
import type { Controller } from './wiring';

export const plansController: Controller = ({ route, job }) => {
  route(routes.createPlan, ({ world, driver, body }) => createPlan(world, driver, body));
  route(routes.myPlans, async ({ world, driver }) => ({ plans: await myPlans(world, driver) }));
  route(routes.deletePlan, ({ world, driver, params }) => erasePlan(world, driver, params.id));
  route(routes.planActivities, ({ world, driver, params }) => planList(world, driver, params.id));
  job(eraseEndedPlans);
  job(matchPublications, SECOND);
};
