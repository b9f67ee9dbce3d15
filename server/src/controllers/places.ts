import { routes } from '@tds/contract';
import { labelFor, searchPlaces, timeZoneAt } from '../places';
import type { Controller } from './wiring';

export const placesController: Controller = ({ route }) => {
  route(routes.geocode, async ({ query }) => ({ places: searchPlaces(query.q, query.near) }));
  route(routes.reverse, async ({ query }) => ({ label: labelFor(query), timeZone: timeZoneAt(query) }));
};
