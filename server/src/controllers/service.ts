import { routes } from '@tds/contract';
import { acceptsWrites } from '../database/engine/health';
import { unavailable } from '../utils/refusal';
import type { Wiring } from './wiring';

export function serviceController({ settings, route }: Wiring, demo: boolean): void {
  const { CONTACT_EMAIL, SMTP_URL } = settings;
  route(routes.health, async ({ world }) => {
    if (!(await acceptsWrites(world.db))) throw unavailable('The disk is full, or the database is read-only');
    return { status: 'ok' as const };
  });
  route(routes.serverInfo, async ({ world }) => ({
    contactEmail: CONTACT_EMAIL ?? null,
    localMail: !SMTP_URL,
    demo,
    appleSignIn: world.providers.apple !== undefined,
    googleClientId: world.providers.google?.webClientId ?? null,
  }));
}
