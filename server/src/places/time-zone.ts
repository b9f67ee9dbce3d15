import type { Point } from '@tds/contract';
// The default data set merges zones that have agreed since 1970, and so calls Oslo "Europe/Berlin".
import { find } from 'geo-tz/all';

/** An IANA name. At sea it is one of the `Etc/GMT` zones. */
export function timeZoneAt({ lat, lng }: Point): string {
  return find(lat, lng)[0] ?? 'UTC';
}
