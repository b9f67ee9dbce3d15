import { createHmac } from 'node:crypto';
import type { Proof } from '@tds/contract';
import { findIdentityKey } from '../../database/accounts/identities';
import type { World } from '../world';

const GMAIL = ['gmail.com', 'googlemail.com'];

/** `subject` is an address, or the id that Apple or Google has for a person. */
export async function identityHash(world: World, provider: Proof['provider'], subject: string): Promise<string> {
  return createHmac('sha256', await findIdentityKey(world.db))
    .update(`${provider} ${subject}`)
    .digest('base64url');
}

/**
 * An address, then without its "+tag", then without the dots that Gmail ignores. Each is an identity, since all that may
 * be left of an erased account is the hash of one. They tie accounts together, and never decide who signs in.
 */
export function mailboxSpellings(email: string): string[] {
  const [tagged = '', domain = ''] = email.split('@');
  const name = tagged.replace(/(?<=.)\+.*/, '');
  const undotted = GMAIL.includes(domain) ? [`${name.replaceAll('.', '')}@${GMAIL[0]}`] : [];
  return [...new Set([email, `${name}@${domain}`, ...undotted])];
}
