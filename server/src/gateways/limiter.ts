import { SECOND } from '@tds/contract';
import { BurstyRateLimiter, RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from '../utils/refusal';

interface Allowance {
  count: number;
  perMs: number;
}

/** Declare each limit once, as a constant beside the rule that it guards. `burst` is spent once `count` is used up. */
export interface RateLimit extends Allowance {
  burst?: Allowance;
}

/** Counts one use by `key`, and refuses with `too_fast` past the limit. */
export type Limiter = (limit: RateLimit, key: string) => Promise<void>;

function counterFor({ count, perMs, burst }: RateLimit): RateLimiterMemory | BurstyRateLimiter {
  const steady = new RateLimiterMemory({ points: count, duration: perMs / SECOND });
  return burst ? new BurstyRateLimiter(steady, counterFor(burst) as RateLimiterMemory) : steady;
}

export function createLimiter(): Limiter {
  const counters = new Map<RateLimit, ReturnType<typeof counterFor>>();
  return async (limit, key) => {
    const counter = counters.get(limit) ?? counterFor(limit);
    counters.set(limit, counter);
    try {
      await counter.consume(key);
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      throw new Refusal('too_fast', { retryAfter: Math.max(1, Math.ceil(outcome.msBeforeNext / SECOND)) });
    }
  };
}
