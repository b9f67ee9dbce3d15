import { z } from 'zod';
import type { Refusals } from './route';

/** Every error, over HTTP and on the socket. `fields` maps a field's name to what is wrong with it. */
export const Problem = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** With `too_fast` and `unavailable`: the seconds to wait, as in the `Retry-After` header. */
  retryAfter: z.int().optional(),
});
export type Problem = z.infer<typeof Problem>;

export const generalRefusals = {
  invalid_input: [400, 'Check what you entered'],
  not_signed_in: [401, 'Sign in to continue'],
  suspended: [403, 'Your account is suspended'],
  profile_incomplete: [403, 'Finish your profile first'],
  not_moderator: [403, 'Only moderators can do this'],
  not_found: [404, 'Not found'],
  too_large: [413, 'That is too large to send'],
  too_fast: [429, 'Too many tries. Wait a moment, then try again'],
  internal: [500, 'Something went wrong on our side. Try again'],
  unavailable: [503, 'The service is unavailable for a moment. Try again'],
} as const satisfies Refusals;

/** The first complaint about each field. One about the input as a whole is filed under `whole`. */
export function fieldErrors(error: z.ZodError, whole = 'body'): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const issue of error.issues) fields[String(issue.path[0] ?? whole)] ??= issue.message;
  return fields;
}
