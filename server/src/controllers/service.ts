import { routes } from '@tds/contract';
import { ping } from '../database/users';
import type { Wiring } from './wiring';

export function serviceController({ world, route }: Wiring, demo: boolean): void {
  const { CONTACT_EMAIL, SMTP_URL } = world.settings;
  route(routes.health, () => ping(world.db).then(() => ({ status: 'ok' as const })));
  route(routes.serverInfo, async () => ({
    contactEmail: CONTACT_EMAIL ?? null,
    localMail: !SMTP_URL,
    demo,
    appleSignIn: world.providers.apple !== undefined,
    googleClientId: world.providers.google?.webClientId ?? null,
  }));
}
