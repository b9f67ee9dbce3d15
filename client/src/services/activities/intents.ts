import { ActivityEdit, isOpenState, NamedDriver, NewActivity, type ActivityDetail } from '@tds/contract';
import { z } from 'zod';
import { i18next } from '@/locales';
import { Draft } from '@/utils/draft-shape';
import { defineIntent } from '../intents/intent';
import type { Core } from '../session/core';
import { withActivity } from './amendments';

const { t } = i18next;

const Named = z.object({ id: z.string(), title: z.string() });
const OfGuest = z.object({ id: z.string(), guest: NamedDriver });

export const publicationSubject = (clientId: string): string => `publication:${clientId}`;
export const activitySubject = ({ id }: { id: string }): string => `activity:${id}`;

function apply({ replica, queries }: Core, activity: ActivityDetail | undefined): void {
  if (activity) {
    replica.amend(withActivity(activity));
    queries.put('getActivity', { params: { id: activity.id } }, activity);
  } else queries.refresh('getActivity');
  queries.refresh('findActivities');
}

const onActivity = { subject: activitySubject, apply };
const onGuest = {
  input: OfGuest,
  subject: ({ id, guest }: z.infer<typeof OfGuest>) => `guest:${id}:${guest.id}`,
  apply,
};

export const activityIntents = {
  /** `draft` is the form as it was sent. */
  publish: defineIntent({
    input: z.object({ draft: Draft, fields: NewActivity }),
    subject: ({ draft }) => publicationSubject(draft.clientId),
    protects: false,
    send: (api, { draft, fields }) => api.publishActivity({ body: { ...fields, clientId: draft.clientId } }),
    recall: (api, { draft: { clientId } }) => api.getPublication({ params: { clientId } }),
    apply,
    name: ({ fields }) => t('intents.names.publish', { title: fields.title }),
    news: (_, activity) =>
      t(activity && isOpenState(activity.state) ? 'activity.published' : 'activity.publishedAndOver'),
  }),
  /** For a draft that was sent with no intent to ask about. */
  findPublication: defineIntent({
    input: z.object({ clientId: z.string() }),
    subject: ({ clientId }) => publicationSubject(clientId),
    protects: true,
    send: (api, params) => api.getPublication({ params }),
    apply,
  }),
  discardPublication: defineIntent({
    input: z.object({ clientId: z.string(), title: z.string() }),
    subject: ({ clientId }) => publicationSubject(clientId),
    protects: true,
    send: (api, { clientId }) => api.withdrawPublication({ params: { clientId } }),
    apply: (core) => apply(core, undefined),
    name: ({ title }) => t('intents.names.discard', { title }),
  }),
  editActivity: defineIntent({
    ...onActivity,
    input: Named.extend({ changes: ActivityEdit, draft: Draft.optional() }),
    protects: false,
    send: (api, { id, changes }) => api.editActivity({ params: { id }, body: changes }),
    recall: (api, { id }) => api.getActivity({ params: { id } }),
    name: ({ title }) => t('intents.names.edit', { title }),
    news: ({ draft }) => draft && t('activity.saved'),
  }),
  cancelActivity: defineIntent({
    ...onActivity,
    input: Named.extend({ reason: z.string().optional() }),
    protects: true,
    send: (api, { id, reason }) => api.cancelActivity({ params: { id }, body: { reason } }),
    name: ({ title }) => t('intents.names.cancel', { title }),
  }),
  join: defineIntent({
    ...onActivity,
    input: Named.extend({ key: z.string().optional() }),
    protects: false,
    send: (api, { id, key }) => api.joinActivity({ params: { id }, body: { key } }),
    name: ({ title }) => t('intents.names.join', { title }),
  }),
  leave: defineIntent({
    ...onActivity,
    input: Named,
    protects: true,
    send: (api, { id }) => api.leaveActivity({ params: { id } }),
    name: ({ title }) => t('intents.names.leave', { title }),
  }),
  removeGuest: defineIntent({
    ...onGuest,
    protects: true,
    send: (api, { id, guest }) => api.removeGuest({ params: { id, userId: guest.id } }),
    name: ({ guest }) => t('intents.names.remove', { name: guest.displayName }),
  }),
};
