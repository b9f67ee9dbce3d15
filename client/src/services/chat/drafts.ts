import { z } from 'zod';
import { defineStore } from '../storage/stores';

/** What the driver has typed and not sent, by conversation. An undefined value is left out of what is stored. */
export const CHAT_DRAFTS = defineStore<Record<string, string | undefined>>({
  name: 'chat-drafts',
  version: 0,
  schema: z.record(z.string(), z.string()),
  initial: {},
});
