import { NamedDriver } from '@tds/contract';
import { z } from 'zod';
import { i18next } from '@/locales';
import { defineIntent } from '../intents/intent';
import type { Core } from '../session/core';
import { withoutTiesTo } from './amendments';

const { t } = i18next;

export const OfDriver = z.object({ driver: NamedDriver });
type OfDriver = z.infer<typeof OfDriver>;
const OfRequest = OfDriver.extend({ requestId: z.string() });

export const driverSubject = ({ driver }: OfDriver): string => `driver:${driver.id}`;

const parting = {
  subject: driverSubject,
  protects: true,
  apply({ replica, queries }: Core, _: unknown, { driver }: OfDriver) {
    replica.amend(withoutTiesTo(driver.id));
    queries.refresh('getPerson', 'nearby', 'friends');
  },
};

export const friendIntents = {
  addFriend: defineIntent({
    input: OfDriver.extend({ key: z.string().optional() }),
    subject: driverSubject,
    protects: false,
    send: (api, { driver, key }) => api.sendFriendRequest({ body: key ? { key } : { toId: driver.id } }),
    name: ({ driver }) => t('intents.names.addFriend', { name: driver.displayName }),
  }),
  acceptFriend: defineIntent({
    input: OfRequest,
    subject: driverSubject,
    protects: false,
    send: (api, { requestId: id }) => api.acceptFriendRequest({ params: { id } }),
    name: ({ driver }) => t('intents.names.accept', { name: driver.displayName }),
  }),
  declineFriend: defineIntent({
    ...parting,
    input: OfRequest,
    send: (api, { requestId: id }) => api.declineFriendRequest({ params: { id } }),
    name: ({ driver }) => t('intents.names.decline', { name: driver.displayName }),
  }),
  cancelRequest: defineIntent({
    ...parting,
    input: OfRequest,
    send: (api, { requestId: id }) => api.cancelFriendRequest({ params: { id } }),
    name: ({ driver }) => t('intents.names.cancelRequest', { name: driver.displayName }),
  }),
  removeFriend: defineIntent({
    ...parting,
    input: OfDriver,
    send: (api, { driver }) => api.removeFriend({ params: { userId: driver.id } }),
    name: ({ driver }) => t('intents.names.remove', { name: driver.displayName }),
  }),
};
