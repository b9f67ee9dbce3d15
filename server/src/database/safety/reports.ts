import { type NewReport, type ReportState } from '@tds/contract';
import type { Db, Tables } from '../db';

export type StoredReport = Omit<Tables['reports'], 'verdicts'>;

export async function addReport(db: Db, report: StoredReport): Promise<void> {
  await db.insertInto('reports').values(report).execute();
}

export function findSameOpenReport(
  db: Db,
  report: NewReport & Pick<StoredReport, 'reporterId' | 'evidence'>,
): Promise<{ id: string } | undefined> {
  return db
    .selectFrom('reports')
    .select('id')
    .where((where) => where.and({ ...report, state: 'open' }))
    .executeTakeFirst();
}

export function findOpenReports(db: Db): Promise<(StoredReport & { reporterName: string; authorName: string })[]> {
  return db
    .selectFrom('reports')
    .innerJoin('users as reporter', 'reporter.id', 'reports.reporterId')
    .innerJoin('users as author', 'author.id', 'reports.authorId')
    .selectAll('reports')
    .select(['reporter.displayName as reporterName', 'author.displayName as authorName'])
    .where('reports.state', '=', 'open')
    .orderBy('reports.createdAt')
    .orderBy('reports.id')
    .execute();
}

export function lockReport(db: Db, id: string): Promise<StoredReport | undefined> {
  return db.selectFrom('reports').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

export async function setReportState(db: Db, id: string, state: ReportState): Promise<void> {
  await db.updateTable('reports').set({ state }).where('id', '=', id).execute();
}
