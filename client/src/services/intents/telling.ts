import { i18next } from '@/locales';
import type { Core } from '../session/core';
import { kindOf, type Outcome, type Pending } from './kinds';

/** Undefined for what the app does by itself. */
export function nameOf(intent: Pending): string | undefined {
  return kindOf(intent).name?.(intent.input);
}

/** The screen that is `watched` shows a refusal in its place, and most changes speak for themselves there. */
export function tellOutcome({ feedback }: Core, intent: Pending, outcome: Outcome, watched: boolean): void {
  const { t } = i18next;
  const what = watched ? undefined : nameOf(intent);
  if (!outcome.done)
    return feedback.noteRefusal(intent.subject, what && t('intents.refused', { what, reason: outcome.error.message }));
  feedback.noteRefusal(intent.subject);
  const own = kindOf(intent).news?.(intent.input, outcome.answer as never);
  const news = own === undefined ? what && t('intents.done', { what }) : own;
  if (news) feedback.toast(news);
}
