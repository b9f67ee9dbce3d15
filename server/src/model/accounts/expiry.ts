import { DAY } from '@tds/contract';
import type { World } from '../world';

/**
 * A time at least `ago` in the past, even if the clock is a day ahead. Queries refuse what has expired, and a job deletes
 * it only by this time, so that one start with a wrong clock destroys nothing.
 */
export function surelyPast(world: World, ago = 0): Date {
  return new Date(world.now().getTime() - ago - DAY);
}
