import { KEPT_SUBJECTS, type IntentMark } from '@tds/contract';
import { claimIntent, keepLatestIntents, wasApplied } from '../../database/replica/intents';
import { Refusal } from '../../utils/refusal';
import { digest } from '../../utils/secrets';
import type { Driver } from '../accounts/account';
import { transaction, type World } from '../world';

/** A subject can hold another driver's id, which must not outlive their account. */
function unnamed({ subject, number }: IntentMark): IntentMark {
  return { subject: digest(subject), number };
}

/** The change and the record of it are committed together, so that `settleIntent` is always right. */
export function applyOnce<T>(
  world: World,
  { sessionId }: Driver,
  mark: IntentMark,
  change: (world: World) => Promise<T>,
): Promise<T> {
  return transaction(world, async (world) => {
    if (await claimIntent(world.db, sessionId, unnamed(mark), true)) return change(world);
    throw new Refusal((await wasApplied(world.db, sessionId, unnamed(mark))) ? 'already_done' : 'intent_outdated');
  });
}

/** Waits for the change if it is under way. If it has not arrived, its number is used up. */
export async function settleIntent({ db }: World, { sessionId }: Driver, mark: IntentMark): Promise<boolean> {
  return !(await claimIntent(db, sessionId, unnamed(mark), false)) && wasApplied(db, sessionId, unnamed(mark));
}

export function forgetOldIntents({ db }: World): Promise<void> {
  return keepLatestIntents(db, KEPT_SUBJECTS);
}
