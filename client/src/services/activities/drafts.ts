import { Audience } from '@tds/contract';
import { z } from 'zod';
import { Draft } from '@/utils/draft-shape';
import { defineStore } from '../storage/stores';
import { ACTIVITY_DEFAULTS } from '../storage/release-defaults';

export const DRAFT = defineStore({
  name: 'activity-draft',
  version: 1,
  schema: z.object({ draft: Draft.nullable() }),
  initial: { draft: null },
  unsent: true,
  upgrade(state) {
    const { draft } = state as { draft: { editing?: object; placeLabel: string | null } | null };
    const editing = draft?.editing && { ...ACTIVITY_DEFAULTS, ...draft.editing, ownLabel: draft.placeLabel !== null };
    return { draft: draft && { ...draft, editing } };
  },
});

/** The host's last choice, with which each new draft starts. */
export const LAST_AUDIENCE = defineStore<{ audience: Audience }>({
  name: 'last-audience',
  version: 0,
  schema: z.object({ audience: Audience }),
  initial: { audience: 'anyone' },
});
