import type { NamedDriver, Report, ReportTarget, Ruling, Verdict } from '@tds/contract';
import { addModerationAction, deleteMessage } from '../../database/safety/moderation';
import { findOpenReports, lockReport, setReportState } from '../../database/safety/reports';
import { changeStatus, deleteSuspensions, findSuspended } from '../../database/safety/suspensions';
import { replacePhoto, updateUser } from '../../database/accounts/users';
import { Refusal } from '../../utils/refusal';
import { newId } from '../../utils/secrets';
import type { Driver } from '../accounts/account';
import { removeActivity } from '../activities/departures';
import { transaction, type World } from '../world';
import { suspendDriver } from './suspension';
import { refreshMessagesOf, tellReaders } from './transcripts';

const REMOVERS: Record<ReportTarget, (world: World, id: string) => Promise<unknown>> = {
  activity: removeActivity,
  async user(world, id) {
    await updateUser(world.db, id, { bio: '', photoId: null });
    await replacePhoto(world.db, id);
  },
  message: async (world, id) => tellReaders(world, await deleteMessage(world.db, id)),
};

export async function listOpenReports(world: World): Promise<{ reports: Report[]; nextCursor: null }> {
  const reports = (await findOpenReports(world.db)).map((row) => ({
    ...row,
    reporter: { id: row.reporterId, displayName: row.reporterName },
    author: { id: row.authorId, displayName: row.authorName },
    createdAt: row.createdAt.toISOString(),
  }));
  return { reports, nextCursor: null };
}

export function ruleOnReport(world: World, moderator: Driver, id: string, action: Verdict): Promise<Ruling> {
  return transaction(world, async (world) => {
    const report = await lockReport(world.db, id);
    if (!report) throw new Refusal('not_found');
    if (report.state !== 'open') throw new Refusal('report_closed');
    if (action === 'remove') await REMOVERS[report.targetType](world, report.targetId);
    if (action === 'suspend') await suspendDriver(world, moderator.id, report.authorId);
    const state = action === 'dismiss' ? 'dismissed' : 'actioned';
    await setReportState(world.db, id, state);
    const entry = { action, moderatorId: moderator.id, subjectId: report.authorId, reportId: id };
    await addModerationAction(world.db, { ...entry, id: newId(), createdAt: world.now() });
    return { id, state, verdicts: [action] };
  });
}

export async function listSuspended(world: World): Promise<{ suspended: NamedDriver[] }> {
  return { suspended: await findSuspended(world.db) };
}

export function liftSuspension(world: World, moderator: Driver, userId: string): Promise<{ suspended: NamedDriver[] }> {
  return transaction(world, async (world) => {
    if (!(await changeStatus(world.db, userId, 'suspended', 'active'))) throw new Refusal('not_found');
    await deleteSuspensions(world.db, userId);
    await refreshMessagesOf(world, userId);
    const entry = { action: 'lift', moderatorId: moderator.id, subjectId: userId, reportId: null } as const;
    await addModerationAction(world.db, { ...entry, id: newId(), createdAt: world.now() });
    return listSuspended(world);
  });
}
