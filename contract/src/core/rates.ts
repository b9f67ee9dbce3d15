import { HOUR, MINUTE } from './values';

export interface Allowance {
  count: number;
  perMs: number;
}

/** How often one account may call a route or send an event. A public route counts by IP address. */
export interface Rate extends Allowance {
  /** Rates of one name share one count. */
  name: string;
  /** Spent once `count` is used up. */
  burst?: Allowance;
  /** What the driver is told, ahead of how long to wait. */
  reason?: string;
}

/** A map is fetched in cells, and a phone catches up after most pushes. */
export const READS: Rate = { name: 'reads', count: 1200, perMs: MINUTE };
export const WRITES: Rate = { name: 'writes', count: 60, perMs: MINUTE, burst: { count: 300, perMs: HOUR } };
export const CONNECTS: Rate = { name: 'connects', count: 300, perMs: MINUTE };

/** A request is crowded when its account already has this many of the same rate under way. */
export const CROWDED_FROM = 16;
/** A view of the map makes a few crowded requests, and a loop makes nothing else. */
export const CROWDED_REQUESTS: Rate = { name: 'crowded', count: 150, perMs: MINUTE / 4 };

/** A whole truck stop shares one IP address. */
export const PUBLIC_READS: Rate = { name: 'public-reads', count: 12_000, perMs: MINUTE };
