import type { NamedDriver } from '@tds/contract';
import type { Db } from '../db';

function casesOf(db: Db, userIds: string[]) {
  return db
    .selectFrom('suspensions')
    .innerJoin('identities', 'identities.hash', 'suspensions.identityHash')
    .select('suspensions.caseId')
    .where('identities.userId', 'in', userIds);
}

export async function findSuspensionCase(db: Db, userIds: string[]): Promise<string | undefined> {
  return (await casesOf(db, userIds).executeTakeFirst())?.caseId;
}

/** Files every identity of these accounts under one case. */
export async function addSuspensions(db: Db, userIds: string[], caseId: string): Promise<void> {
  await db
    .insertInto('suspensions')
    .columns(['identityHash', 'caseId'])
    .expression(
      db
        .selectFrom('identities')
        .select((eb) => ['hash', eb.val(caseId).as('caseId')])
        .where('userId', 'in', userIds),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteSuspensions(db: Db, userId: string): Promise<void> {
  await db
    .deleteFrom('suspensions')
    .where('caseId', 'in', casesOf(db, [userId]))
    .execute();
}

export function findSuspended(db: Db): Promise<NamedDriver[]> {
  return db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('status', '=', 'suspended')
    .orderBy('displayName')
    .execute();
}
