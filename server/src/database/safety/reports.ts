import { REPORT_HOLDS, type ReportState, type Verdict } from '@tds/contract';
import { sql, type Selectable } from 'kysely';
import type { Db, Tables } from '../db';

export type StoredReport = Selectable<Tables['reports']>;
export type Target = Pick<StoredReport, 'targetType' | 'targetId'>;

/** Held until the transaction ends, by whoever files or rules. A first report has no row to lock yet. */
export async function lockTarget(db: Db, { targetType, targetId }: Target): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`report ${targetType} ${targetId}`}, 0))`.execute(db);
}

export function findReport(db: Db, match: Partial<Omit<StoredReport, 'verdicts'>>): Promise<StoredReport | undefined> {
  return db
    .selectFrom('reports')
    .selectAll()
    .where((where) => where.and(match))
    .orderBy('createdAt')
    .executeTakeFirst();
}

export async function saveReport(db: Db, report: Omit<StoredReport, 'verdicts'>): Promise<void> {
  const { reason, evidence } = report;
  await db
    .insertInto('reports')
    .values(report)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ reason, evidence }))
    .execute();
}

export function findProfileText(db: Db, id: string): Promise<{ displayName: string; bio: string }> {
  return db.selectFrom('users').select(['displayName', 'bio']).where('id', '=', id).executeTakeFirstOrThrow();
}

export async function keepPhotoCopy(db: Db, reportId: string, userId: string): Promise<void> {
  await sql`insert into report_photos (report_id, photo_id, image)
    select ${reportId}, id, large from photos
    where user_id = ${userId} and (select count(*) from report_photos where report_id = ${reportId}) < ${REPORT_HOLDS.photos}
    on conflict do nothing`.execute(db);
}

/** Closes a target's reports, or `only` some, that are open or were closed in the same way, and drops their photos. */
export async function recordVerdict(
  db: Db,
  target: Target,
  verdict: Verdict,
  state: ReportState,
  only?: string[],
): Promise<void> {
  const ruled = db
    .updateTable('reports')
    .set({ state, verdicts: sql`array_append(verdicts, ${verdict})` })
    .where((where) => where.and(target))
    .$if(only !== undefined, (query) => query.where('id', 'in', only!))
    .where('state', 'in', ['open', state])
    .where(sql<boolean>`${verdict} <> all (verdicts)`)
    .returning('id');
  await db
    .with('ruled', () => ruled)
    .deleteFrom('reportPhotos')
    .where('reportId', 'in', (query) => query.selectFrom('ruled').select('id'))
    .execute();
}
