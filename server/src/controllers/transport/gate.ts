import { SECOND } from '@tds/contract';
import PQueue from 'p-queue';
import { unavailable } from '../../utils/refusal';

export const GATE = { atOnce: 32, mostWaiting: 500, longestWaitMs: 10 * SECOND };

/** What a phone sent just before it lost its signal is still done, unless the server is behind. */
const BEHIND_MS = SECOND / 2;

export type Work<T> = () => Promise<T>;

/** Runs a few pieces of work at once. More wait in a line that is bounded in length and in time, or get a 503. */
export function createGate({ atOnce, mostWaiting, longestWaitMs } = GATE): <T>(work: Work<T>) => Promise<T> {
  const line = new PQueue({ concurrency: atOnce });
  return async (work) => {
    if (line.pending < atOnce) return line.add(work);
    if (line.size >= mostWaiting) throw unavailable();
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(unavailable()), longestWaitMs);
    const start: typeof work = () => {
      clearTimeout(timer);
      return work();
    };
    return line.add(start, { signal: patience.signal });
  };
}

/** Wraps work that is about to wait. It is dropped if its turn comes late and its caller has left by then. */
export function unlessAbandoned<T>(work: Work<T>, hasLeft: () => boolean): Work<T> {
  const arrived = performance.now();
  return () => (hasLeft() && performance.now() - arrived > BEHIND_MS ? Promise.reject(unavailable()) : work());
}
