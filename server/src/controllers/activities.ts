import { routes } from '@tds/contract';
import { tidyActivities } from '../model/activities/departures';
import { openActivity } from '../model/activities/detail';
import { joinActivity, leaveActivity, removeGuest } from '../model/activities/guests';
import { cancelActivity, editActivity, publishActivity } from '../model/activities/hosting';
import { findActivities, myActivities } from '../model/activities/search';
import type { Controller } from './wiring';

export const activitiesController: Controller = ({ route, job }) => {
  route(routes.findActivities, ({ world, driver, query }) => findActivities(world, driver, query));
  route(routes.myActivities, async ({ world, driver }) => ({
    activities: await myActivities(world, driver),
    nextCursor: null,
  }));
  route(routes.publishActivity, ({ world, driver, body }) => publishActivity(world, driver, body));
  route(routes.getActivity, ({ world, driver, params }) => openActivity(world, driver, params.id));
  route(routes.editActivity, ({ world, driver, params, body }) => editActivity(world, driver, params.id, body));
  route(routes.cancelActivity, ({ world, driver, params }) => cancelActivity(world, driver, params.id));
  route(routes.joinActivity, ({ world, driver, params }) => joinActivity(world, driver, params.id));
  route(routes.leaveActivity, ({ world, driver, params }) => leaveActivity(world, driver, params.id));
  route(routes.removeGuest, ({ world, driver, params }) => removeGuest(world, driver, params.id, params.userId));
  job(tidyActivities);
};
