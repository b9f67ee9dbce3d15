import type { z } from 'zod';
import { accountIntents } from '../accounts/intents';
import { activityIntents } from '../activities/intents';
import type { ApiError } from '../connection/api-error';
import { friendIntents } from '../friends/intents';
import { linkIntents } from '../links/intents';
import { locationIntents } from '../location/intents';
import { noticeIntents } from '../notices/intents';
import { planIntents } from '../plans/intents';
import { safetyIntents } from '../safety/intents';
import type { IntentKind } from './intent';

export const INTENTS = {
  ...accountIntents,
  ...activityIntents,
  ...friendIntents,
  ...linkIntents,
  ...locationIntents,
  ...noticeIntents,
  ...planIntents,
  ...safetyIntents,
};

export type IntentName = keyof typeof INTENTS;
export type InputOf<N extends IntentName> = z.output<(typeof INTENTS)[N]['input']>;
export type AnswerOf<N extends IntentName> = Awaited<ReturnType<(typeof INTENTS)[N]['send']>>;

/** An intent whose outcome is not known yet. */
export interface Pending<N extends IntentName = IntentName> {
  kind: N;
  input: InputOf<N>;
  subject: string;
  /** Rises with each intent of this device, and is about the time of the tap. */
  number: number;
  /** `checking`: it may or may not have been done. `waiting`: it goes by itself once there is a signal. */
  phase: 'sending' | 'checking' | 'waiting';
}

/** The answer of a change that was done may have been lost. */
export type Outcome<N extends IntentName = IntentName> =
  { done: true; answer?: AnswerOf<N> } | { done: false; error: ApiError };

export function kindOf({ kind }: Pick<Pending, 'kind'>): IntentKind<unknown, never> {
  return INTENTS[kind] as IntentKind<unknown, unknown> as IntentKind<unknown, never>;
}
