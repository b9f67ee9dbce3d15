import { routes, STORED_LOCATIONS } from '@tds/contract';
import { forgetExpiredLocations, forgetLocation, reportLocation } from '../model/people/location';
import { nearbyDrivers, readPerson } from '../model/people/people';
import { transaction } from '../model/world';
import type { Controller } from './wiring';

export const peopleController: Controller = ({ route, job }) => {
  // Counted last, so that a point that could not be stored costs nothing. A refusal rolls the point back.
  route(routes.reportLocation, ({ world, driver, body }) =>
    transaction(world, async (world) => {
      const { departed } = await reportLocation(world, driver, body);
      if (!departed) await world.limit(STORED_LOCATIONS, driver.id);
    }),
  );
  // A withdrawal that erases a point is never refused.
  route(routes.withdrawLocation, async ({ world, driver }) => {
    if (!(await forgetLocation(world, driver.id))) await world.limit(routes.withdrawLocation.rate, driver.id);
  });
  route(routes.nearby, ({ world, driver, query }) => nearbyDrivers(world, driver, query.interest));
  route(routes.getPerson, ({ world, driver, params }) => readPerson(world, driver, params.id));
  job(forgetExpiredLocations);
};
