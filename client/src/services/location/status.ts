import { exposureAt, type Exposure, type Me } from '@tds/contract';
import type { Pending } from '../intents/kinds';
import { narrows, type VisibilityChange } from './intents';
import { isPaused, type Standing } from './reporter';

export interface PrivacyStatus extends Exposure<string> {
  /**
   * - `hidden`, `unlocated`: nobody can find the driver. Only the server's own word leads here.
   * - `checking`: a change that may have made them easier to find has had no answer.
   * - `stillVisible`: a change that protects them has not gone through.
   * - `elsewhere`: this device sends nothing, but the server holds a point.
   */
  is: 'hidden' | 'unlocated' | 'checking' | 'stillVisible' | 'elsewhere' | 'visible';
  standing: Standing;
  radiusKm: number;
}

export function nobodyCanFind({ is }: PrivacyStatus): boolean {
  return is === 'hidden' || is === 'unlocated';
}

/** Who can find the driver. It never claims more privacy than the server gives. `passed` is `clock.surelyPassed()`. */
export function privacyStatus(me: Me, standing: Standing, pending: Pending[], passed: number): PrivacyStatus {
  const exposure = exposureAt(me, new Date(passed));
  const awaits = (kind: Pending['kind']): boolean => pending.some((intent) => intent.kind === kind);
  const changes = pending.filter(({ kind }) => kind === 'changeVisibility');
  // A change may have arrived before the timer ran out, or may yet arrive after it.
  const widening = changes.filter(({ input }) =>
    [me, { ...me, ...exposure }].some((was) => !narrows(input as VisibilityChange, was)),
  );

  function judge(): PrivacyStatus['is'] {
    if (widening.some(({ phase }) => phase !== 'sending' || exposure.visibility === 'hidden')) return 'checking';
    if (exposure.visibility === 'hidden') return 'hidden';
    if (!me.located) return awaits('reportLocation') ? 'visible' : 'unlocated';
    if (awaits('withdrawLocation') || changes.some(({ phase }) => phase === 'waiting')) return 'stillVisible';
    return isPaused(standing) ? 'elsewhere' : 'visible';
  }

  return { ...exposure, is: judge(), standing, radiusKm: me.radiusKm };
}
