import { z } from 'zod';
import { READS } from '../core/rates';
import type { Route } from '../core/route';
import { line } from '../core/text';
import { Latitude, Longitude, optionalQuery, Point, queryNumber } from '../core/values';

export const SEARCH_LENGTH = { min: 0, max: 120 } as const;

export const Place = z.object({ label: z.string(), lat: z.number(), lng: z.number() });
export type Place = z.infer<typeof Place>;

const Near = z
  .string()
  .regex(/^\s*-?[\d.]+\s*,\s*-?[\d.]+\s*$/, 'Give lat,lng')
  .transform((pair) => {
    const [lat = NaN, lng = NaN] = pair.split(',').map(Number);
    return { lat, lng };
  })
  .pipe(Point);

export const placeRoutes = {
  geocode: {
    method: 'GET',
    path: '/geocode',
    access: 'active',
    rate: READS,
    summary: 'Places that fit a typed name, ZIP code or pair of coordinates, best first',
    query: z.object({ q: line(SEARCH_LENGTH), near: optionalQuery(Near) }),
    response: z.object({ places: z.array(Place) }),
  },
  reverse: {
    method: 'GET',
    path: '/reverse',
    access: 'active',
    rate: READS,
    summary: 'The label and time zone of a point',
    query: z.object({ lat: queryNumber(Latitude), lng: queryNumber(Longitude) }),
    response: z.object({ label: z.string(), timeZone: z.string() }),
  },
} as const satisfies Record<string, Route>;
