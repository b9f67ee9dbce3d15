import { z } from 'zod';
import { PUBLIC_READS } from '../core/rates';
import type { Route } from '../core/route';

export const ServerInfo = z.object({
  contactEmail: z.string().nullable(),
  /** True when mail is printed by the server and not sent. */
  localMail: z.boolean(),
  demo: z.boolean(),
  appleSignIn: z.boolean(),
  /** The web client that the app asks Google's ID tokens for. Null when Google sign-in is not offered. */
  googleClientId: z.string().nullable(),
});
export type ServerInfo = z.infer<typeof ServerInfo>;

export const serviceRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    access: 'public',
    rate: PUBLIC_READS,
    summary: 'Whether the server answers, and its database can store',
    response: z.object({ status: z.literal('ok') }),
  },
  serverInfo: {
    method: 'GET',
    path: '/info',
    access: 'public',
    rate: PUBLIC_READS,
    summary: 'What this server offers',
    response: ServerInfo,
  },
} as const satisfies Record<string, Route>;
