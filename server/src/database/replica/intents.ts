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

export async function keepLatestIntents(db: Db, perSession: number): Promise<void> {
  await sql`
    delete from intents where (session_id, subject) in (
      select session_id, subject from (select session_id from intents group by 1 having count(*) > ${perSession}) crowded,
        lateral (select subject from intents where session_id = crowded.session_id order by number desc offset ${perSession}) oldest
    )`.execute(db);
}
