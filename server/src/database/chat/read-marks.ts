import type { ReadMark } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import { INPUTS } from '../engine/shared-reads';
import { openTo } from './conversations';
import { sharedStatement, type Attempt, type LockWait } from './shared-statements';

type Mark = ReadMark & { userId: string };

interface Marked extends Attempt {
  /** Where the mark has moved to, or null if it was there already. It never moves back, nor past the last message. */
  readSeq: number | null;
}

const allowed = sql`
  select place, "conversationId", "userId", least(seq, last_seq) as seq, read_seq
  from json_to_recordset(${INPUTS}) as mark(place int, "conversationId" text, "userId" text collate "C", seq int)
  cross join lateral (
    select c.last_seq, member.read_seq ${openTo(sql`mark."userId"`)} and c.id = mark."conversationId" offset 0) chat`;

function held(locked: LockWait): RawBuilder<unknown> {
  return sql`
    select allowed.* from allowed cross join lateral (
      select from conversation_members
      where allowed.seq > allowed.read_seq and conversation_id = "conversationId" and user_id = "userId"
      for no key update ${locked}) member`;
}

/** The rows are held, so this always becomes an update, which unlike a join can only go by the index. */
const moved = sql`
  insert into conversation_members as member (conversation_id, user_id, read_seq)
  select "conversationId", "userId", max(seq) from held group by 1, 2
  on conflict (conversation_id, user_id) do update set read_seq = greatest(member.read_seq, excluded.read_seq)`;

/** Gives nothing if the driver may not read the conversation. */
export const advanceReadMark = sharedStatement<Mark, Marked>(
  (locked) => sql`
    with allowed as materialized (${allowed}), held as (${held(locked)}), moved as (${moved})
    select place, held.seq as read_seq, allowed.seq > allowed.read_seq and held.seq is null as must_repeat
    from allowed left join held using (place)`,
);
