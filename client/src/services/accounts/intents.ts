import { MeChanges, ProfileFields, type Me } from '@tds/contract';
import { z } from 'zod';
import { i18next } from '@/locales';
import { defineIntent } from '../intents/intent';
import type { Core } from '../session/core';
import { withMe } from './amendments';

const { t } = i18next;
const Nothing = z.object({});

export function applyMe({ replica }: Core, me: Me | undefined): void {
  if (me) replica.amend(withMe(me));
}

export const accountIntents = {
  saveProfile: defineIntent({
    input: ProfileFields.extend({ isFirst: z.boolean() }).partial(),
    subject: () => 'profile',
    protects: false,
    send: (api, { isFirst, ...body }) => api.updateMe({ body }),
    apply: applyMe,
    name: () => t('intents.names.saveProfile'),
    // The first profile leads on to the next step, whose heading a toast would cover.
    news: ({ isFirst }) => (isFirst ? null : t('account.saved')),
  }),
  /** A null address removes it. */
  setPhoto: defineIntent({
    input: z.object({ uri: z.string().nullable() }),
    subject: () => 'photo',
    protects: ({ uri }) => uri === null,
    async send(api, { uri }, { device }) {
      if (uri === null) return api.removePhoto();
      const body = new FormData();
      body.append('photo', await device.fileAt(uri));
      return api.setPhoto({ body });
    },
    apply: applyMe,
    name: () => t('intents.names.setPhoto'),
  }),
  changeSettings: defineIntent({
    input: MeChanges.pick({ units: true, notifications: true, mailNotices: true }),
    subject: () => 'settings',
    // They show the driver to nobody, and a switch that sprang back on a weak signal would only annoy.
    protects: true,
    send: (api, body) => api.updateMe({ body }),
    apply: applyMe,
  }),
  signOutOthers: defineIntent({
    input: Nothing,
    subject: () => 'sessions',
    protects: true,
    send: (api) => api.signOutOthers(),
    name: () => t('account.signOutOthers'),
    news: () => t('account.signedOutOthers'),
  }),
  deleteAccount: defineIntent({
    input: Nothing,
    subject: () => 'account',
    protects: false,
    send: (api) => api.deleteAccount(),
    name: () => t('safety.deletion.title'),
  }),
};
