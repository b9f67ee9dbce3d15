import { z } from 'zod';
import { i18next } from '@/locales';
import { defineIntent } from '../intents/intent';

const { t } = i18next;

export const linkIntents = {
  /** An activity's link, or without an id the driver's own. */
  revokeLink: defineIntent({
    input: z.object({ id: z.string().optional() }),
    subject: ({ id = 'me' }) => `link:${id}`,
    protects: true,
    send: (api, { id }) => (id ? api.revokeActivityLink({ params: { id } }) : api.revokeMyLink()),
    // Reset, and not refreshed, so that the dead link leaves the screen even if no new one can be fetched.
    apply: ({ queries }, _, { id }) =>
      void queries.client.resetQueries({ queryKey: [id ? 'shareActivity' : 'shareMe'] }),
    name: () => t('links.revoke'),
    news: () => t('links.revoked'),
  }),
};
