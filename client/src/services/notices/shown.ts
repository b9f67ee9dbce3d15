import { z } from 'zod';
import { defineStore } from '../storage/stores';

/** The notices of changes that Activity Detail has marked on this phone: each one's id, with its revision. */
export const CHANGES_SHOWN = defineStore<{ shown: Record<string, number> }>({
  name: 'changes-shown',
  version: 0,
  schema: z.object({ shown: z.record(z.string(), z.int()) }),
  initial: { shown: {} },
});
