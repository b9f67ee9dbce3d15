import { z } from 'zod';
import { Draft } from '@/utils/draft-shape';
import { defineStore } from '../storage/stores';
import { ACTIVITY_DEFAULTS } from '../storage/release-defaults';

export const DRAFT = defineStore({
  name: 'activity-draft',
  version: 1,
  schema: z.object({ draft: Draft.nullable() }),
  initial: { draft: null },
  upgrade(state) {
    const { draft } = state as { draft: { editing?: object; placeLabel: string | null } | null };
    const editing = draft?.editing && { ...ACTIVITY_DEFAULTS, ...draft.editing, ownLabel: draft.placeLabel !== null };
    return { draft: draft && { ...draft, editing } };
  },
});

/** Whether the driver has hosted or joined before, having been told that it shows their name at the pin. */
export const DISCLOSED = defineStore({
  name: 'activity-disclosed',
  version: 0,
  schema: z.object({ hosting: z.boolean(), joining: z.boolean() }),
  initial: { hosting: false, joining: false },
});
