import { HOUR, MINUTE, routes, type Rate } from '@tds/contract';
import { forgetExpiredLocations, forgetLocation, reportLocation } from '../model/people/location';
import { nearbyDrivers, openPerson } from '../model/people/people';
import type { Controller } from './wiring';

const LOCATION_POSTS: Rate = {
  name: 'location-posts',
  count: 1,
  perMs: 4 * MINUTE,
  burst: { count: 4, perMs: HOUR },
};
const PEOPLE_READS: Rate = { name: 'people-reads', count: 300, perMs: MINUTE };

export const peopleController: Controller = ({ route, job }) => {
  route(routes.reportLocation, async ({ world, driver, body }) => {
    await world.limit(LOCATION_POSTS, driver.id);
    await reportLocation(world, driver, body);
  });
  // Never limited: withdrawing must always work.
  route(routes.withdrawLocation, async ({ world, driver }) => void (await forgetLocation(world, driver.id)));
  route(routes.nearby, async ({ world, driver, query }) => {
    await world.limit(PEOPLE_READS, driver.id);
    return nearbyDrivers(world, driver, query.interest);
  });
  route(routes.getPerson, async ({ world, driver, params }) => {
    await world.limit(PEOPLE_READS, driver.id);
    return openPerson(world, driver, params.id);
  });
  job(forgetExpiredLocations);
};
