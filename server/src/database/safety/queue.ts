import { REPORTS_PER_TARGET } from '@tds/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import type { StoredReport } from './reports';

// `ownIds` are a moderator's own accounts. No query gives them a report about one.

export type QueuedReport = StoredReport & { reporterName: string; authorName: string; photoIds: string[] | null };

export interface QueuePage {
  after?: [createdAtMs: number, id: string];
  limit?: number;
}

function queueFor(ownIds: string[]): RawBuilder<unknown> {
  return sql`(select reports.*,
      (select display_name from users where id = reporter_id) as reporter_name,
      (select display_name from users where id = author_id) as author_name,
      (select array_agg(photo_id order by photo_id) from report_photos where report_id = reports.id) as photo_ids
    from reports where state = 'open' and author_id <> all (${ownIds}::text[])) queue`;
}

const FIRST_ON_TARGET = sql`not exists (select from reports earlier where earlier.state = 'open'
  and (earlier.target_id, earlier.target_type) = (queue.target_id, queue.target_type)
  and (earlier.created_at, earlier.id) < (queue.created_at, queue.id))`;

/** Oldest first, with one row more than the limit if there is one. */
export async function listQueue(
  db: Db,
  ownIds: string[],
  onePer: 'report' | 'target',
  { after: [createdAtMs, id] = [0, ''], limit }: QueuePage,
): Promise<QueuedReport[]> {
  const { rows } = await sql<QueuedReport>`select * from ${queueFor(ownIds)}
    where (created_at, id) > (${new Date(createdAtMs)}, ${id}) and ${onePer === 'target' ? FIRST_ON_TARGET : sql`true`}
    order by created_at, id limit ${limit ? limit + 1 : null}`.execute(db);
  return rows;
}

/** The oldest on each target, each with how many that target has. */
export async function listReportsOn(
  db: Db,
  ownIds: string[],
  targetIds: string[],
): Promise<(QueuedReport & { count: number })[]> {
  const { rows } = await sql<QueuedReport & { count: number }>`
    select * from (
      select *, (count(*) over target)::int as count, row_number() over (target order by created_at, id) as place
      from ${queueFor(ownIds)} where target_id = any (${targetIds}::text[])
      window target as (partition by target_type, target_id)
    ) numbered where place <= ${REPORTS_PER_TARGET} order by created_at, id`.execute(db);
  return rows;
}

export async function countReportedTargets(db: Db, ownIds: string[]): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(distinct (target_type, target_id))::int as count from ${queueFor(ownIds)}`.execute(db);
  return rows[0]!.count;
}

export async function findPhotoCopy(
  db: Db,
  ownIds: string[],
  reportId: string,
  photoId: string,
): Promise<Uint8Array | undefined> {
  const { rows } = await sql<{ image: Uint8Array }>`
    select image from ${queueFor(ownIds)} join report_photos on report_id = id
    where id = ${reportId} and photo_id = ${photoId}`.execute(db);
  return rows[0]?.image;
}
