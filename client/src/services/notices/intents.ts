import { z } from 'zod';
import { defineIntent } from '../intents/intent';

export const noticeIntents = {
  /** Only those that were seen, so that a notice which has come or changed since stays unread. */
  readNotices: defineIntent({
    input: z.object({ seen: z.array(z.object({ id: z.string(), revision: z.int() })) }),
    subject: () => 'notices',
    protects: true,
    send: (api, body) => api.readNotices({ body }),
  }),
};
