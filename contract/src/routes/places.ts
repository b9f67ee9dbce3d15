import { z } from 'zod';
import { READS, type Rate } from '../core/rates';
import type { Route } from '../core/route';
import { countCharacters, line } from '../core/text';
import { Latitude, Longitude, optionalQuery, Point, queryNumber, SECOND } from '../core/values';

/** Long enough for a pasted link to a map. */
export const SEARCH_LENGTH = { min: 0, max: 1000 } as const;
const LONGEST_WITHOUT_LINK = 120;
export const MAP_LINK = /\b(?:geo:|https?:\/\/|(?:[a-z]{1,20}\.){1,4}[a-z]{2,5}\/)\S+/i;

const SearchText = line(SEARCH_LENGTH).refine(
  (text) => countCharacters(text) <= LONGEST_WITHOUT_LINK || MAP_LINK.test(text),
  `Use at most ${LONGEST_WITHOUT_LINK} characters`,
);

export const BASEMAP_PATH = '/basemap.pmtiles';
export const KM_PER_MILE = 1.609344;
export const MOST_PLACES = 8;
export const MOST_STOPS = 200;
/** A pin this close to a stop is at it. */
export const AT_STOP_KM = 0.4;

/** Six keys a second, each of them a request, still fit. */
const SEARCHES: Rate = { name: 'searches', count: 180, perMs: 30 * SECOND, reason: 'Too many searches' };

const Spot = z.object({ label: z.string(), lat: z.number(), lng: z.number() });

export const StopKind = z.enum(['fuel', 'services', 'rest_area', 'parking']);
export type StopKind = z.infer<typeof StopKind>;

/** Its `id` holds until the stop's source is imported again. */
export const Stop = Spot.extend({
  id: z.string(),
  kind: StopKind,
  /** What its sign says: the label without the town. */
  name: z.string(),
});
export type Stop = z.infer<typeof Stop>;

export const Place = Spot.extend({
  /** A `region` is a state, a province or a whole road. */
  kind: z.enum(['town', 'postcode', 'region', 'stop', 'exit', 'point']),
  /** What a map should show of it: west, south, east, north. */
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  /** On a town that stands in for a stop which the server lacks: that stop's name. */
  insteadOf: z.string().optional(),
});
export type Place = z.infer<typeof Place>;

const Near = z
  .string()
  .regex(/^\s*-?[\d.]+\s*,\s*-?[\d.]+\s*$/, 'Give lat,lng')
  .transform((pair) => {
    const [lat = NaN, lng = NaN] = pair.split(',').map(Number);
    return { lat, lng };
  })
  .pipe(Point);

const BOX = 'Give west,south,east,north in degrees';
const corner = [queryNumber(Longitude), queryNumber(Latitude)] as const;
const Corners = z.tuple([...corner, ...corner]).refine(([, south, , north]) => south <= north);

/** A box whose west is greater than its east lies across the date line. */
export const BoxQuery = z.string(BOX).transform((text, context) => {
  const { data } = Corners.safeParse(text.split(','));
  if (!data) context.addIssue(BOX);
  return data ?? z.NEVER;
});

/** Whom the map must name for the imported stops, as plain text. */
const Credits = z.array(z.string());

export const placeRoutes = {
  geocode: {
    method: 'GET',
    path: '/geocode',
    access: 'active',
    rate: SEARCHES,
    summary: 'Towns, stops, exits, roads and points that fit what was typed or pasted, best first',
    query: z.object({ q: SearchText, near: optionalQuery(Near) }),
    response: z.object({
      places: z.array(Place),
      /** Why there are none, where there is more to say than "Place not found". */
      message: z.string().optional(),
    }),
  },
  reverse: {
    method: 'GET',
    path: '/reverse',
    access: 'active',
    rate: READS,
    summary: 'The label and time zone of a point',
    query: z.object({ lat: queryNumber(Latitude), lng: queryNumber(Longitude) }),
    response: z.object({
      label: z.string(),
      timeZone: z.string(),
      /** The stop that the point is at, and is named after. */
      stop: Stop.nullable(),
      /** The highway that passes close by, such as "I-80". */
      road: z.string().nullable(),
      /** The nearest town. */
      town: Spot.nullable(),
    }),
  },
  stops: {
    method: 'GET',
    path: '/stops',
    access: 'active',
    rate: READS,
    summary: `Up to ${MOST_STOPS} of the imported stops in a box, the most useful first`,
    query: z.object({ bbox: BoxQuery }),
    response: z.object({ stops: z.array(Stop), credits: Credits }),
  },
  mapSources: {
    method: 'GET',
    path: '/map',
    access: 'active',
    rate: READS,
    summary: 'Whether there is a basemap at /basemap.pmtiles, and the credits for the stops',
    response: z.object({ basemap: z.boolean(), credits: Credits }),
  },
} as const satisfies Record<string, Route>;
