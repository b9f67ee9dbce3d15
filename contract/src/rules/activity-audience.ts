import { z } from 'zod';

/** Widest first. */
export const AUDIENCES = ['anyone', 'ask', 'friends'] as const;
export const Audience = z.enum(AUDIENCES, 'Choose who can join');
export type Audience = z.infer<typeof Audience>;

/** How much of an activity a viewer gets. An `outline` names nobody, and its viewer must ask to join. */
export type Sight = 'whole' | 'outline' | 'nothing';

/** A stranger is not a participant or a friend of the host, and has no invitation or link. */
export const STRANGERS_SEE: Record<Audience, Sight> = { anyone: 'whole', ask: 'outline', friends: 'nothing' };

export function narrowsAudience(from: Audience, to: Audience): boolean {
  return AUDIENCES.indexOf(to) > AUDIENCES.indexOf(from);
}

/** Who may give out the link and invite: guests too, where strangers can join anyway. */
export function mayShare(activity: { audience: Audience; joined: boolean; hosting: boolean }): boolean {
  return activity.hosting || (activity.joined && STRANGERS_SEE[activity.audience] === 'whole');
}
