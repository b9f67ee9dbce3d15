import { fillPath, Id, routes, type PageQuery, type Report, type ReportedTarget } from '@tds/contract';
import { z } from 'zod';
import { findLinkedUserIds } from '../../database/accounts/identities';
import { findPhotoCopy, listQueue, listReportsOn, type QueuedReport } from '../../database/safety/queue';
import { pageOf, readCursor } from '../../utils/cursor';
import { Refusal } from '../../utils/refusal';
import type { Driver } from '../accounts/account';
import type { World } from '../world';

const Position = z.tuple([z.int().min(0).max(Date.UTC(9999, 0)), Id]);

function describeReport(world: World, row: QueuedReport): Report {
  const urlOf = (photoId: string): string =>
    world.origin() + fillPath(routes.reportedPhoto.path, { id: row.id, photoId });
  return {
    ...row,
    photoUrls: row.photoIds?.map(urlOf),
    reporter: { id: row.reporterId, displayName: row.reporterName },
    author: { id: row.authorId, displayName: row.authorName },
    createdAt: row.createdAt.toISOString(),
  };
}

async function readPage(
  world: World,
  ownIds: string[],
  onePer: 'report' | 'target',
  { limit, cursor }: PageQuery,
): Promise<{ rows: QueuedReport[]; nextCursor?: string | null }> {
  const rows = await listQueue(world.db, ownIds, onePer, { limit, after: readCursor(Position, cursor) });
  return pageOf(rows, limit, ({ createdAt, id }) => [createdAt.getTime(), id]);
}

export async function listOpenReports(
  world: World,
  moderator: Driver,
  query: PageQuery,
): Promise<{ reports: Report[]; nextCursor?: string | null }> {
  const { rows, nextCursor } = await readPage(world, await findLinkedUserIds(world.db, moderator.id), 'report', query);
  return { reports: rows.map((row) => describeReport(world, row)), nextCursor };
}

export async function listReportedTargets(
  world: World,
  moderator: Driver,
  query: PageQuery,
): Promise<{ targets: ReportedTarget[]; nextCursor?: string | null }> {
  const ownIds = await findLinkedUserIds(world.db, moderator.id);
  const { rows, nextCursor } = await readPage(world, ownIds, 'target', query);
  const targetIds = rows.map(({ targetId }) => targetId);
  const targets = new Map<string, ReportedTarget>();
  for (const row of await listReportsOn(world.db, ownIds, targetIds)) {
    const earlier = targets.get(row.targetId)?.reports ?? [];
    targets.set(row.targetId, { count: row.count, reports: [...earlier, describeReport(world, row)] });
  }
  return { targets: [...targets.values()], nextCursor };
}

export async function openPhotoCopy(world: World, moderator: Driver, id: string, photoId: string): Promise<Uint8Array> {
  const image = await findPhotoCopy(world.db, await findLinkedUserIds(world.db, moderator.id), id, photoId);
  if (!image) throw new Refusal('not_found');
  return image;
}
