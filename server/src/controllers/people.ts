import { HOUR, MINUTE, routes } from '@tds/contract';
import type { RateLimit } from '../gateways/limiter';
import { forgetExpiredLocations, forgetLocation, reportLocation } from '../model/location';
import { nearbyDrivers, openPerson } from '../model/people';
import type { Controller } from './wiring';

const LOCATION_POSTS: RateLimit = {
  name: 'location-posts',
  count: 1,
  perMs: 4 * MINUTE,
  burst: { count: 4, perMs: HOUR },
};
const PEOPLE_READS: RateLimit = { name: 'people-reads', count: 300, perMs: MINUTE };

export const peopleController: Controller = ({ world, route, job }) => {
  route(routes.reportLocation, async ({ driver, body }) => {
    await world.limit(LOCATION_POSTS, driver.id);
    await reportLocation(world, driver, body);
  });
  // Never limited: withdrawing must always work.
  route(routes.withdrawLocation, ({ driver }) => forgetLocation(world, driver.id));
  route(routes.nearby, async ({ driver, query }) => {
    await world.limit(PEOPLE_READS, driver.id);
    return nearbyDrivers(world, driver, query.interest);
  });
  route(routes.getPerson, async ({ driver, params }) => {
    await world.limit(PEOPLE_READS, driver.id);
    return openPerson(world, driver, params.id);
  });
  job(() => forgetExpiredLocations(world));
};
