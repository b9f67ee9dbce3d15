import { routes } from '@tds/contract';
import { acceptAsker, declineAsker } from '../model/activities/asks';
import { cancelActivity, tidyActivities } from '../model/activities/closing';
import { openActivity } from '../model/activities/detail';
import { editActivity } from '../model/activities/editing';
import { joinActivity, leaveActivity, removeGuest } from '../model/activities/guests';
import { myActivities } from '../model/activities/held';
import { openPublication, publishActivity, withdrawPublication } from '../model/activities/hosting';
import { inviteFriends } from '../model/activities/invitations';
import { findActivities } from '../model/activities/search';
import type { Controller } from './wiring';

export const activitiesController: Controller = ({ route, job }) => {
  route(routes.findActivities, ({ world, driver, query }) => findActivities(world, driver, query));
  route(routes.myActivities, ({ world, driver, query }) => myActivities(world, driver, query));
  route(routes.publishActivity, ({ world, driver, body }) => publishActivity(world, driver, body));
  route(routes.getPublication, ({ world, driver, params }) => openPublication(world, driver, params.clientId));
  route(routes.withdrawPublication, ({ world, driver, params }) => withdrawPublication(world, driver, params.clientId));
  route(routes.getActivity, ({ world, driver, params }) => openActivity(world, driver, params.id));
  route(routes.editActivity, ({ world, driver, params, body }) => editActivity(world, driver, params.id, body));
  route(routes.cancelActivity, ({ world, driver, params, body }) =>
    cancelActivity(world, driver, params.id, body.reason),
  );
  route(routes.joinActivity, ({ world, driver, params, body }) => joinActivity(world, driver, params.id, body.key));
  route(routes.leaveActivity, ({ world, driver, params }) => leaveActivity(world, driver, params.id));
  route(routes.removeGuest, ({ world, driver, params }) => removeGuest(world, driver, params.id, params.userId));
  route(routes.acceptAsker, ({ world, driver, params }) => acceptAsker(world, driver, params.id, params.userId));
  route(routes.declineAsker, ({ world, driver, params }) => declineAsker(world, driver, params.id, params.userId));
  route(routes.inviteFriends, ({ world, driver, params, body }) =>
    inviteFriends(world, driver, params.id, body.userIds),
  );
  job(tidyActivities);
};
