import { Place } from '@tds/contract';
import { z } from 'zod';
import { defineStore } from '../storage/stores';

export const MAP_MEMORY = defineStore({
  name: 'map',
  version: 1,
  schema: z.object({ recent: z.array(Place) }),
  initial: { recent: [] },
});
