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

export const READS: Rate = { name: 'reads', count: 600, perMs: MINUTE };
export const WRITES: Rate = { name: 'writes', count: 60, perMs: MINUTE, burst: { count: 300, perMs: HOUR } };
/** A whole truck stop shares one IP address. */
export const PUBLIC_READS: Rate = { name: 'public-reads', count: 12_000, perMs: MINUTE };
