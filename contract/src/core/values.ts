import { z } from 'zod';
import type { Range } from './text';

export const Id = z.string('Give an id').regex(/^[\w-]{1,64}$/, 'This is not an id');
export const ById = z.object({ id: Id });
export const ByUserId = z.object({ userId: Id });

/** Made by the sender, so that a repeat of a lost request is recognised. */
export const ClientId = z.string().regex(/^[!-~]{1,128}$/, 'Use 1 to 128 plain characters without spaces');

/** A time in an answer: ISO 8601 in UTC. */
export const Instant = z.string().meta({ format: 'date-time' });

const LATITUDE = 'Latitude runs from -90 to 90';
const LONGITUDE = 'Longitude runs from -180 to 180';

/** PostgreSQL fails a query when a square underflows, so one vanishingly small angle would break others' searches. */
const flushToZero = (degrees: number): number => (Math.abs(degrees) < 1e-12 ? 0 : degrees);

export const Latitude = z.number(LATITUDE).min(-90, LATITUDE).max(90, LATITUDE).overwrite(flushToZero);
export const Longitude = z.number(LONGITUDE).min(-180, LONGITUDE).max(180, LONGITUDE).overwrite(flushToZero);
export const Point = z.object({ lat: Latitude, lng: Longitude });
export type Point = z.infer<typeof Point>;

export function wholeNumber({ min, max }: Range, message: string): z.ZodInt {
  return z.int(message).min(min, message).max(max, message);
}

/** A number in a query string. Unlike `z.coerce`, it does not read an empty value as zero. */
export function queryNumber<S extends z.ZodType<number, number>>(schema: S) {
  return z.union([z.number(), z.string().trim().min(1, 'Give a number').transform(Number)]).pipe(schema);
}

/** A filter in a query string, where `?name=` means the same as leaving it out. */
export function optionalQuery<S extends z.ZodType>(schema: S) {
  return z.preprocess((value: z.input<S> | '' | undefined) => (value === '' ? undefined : value), schema.optional());
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const MAX_BODY_BYTES = 64 * 1024;
