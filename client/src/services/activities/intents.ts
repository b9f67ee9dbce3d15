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
    send: (api, { draft: { clientId, fromActivityId }, fields }) =>
      api.publishActivity({ body: { ...fields, clientId, fromActivityId } }),
    recall: (api, { draft: { clientId } }) => api.getPublication({ params: { clientId } }),
    apply,
    name: ({ fields }) => t('intents.names.publish', { title: fields.title }),
    news(_, activity) {
      if (!activity || !isOpenState(activity.state)) return t('activity.publishedAndOver');
      return t(activity.audience === 'friends' ? 'activity.publishedToFriends' : 'activity.published');
    },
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
    input: Named.extend({ asking: z.boolean().optional() }),
    protects: false,
    send: (api, { id }) => api.joinActivity({ params: { id }, body: {} }),
    name: ({ title, asking }) => t(asking ? 'activity.asking' : 'intents.names.join', { title }),
  }),
  leave: defineIntent({
    ...onActivity,
    input: Named,
    protects: true,
    send: (api, { id }) => api.leaveActivity({ params: { id } }),
    apply(core, left) {
      apply(core, left);
      // One for friends may be closed to this driver from now on.
      if (left?.audience === 'friends') core.queries.refresh('getActivity');
    },
    name: ({ title }) => t('intents.names.leave', { title }),
  }),
  acceptAsker: defineIntent({
    ...onGuest,
    protects: false,
    send: (api, { id, guest }) => api.acceptAsker({ params: { id, userId: guest.id } }),
    name: ({ guest }) => t('intents.names.accept', { name: guest.displayName }),
  }),
  declineAsker: defineIntent({
    ...onGuest,
    protects: true,
    send: (api, { id, guest }) => api.declineAsker({ params: { id, userId: guest.id } }),
    name: ({ guest }) => t('intents.names.decline', { name: guest.displayName }),
  }),
  inviteFriends: defineIntent({
    input: Named.extend({ userIds: z.array(z.string()) }),
    subject: ({ id }) => `invitations:${id}`,
    protects: false,
    send: (api, { id, userIds }) => api.inviteFriends({ params: { id }, body: { userIds } }),
    apply,
    name: ({ title }) => t('links.inviting', { title }),
    news: ({ userIds }) => t('links.invited', { count: userIds.length }),
  }),
  removeGuest: defineIntent({
    ...onGuest,
    protects: true,
    send: (api, { id, guest }) => api.removeGuest({ params: { id, userId: guest.id } }),
    name: ({ guest }) => t('intents.names.remove', { name: guest.displayName }),
  }),
};
