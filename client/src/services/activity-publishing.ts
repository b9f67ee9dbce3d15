import type { ActivityDetail, ActivityFields } from '@tds/contract';
import { i18next } from '@/locales';
import { changedFields, editsIn, setsStart, type Draft } from '@/utils/activity-draft';
import { staleness } from '@/utils/activity-start';
import { changeDraft } from './activity-draft';
import { api, ApiError } from './api';
import { confirm } from './feedback';

/** The draft to send, having asked about a start that has gone stale. Null if the driver wants another time. */
export async function withFreshStart(draft: Draft): Promise<Draft | null> {
  const stale = setsStart(draft) && staleness(draft.start, draft.zone, Date.now());
  if (!stale) return draft;
  const { t } = i18next;
  const key = stale === 'old-now' ? 'staleNow' : 'stalePassed';
  const question = {
    title: t(`activity.${key}`),
    message: t(`activity.${key}Why`),
    confirmLabel: t('activity.startNow'),
    cancelLabel: t('activity.changeTime'),
  };
  if (!(await confirm(question))) return null;
  const start = { kind: 'now', chosenAt: Date.now() } as const;
  changeDraft({ start });
  return { ...draft, start };
}

export async function sendDraft(draft: Draft, fields: ActivityFields): Promise<ActivityDetail> {
  const { editing, clientId, unanswered } = draft;
  if (editing) return api.editActivity({ params: { id: editing.id }, body: editsIn(draft, editing, fields) });
  changeDraft({ unanswered: unanswered ?? fields });
  const activity = await api.publishActivity({ body: { ...fields, clientId } }).catch((error: unknown) => {
    if (error instanceof ApiError && error.code !== 'offline') changeDraft({ unanswered });
    throw error;
  });
  // If an earlier attempt did arrive, the server has just answered with that version.
  const changes = unanswered ? changedFields(unanswered, fields) : {};
  return Object.keys(changes).length > 0 ? api.editActivity({ params: { id: activity.id }, body: changes }) : activity;
}
