import { z } from 'zod';
import { PUBLIC_READS, READS, type Rate } from '../core/rates';
import type { Route } from '../core/route';
import { ById, HOUR } from '../core/values';
import { Activity, ActivityDetail } from './activity-shapes';
import { NameCard } from './people';

/** A link is the server's address, this, and the key. Browsers send no fragment, so the key reaches no log. */
export const LINK_PREFIX = '/app/link#key=';

const NOT_A_KEY = 'This link is not complete. Ask for it again';
export const LinkKey = z
  .string(NOT_A_KEY)
  .trim()
  .regex(/^[\w-]{1,128}$/, NOT_A_KEY);
const ByKey = z.object({ key: LinkKey });

export const SharedLink = z.object({ url: z.string(), key: z.string() });
export type SharedLink = z.infer<typeof SharedLink>;

/** What and when, and never where or who. */
export const LinkPreview = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('activity'),
    activityId: z.string(),
    ...Activity.pick({ title: true, category: true, startAt: true, timeZone: true }).shape,
  }),
  z.object({ kind: z.literal('driver') }),
]);
export type LinkPreview = z.infer<typeof LinkPreview>;

export const OpenedLink = z.union([z.object({ activity: ActivityDetail }), z.object({ driver: NameCard })]);
export type OpenedLink = z.infer<typeof OpenedLink>;

const SHARES: Rate = { name: 'link-shares', count: 600, perMs: HOUR };
const REVOCATIONS: Rate = { name: 'link-revocations', count: 600, perMs: HOUR };
const sharing = { method: 'POST', access: 'driver', rate: SHARES, response: SharedLink } as const;
const revoking = { method: 'DELETE', access: 'driver', rate: REVOCATIONS } as const;

export const linkRoutes = {
  shareActivity: {
    ...sharing,
    path: '/activities/:id/link',
    params: ById,
    summary: "An activity's link, which stays the same until it is revoked",
  },
  revokeActivityLink: {
    ...revoking,
    path: '/activities/:id/link',
    params: ById,
    summary: 'Revoke the link (host only)',
  },
  shareMe: {
    ...sharing,
    path: '/me/link',
    summary: 'Your own link, with which a driver can send you a friend request',
  },
  revokeMyLink: { ...revoking, path: '/me/link', summary: 'Revoke your own link' },
  previewLink: {
    method: 'POST',
    path: '/links/preview',
    access: 'public',
    rate: PUBLIC_READS,
    summary: 'What a link leads to, without a place or a name',
    body: ByKey,
    response: LinkPreview,
  },
  openLink: {
    method: 'POST',
    path: '/links/open',
    access: 'driver',
    rate: READS,
    summary: 'The activity or driver of a link. Opening it joins nothing',
    body: ByKey,
    response: OpenedLink,
  },
} as const satisfies Record<string, Route>;
