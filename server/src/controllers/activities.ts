import { routes } from '@tds/contract';
import { tidyActivities } from '../model/activities/departures';
import { openActivity } from '../model/activities/detail';
import { joinActivity, leaveActivity, removeGuest } from '../model/activities/guests';
import { cancelActivity, editActivity, publishActivity } from '../model/activities/hosting';
import { findActivities, myActivities } from '../model/activities/search';
import type { Controller } from './wiring';

export const activitiesController: Controller = ({ world, route, job }) => {
  route(routes.findActivities, ({ driver, query }) => findActivities(world, driver, query));
  route(routes.myActivities, async ({ driver }) => ({ activities: await myActivities(world, driver) }));
  route(routes.publishActivity, ({ driver, body }) => publishActivity(world, driver, body));
  route(routes.getActivity, ({ driver, params }) => openActivity(world, driver, params.id));
  route(routes.editActivity, ({ driver, params, body }) => editActivity(world, driver, params.id, body));
  route(routes.cancelActivity, ({ driver, params }) => cancelActivity(world, driver, params.id));
  route(routes.joinActivity, ({ driver, params }) => joinActivity(world, driver, params.id));
  route(routes.leaveActivity, ({ driver, params }) => leaveActivity(world, driver, params.id));
  route(routes.removeGuest, ({ driver, params }) => removeGuest(world, driver, params.id, params.userId));
  job(() => tidyActivities(world));
};
