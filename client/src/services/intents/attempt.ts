import { i18next } from '@/locales';
import { ApiError, noConnection } from '../connection/api-error';
import type { Core } from '../session/core';
import { kindOf, type Outcome, type Pending } from './kinds';

export function protects({ replica }: Core, intent: Pending): boolean {
  const [rule, me] = [kindOf(intent).protects, replica.state.getState().held?.me];
  return typeof rule === 'boolean' ? rule : me !== undefined && rule(intent.input, me);
}

function notArrived(): ApiError {
  return new ApiError({ code: 'offline', message: i18next.t('intents.lost') });
}

/** Until the replica shows the change, calling it done would leave the screens saying otherwise. */
async function doneUnheard({ api, replica }: Core, intent: Pending): Promise<Outcome> {
  const answer = await kindOf(intent)
    .recall?.(api, intent.input)
    .catch((error: ApiError) => (error.mayPass ? Promise.reject(error) : undefined));
  if (!(await replica.catchUp())) throw noConnection();
  return { done: true, answer };
}

/** The server also shuts out a request that is still on its way, so "not done" stays true. */
async function settle(core: Core, intent: Pending, signal: AbortSignal, error = notArrived()): Promise<Outcome> {
  const { subject, number } = intent;
  const { done } = await core.api.settleIntent({ body: { subject, number }, signal });
  return done ? doneUnheard(core, intent) : { done: false, error };
}

async function send(core: Core, intent: Pending, signal: AbortSignal): Promise<Outcome> {
  const { api, device, clock, replica } = core;
  try {
    const circumstances = { device, waitedMs: Math.max(0, clock.now() - intent.number) };
    const answer = await kindOf(intent).send(api.with({ signal, intent }), intent.input, circumstances);
    if (!kindOf(intent).apply) await replica.catchUp();
    return { done: true, answer };
  } catch (thrown) {
    const error =
      thrown instanceof ApiError ? thrown : new ApiError({ code: 'invalid_input', message: (thrown as Error).message });
    if (error.code === 'already_done') return doneUnheard(core, intent);
    if (protects(core, intent) ? error.mayPass : error.code === 'offline') throw error;
    // After a fault of the server's, or a refusal of a repeat, only the server can tell.
    return error.leavesDoubt || intent.phase !== 'sending'
      ? settle(core, intent, signal, error)
      : { done: false, error };
  }
}

/** One try at bringing an intent to its outcome. Throws while that stays unknown. */
export async function attempt(core: Core, intent: Pending, signal: AbortSignal): Promise<Outcome> {
  if (intent.phase === 'sending') return send(core, intent, signal);
  // What narrowed the driver's reach at the tap may widen it by now, as when a timer has hidden them since.
  if (typeof kindOf(intent).protects === 'function' && !(await core.replica.catchUp())) throw noConnection();
  return protects(core, intent) ? send(core, intent, signal) : settle(core, intent, signal);
}
