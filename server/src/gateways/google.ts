import type { Logger } from 'pino';
import type { Settings } from '../config/settings';
import { tokenVerifier, type TokenRules, type TokenVerifier } from './id-tokens';

export interface Google {
  webClientId: string;
  verify: TokenVerifier;
}

export function createGoogle(settings: Settings, keysUrl: string, log: Logger): Google | undefined {
  const [webClientId] = settings.GOOGLE_CLIENT_IDS;
  if (!webClientId) return undefined;
  const rules: TokenRules = {
    keysUrl,
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    audience: settings.GOOGLE_CLIENT_IDS,
    // `hd` marks a Workspace account. Google checked any other address once, and it may have changed hands since.
    hostsMail: (domain, claims) => domain === 'gmail.com' || (claims.email_verified && Boolean(claims.hd)),
  };
  return { webClientId, verify: tokenVerifier(rules, log) };
}
