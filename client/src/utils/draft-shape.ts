import { ActivityDetail, Audience, Category, Point } from '@tds/contract';
import { z } from 'zod';

/** "Now" and "In 30 min" count from the tap on Publish. The others are a clock time, read wherever the pin is. */
export const Start = z.union([
  z.object({ kind: z.enum(['now', 'soon']), chosenAt: z.number() }),
  z.object({
    kind: z.enum(['tonight', 'picked']),
    clock: z.string(),
    /** Which one is meant on the night when the clocks show this time twice. */
    occurrence: z.int().optional(),
  }),
]);
export type Start = z.infer<typeof Start>;

/** The composer's form. Numbers are kept as typed. */
export const Draft = z.object({
  clientId: z.string(),
  pin: Point,
  /** The pin is where the phone is, so no request may carry it until Publish. */
  fromDot: z.boolean().optional(),
  /** The pin's zone, as last heard from the server. */
  zone: z.string().optional(),
  /** True once the pin has crossed into a zone other than the one in which the start was chosen. */
  crossedZone: z.boolean().optional(),
  category: Category.optional(),
  title: z.string(),
  description: z.string(),
  /** Null while the label follows the pin. */
  placeLabel: z.string().nullable(),
  /** Where the pin was when the label was typed, once it has moved. */
  labelPin: Point.optional(),
  /** The label came with a stop or an exit that was picked, and holds only while the pin stays on it. */
  labelPicked: z.boolean().optional(),
  /** The typed label that a move has cleared. */
  clearedLabel: z.string().optional(),
  start: Start,
  duration: z.string(),
  cap: z.string(),
  audience: Audience.default('anyone'),
  meetingNote: z.string().default(''),
  /** The cancelled activity whose guests this one invites. */
  fromActivityId: z.string().optional(),
  /** The published activity that this draft changes, as last seen. */
  editing: ActivityDetail.optional(),
  /** The activity as it was before another device changed it, until the driver has saved again. */
  overtaken: ActivityDetail.optional(),
});
export type Draft = z.infer<typeof Draft>;
