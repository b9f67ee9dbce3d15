import type { Point } from '@tds/contract';
// The default data set merges zones that have agreed since 1970, and so calls Oslo "Europe/Berlin".
import { find, setCache } from 'geo-tz/all';

// geo-tz would keep each piece of border that it has read, without limit. Reading one again costs next to nothing.
setCache({ store: { get: () => undefined, set: () => {} } });

/** An IANA name. At sea it is one of the `Etc/GMT` zones. */
export function timeZoneAt({ lat, lng }: Point): string {
  return find(lat, lng)[0] ?? 'UTC';
}
