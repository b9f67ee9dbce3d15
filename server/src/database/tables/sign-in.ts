import type { Generated } from 'kysely';

export interface SignInTables {
  sessions: { id: string; userId: string; createdAt: Date; usedAt: Date };
  signInMails: { tokenHash: string; email: string; codeHash: string; tries: Generated<number>; expiresAt: Date };
  identities: { hash: string; userId: string };
  identityKey: { secret: string };
  spentNonces: { hash: string; uselessAt: Date };
  appleTokens: { identityHash: string; userId: string; refreshToken: string; revokeAt: Date | null };
}
