import { Place } from '@tds/contract';
import { z } from 'zod';
import { defineStore } from '../storage/stores';

const MOST_RECENT = 6;

export const MAP_MEMORY = defineStore({
  name: 'map',
  version: 1,
  schema: z.object({ recent: z.array(Place) }),
  initial: { recent: [] },
});

/** Two stops may share a label. */
export const placeKey = ({ label, lat, lng }: Place): string => `${label} ${lat} ${lng}`;

export function withRecent(recent: Place[], { insteadOf: _, ...place }: Place): Place[] {
  return [place, ...recent.filter((other) => placeKey(other) !== placeKey(place))].slice(0, MOST_RECENT);
}
