import { SECOND } from '@tds/contract';

const FIRST_WAIT = SECOND;
const LONGEST_WAIT = 15 * SECOND;

export interface Backoff {
  /** Runs the work after a wait that doubles each time, and is at least `retryAfter` seconds. */
  later(retryAfter?: number): void;
  reset(): void;
}

/** The waits are spread out, since a server that was away has turned everybody away at once. */
export function createBackoff(work: () => void): Backoff {
  let wait = FIRST_WAIT;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    later(retryAfter = 0) {
      clearTimeout(timer);
      timer = setTimeout(work, Math.min(retryAfter, 3600) * SECOND + wait * (0.5 + Math.random() / 2));
      wait = Math.min(2 * wait, LONGEST_WAIT);
    },
    reset() {
      clearTimeout(timer);
      wait = FIRST_WAIT;
    },
  };
}
