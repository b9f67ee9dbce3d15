import { HOUR, MINUTE, SECOND, type Allowance, type Rate } from '@tds/contract';
import type { Redis } from 'ioredis';
import { BurstyRateLimiter, RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from '../utils/refusal';
import { digest } from '../utils/secrets';

/** Counts one use by `key`, and refuses with `too_fast` past the limit. */
export type Limiter = (limit: Rate, key: string) => Promise<void>;

type Store = (options: { keyPrefix: string; points: number; duration: number }) => RateLimiterMemory | RateLimiterRedis;

type Counter = Pick<BurstyRateLimiter, 'consume'>;

function counterFor(store: Store, { name, burst, ...steady }: Rate): Counter {
  const counting = (keyPrefix: string, { count, perMs }: Allowance): ReturnType<Store> =>
    store({ keyPrefix, points: count, duration: perMs / SECOND });
  const usual = counting(`limit:${name}`, steady);
  return burst ? new BurstyRateLimiter(usual, counting(`burst:${name}`, burst)) : usual;
}

const WAITS = new Intl.RelativeTimeFormat('en');

function refusalFor({ reason = 'Too many tries' }: Rate, waitMs: number): Refusal {
  const count = (unitMs: number): number => Math.max(1, Math.ceil(waitMs / unitMs));
  const wait =
    waitMs > HOUR
      ? WAITS.format(count(HOUR), 'hour')
      : waitMs > MINUTE
        ? WAITS.format(count(MINUTE), 'minute')
        : 'in a moment';
  return new Refusal('too_fast', { message: `${reason}. Try again ${wait}`, retryAfter: count(SECOND) });
}

function limiterOver(store: Store): Limiter {
  const counters = new Map<string, Counter>();
  return async (limit, key) => {
    const counter = counters.get(limit.name) ?? counterFor(store, limit);
    counters.set(limit.name, counter);
    try {
      await counter.consume(key);
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      throw refusalFor(limit, outcome.msBeforeNext);
    }
  };
}

/** A process always counts for itself as well, so a Redis that is away, or back and empty, lifts no limit. */
export function createLimiter(redis?: Redis): Limiter {
  const own = limiterOver((options) => new RateLimiterMemory(options));
  if (!redis) return own;
  const shared = limiterOver((options) => new RateLimiterRedis({ ...options, storeClient: redis }));
  return async (limit, key) => {
    // A key can be an email address or an IP address.
    await shared(limit, digest(key)).catch((error: unknown) => {
      if (error instanceof Refusal) throw error;
    });
    await own(limit, key);
  };
}
