import { setTimeout as sleep } from 'node:timers/promises';
import { CROWDED_FROM, CROWDED_REQUESTS, SECOND, type Route } from '@tds/contract';
import PQueue from 'p-queue';
import type { Limiter } from '../../gateways/limiter';
import { Refusal } from '../../utils/refusal';
import type { Work } from './gate';

/** For each account and rate, so that no other kind of request can hold up one that protects the driver. */
export const SHARE = { atOnce: 2, mostUnderWay: 500 };

export type InTurn = (work: Work<unknown>) => Promise<unknown>;
type WithinShare = (route: Route, driverId: string, answer: (inTurn: InTurn) => Promise<unknown>) => Promise<unknown>;

/**
 * A loop sends its next request as soon as one is refused, so refusals alone would keep the server busy. One by itself
 * goes out at once, and many together take up to a second.
 */
function refusalDelayMs(underWay: number): number {
  return Math.min(SECOND, 5 * underWay ** 2);
}

/** Counts an account's requests against their rate, and keeps it from taking more than its share of the server. */
export function createShares(limit: Limiter): WithinShare {
  const shares = new Map<string, { underWay: number; turns: PQueue }>();
  return async ({ rate, countedByHandler }, driverId, answer) => {
    const key = `${rate.name} ${driverId}`;
    const share = shares.get(key) ?? { underWay: 0, turns: new PQueue({ concurrency: SHARE.atOnce }) };
    if (share.underWay >= SHARE.mostUnderWay) throw new Refusal('too_fast', { retryAfter: 1 });
    shares.set(key, share);
    const crowded = share.underWay++ >= CROWDED_FROM;
    try {
      if (!countedByHandler) {
        if (crowded) await limit(CROWDED_REQUESTS, key);
        await limit(rate, driverId);
      }
      return await answer((work) => share.turns.add(work));
    } catch (error) {
      if (error instanceof Refusal && error.problem.code === 'too_fast') await sleep(refusalDelayMs(share.underWay));
      throw error;
    } finally {
      if (--share.underWay === 0) shares.delete(key);
    }
  };
}
