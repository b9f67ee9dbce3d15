import type { ReadMark } from '@tds/contract';
import { sql } from 'kysely';
import type { Db } from '../db';
import { openTo } from './conversations';
import { sharingStatements, type Attempt, type LockWait } from './shared-statements';

type Mark = ReadMark & { userId: string };

interface Marked extends Attempt {
  /** Where the mark has moved to, or null if it was there already. It never moves back, nor past the last message. */
  readSeq: number | null;
}

async function attempt(db: Db, marks: Mark[], locked: LockWait): Promise<Marked[]> {
  const { rows } = await sql<Marked>`
    with allowed as materialized (
      select place::int, "conversationId", "userId", least(seq, last_seq) as seq, read_seq
      from rows from (json_to_recordset(${JSON.stringify(marks)}::text::json)
        as ("conversationId" text, "userId" text collate "C", seq int)) with ordinality as mark("conversationId", "userId", seq, place)
      cross join lateral (
        select c.last_seq, member.read_seq ${openTo(sql`mark."userId"`)} and c.id = mark."conversationId" offset 0) chat
    ), held as (
      select allowed.* from allowed cross join lateral (
        select from conversation_members where allowed.seq > allowed.read_seq
          and conversation_id = "conversationId" and user_id = "userId"
        for no key update ${locked}) member
    ), moved as (
      insert into conversation_members as member (conversation_id, user_id, read_seq)
      select "conversationId", "userId", max(seq) from held group by 1, 2
      on conflict (conversation_id, user_id) do update set read_seq = greatest(member.read_seq, excluded.read_seq)
    )
    select place, held.seq as read_seq, allowed.seq > allowed.read_seq and held.seq is null as must_repeat
    from allowed left join held using (place)`.execute(db);
  return rows;
}

/**
 * Gives nothing if the driver may not read the conversation. Each row that the statement writes is one that it holds,
 * so its insert always becomes an update, which unlike a join can only go by the index.
 */
export const advanceReadMark = sharingStatements(attempt);
