import { routes } from '@tds/contract';
import { ping } from '../database/accounts/users';
import type { Wiring } from './wiring';

export function serviceController({ settings, route }: Wiring, demo: boolean): void {
  const { CONTACT_EMAIL, SMTP_URL } = settings;
  route(routes.health, ({ world }) => ping(world.db).then(() => ({ status: 'ok' as const })));
  route(routes.serverInfo, async ({ world }) => ({
    contactEmail: CONTACT_EMAIL ?? null,
    localMail: !SMTP_URL,
    demo,
    appleSignIn: world.providers.apple !== undefined,
    googleClientId: world.providers.google?.webClientId ?? null,
  }));
}
