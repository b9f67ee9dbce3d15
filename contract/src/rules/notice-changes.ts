import { z } from 'zod';
import { Instant } from '../core/values';

const Spot = z.object({ lat: z.number(), lng: z.number(), label: z.string() });

/** What the host changed, from the value that the guest last knew to the present one. */
export const Change = z.discriminatedUnion('field', [
  z.object({
    field: z.literal('startAt'),
    from: Instant,
    to: Instant,
    /** Minutes east of UTC at the pin, where it was and where it is. */
    fromOffsetMin: z.int(),
    toOffsetMin: z.int(),
  }),
  /** `km` is how far the pin moved. */
  z.object({ field: z.literal('place'), from: Spot, to: Spot, km: z.number() }),
  z.object({ field: z.literal('durationMin'), from: z.int(), to: z.int() }),
  z.object({ field: z.literal('cap'), from: z.int().nullable(), to: z.int().nullable() }),
  z.object({
    field: z.enum(['title', 'description', 'category', 'audience', 'placeLabel']),
    from: z.string(),
    to: z.string(),
  }),
  /** "How to find us" is for participants only, and a notice outlives a participation. */
  z.object({ field: z.literal('meetingNote'), from: z.null(), to: z.null() }),
]);
export type Change = z.infer<typeof Change>;

/** What a sentence calls each field, in the order in which changes are told. */
export const CHANGE_NAMES: Record<Change['field'], string> = {
  startAt: 'the time',
  place: 'the place',
  placeLabel: 'the name of the place',
  durationMin: 'the duration',
  meetingNote: 'how to find the group',
  title: 'the title',
  category: 'the category',
  description: 'the description',
  cap: 'the number of places',
  audience: 'who can join',
};

/** Such as "the time, the place and the title". */
export function nameChanges(changes: Pick<Change, 'field'>[]): string {
  const names = changes.map(({ field }) => CHANGE_NAMES[field]);
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}
