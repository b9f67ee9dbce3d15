import { i18next } from '@/locales';
import type { Core } from '../session/core';
import { kindOf, type Outcome, type Pending } from './kinds';

/** Undefined for what the app does by itself. */
export function nameOf(intent: Pending): string | undefined {
  return kindOf(intent).name?.(intent.input);
}

/** The screen that is `watched` shows a refusal in its place, and most changes speak for themselves there. */
export function tellOutcome({ feedback }: Core, intent: Pending, outcome: Outcome, watched: boolean): void {
  const what = nameOf(intent);
  const news = outcome.done && kindOf(intent).news?.(intent.input, outcome.answer as never);
  if (news) feedback.toast(news);
  else if (what && !watched)
    feedback.toast(
      outcome.done
        ? i18next.t('intents.done', { what })
        : i18next.t('intents.refused', { what, reason: outcome.error.message }),
    );
}
