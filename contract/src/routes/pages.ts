import { z } from 'zod';
import { PUBLIC_READS } from '../core/rates';
import type { Route } from '../core/route';

/** The links that open the app on a phone. A `*` stands for the rest of the path. */
export const APP_LINK_PATHS = ['/app/auth/link', '/app/link', '/app/activity/*', '/app/notices'] as const;

const open = { method: 'GET', access: 'public', rate: PUBLIC_READS } as const;
const page = { ...open, produces: 'text/html; charset=utf-8' } as const;

export const pageRoutes = {
  termsPage: { ...page, path: '/terms', summary: 'The terms of use' },
  privacyPage: { ...page, path: '/privacy', summary: 'The privacy policy' },
  supportPage: { ...page, path: '/support', summary: 'Help, and how to reach the operator' },
  deleteAccountPage: { ...page, path: '/delete-account', summary: 'How to delete an account' },
  appleAppLinks: {
    ...open,
    path: '/.well-known/apple-app-site-association',
    summary: 'Tells iOS which links open the app',
    response: z.object({
      applinks: z.object({
        details: z.array(z.object({ appIDs: z.array(z.string()), components: z.array(z.object({ '/': z.string() })) })),
      }),
    }),
  },
  androidAppLinks: {
    ...open,
    path: '/.well-known/assetlinks.json',
    summary: 'Tells Android which app may open this server’s links',
    response: z.array(
      z.object({
        relation: z.array(z.string()),
        target: z.object({
          namespace: z.string(),
          package_name: z.string(),
          sha256_cert_fingerprints: z.array(z.string()),
        }),
      }),
    ),
  },
} as const satisfies Record<string, Route>;
