import { z } from 'zod';
import type { Rate } from '../core/rates';
import type { Route } from '../core/route';
import { ById, HOUR, Instant, MINUTE, optionalQuery, Point } from '../core/values';
import { DISTANCE_FLOOR_KM } from '../rules/distance';
import { Interest, TruckType } from './profile';

export const NEARBY_RANGE_KM = 500;
export const NEARBY_LIMIT = 100;
export const LOCATION_LIFETIME = 24 * HOUR;

/** Counts the points that were stored. It has room for two devices that each report every 5 minutes. */
export const STORED_LOCATIONS: Rate = {
  name: 'stored-locations',
  count: 2,
  perMs: 4 * MINUTE,
  burst: { count: 3, perMs: HOUR },
};
/** Shared by the routes that give distances to drivers. */
export const PEOPLE_READS: Rate = { name: 'people-reads', count: 300, perMs: MINUTE };

export const DistanceKm = z.int().min(DISTANCE_FLOOR_KM).nullable();

/** Enough to name a driver in a list. It never has a distance. */
export const NameCard = z.object({ id: z.string(), displayName: z.string(), photoUrl: z.string().nullable() });
export type NameCard = z.infer<typeof NameCard>;

export const Relation = z.enum(['none', 'sent', 'received', 'friends']);
export type Relation = z.infer<typeof Relation>;

/** Another driver as this viewer may see them: no coordinate, visibility setting or time of last location. */
export const Person = NameCard.extend({
  bio: z.string(),
  interests: z.array(Interest),
  sharedInterests: z.array(Interest),
  truckType: TruckType.nullable(),
  distanceKm: DistanceKm,
  relation: Relation,
});
export type Person = z.infer<typeof Person>;

export const NearbyDriver = Person.omit({ bio: true });
export type NearbyDriver = z.infer<typeof NearbyDriver>;

export const Nearby = z.object({
  drivers: z.array(NearbyDriver),
  locationKnown: z.boolean(),
  /** When the viewer's own point arrived. In whole seconds, so that nothing in this answer looks like a coordinate. */
  locatedAt: Instant.nullable(),
});
export type Nearby = z.infer<typeof Nearby>;

export const peopleRoutes = {
  reportLocation: {
    method: 'POST',
    path: '/me/location',
    access: 'active',
    rate: { name: 'location-reports', count: 30, perMs: MINUTE },
    summary: 'Replace your stored point. Blur it before sending',
    body: Point,
  },
  withdrawLocation: {
    method: 'DELETE',
    path: '/me/location',
    access: 'account',
    rate: { name: 'idle-withdrawals', count: 600, perMs: MINUTE },
    countedByHandler: true,
    summary: 'Erase your stored point',
  },
  nearby: {
    method: 'GET',
    path: '/nearby',
    access: 'driver',
    rate: PEOPLE_READS,
    summary: 'The drivers whom you can find, by distance label',
    query: z.object({ interest: optionalQuery(Interest) }),
    response: Nearby,
  },
  getPerson: {
    method: 'GET',
    path: '/users/:id',
    access: 'driver',
    rate: PEOPLE_READS,
    summary: 'A profile. Of a driver whom you knew but can no longer find, only the name',
    params: ById,
    response: Person,
  },
} as const satisfies Record<string, Route>;
