import type { IntentMark } from '@tds/contract';
import { sql } from 'kysely';
import type { Db } from '../db';

/** Gives false, and changes nothing, unless the number is the session's highest yet for the subject. */
export async function claimIntent(db: Db, sessionId: string, mark: IntentMark, applied: boolean): Promise<boolean> {
  const { rows } = await sql`
    insert into intents (session_id, subject, number, applied)
    select id, ${mark.subject}, ${mark.number}, ${applied} from sessions where id = ${sessionId} for key share
    on conflict (session_id, subject) do update set (number, applied) = (excluded.number, excluded.applied)
      where intents.number < excluded.number
    returning number`.execute(db);
  return rows.length > 0;
}

export async function wasApplied(db: Db, sessionId: string, mark: IntentMark): Promise<boolean> {
  const latest = db.selectFrom('intents').select('applied');
  return (await latest.where((eb) => eb.and({ sessionId, ...mark })).executeTakeFirst())?.applied === true;
}
