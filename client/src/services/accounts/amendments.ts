import type { Me } from '@tds/contract';
import type { Amendment } from '../replica/replica';

/** Answers and pushes arrive in either order, so the higher revision stands. */
export function withMe(me: Me): Amendment {
  return (replica) => (me.revision > replica.me.revision ? { ...replica, me } : replica);
}
