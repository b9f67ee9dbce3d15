import { z } from 'zod';
import { READS } from '../core/rates';
import type { Refusals, Route } from '../core/route';

/**
 * A change may carry the header `Intent: <subject> <number>`. The server applies it only if the number is higher than
 * any that this session has used for the subject, so a repeat or a late request changes nothing.
 */
export const INTENT_HEADER = 'intent';

/** The server remembers at least this many subjects of a session: those with the highest numbers. */
export const KEPT_SUBJECTS = 1000;

export const IntentMark = z.object({
  subject: z.string().regex(/^[\w:.-]{1,200}$/, 'Name a subject in letters, digits and _:.-'),
  number: z.int('Give a whole number').positive('Give a whole number'),
});
export type IntentMark = z.infer<typeof IntentMark>;

export const intentRefusals = {
  already_done: [409, 'This was already done'],
  intent_outdated: [409, 'This request came too late. Try again'],
} as const satisfies Refusals;

export const intentRoutes = {
  settleIntent: {
    method: 'POST',
    path: '/me/intents/settle',
    access: 'account',
    rate: READS,
    summary: 'Whether the change with this `Intent` header was applied. If it was not, it never will be',
    body: IntentMark,
    response: z.object({ done: z.boolean() }),
  },
} as const satisfies Record<string, Route>;
