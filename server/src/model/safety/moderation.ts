import type { NamedDriver, ReportTarget, Ruling, Verdict } from '@tds/contract';
import { findLinkedUserIds } from '../../database/accounts/identities';
import { lockUser, replacePhoto } from '../../database/accounts/users';
import { addModerationAction, deleteMessage } from '../../database/safety/moderation';
import { findReport, lockTarget, recordVerdict, type StoredReport } from '../../database/safety/reports';
import { findSuspended } from '../../database/safety/suspensions';
import { Refusal } from '../../utils/refusal';
import { newId } from '../../utils/secrets';
import { changeUser, type Driver } from '../accounts/account';
import { removeActivity } from '../activities/departures';
import { leaveNotice } from '../notices/notices';
import { transaction, type World } from '../world';
import { tellReaders } from './announcing';
import { keepGroupReportable } from './closed-chats';
import { announceRuling } from './moderators';
import { rememberRemovedBio } from './removed-bios';
import { restoreDriver, suspendDriver } from './suspension';

const REMOVERS: Record<ReportTarget, (world: World, report: StoredReport) => Promise<void>> = {
  async activity(world, { targetId, authorId }) {
    await keepGroupReportable(world, { id: targetId });
    await removeActivity(world, targetId);
    await leaveNotice(world, [authorId], { kind: 'content_removed', content: 'activity', activityId: targetId });
  },
  async user(world, { authorId }) {
    const { bio, photoId } = await lockUser(world.db, authorId);
    await rememberRemovedBio(world, authorId, bio);
    await changeUser(world, authorId, { bio: '', photoId: null });
    await replacePhoto(world.db, authorId);
    if (bio || photoId) await leaveNotice(world, [authorId], { kind: 'content_removed', content: 'profile' });
  },
  async message(world, { targetId, authorId }) {
    tellReaders(world, await deleteMessage(world.db, targetId, authorId));
    await leaveNotice(world, [authorId], { kind: 'content_removed', content: 'message' });
  },
};

/** Remove and Suspend can follow each other, in either order. */
function takesVerdict({ state, verdicts }: StoredReport, verdict: Verdict): boolean {
  return state === 'open' || (state === 'actioned' && verdict !== 'dismiss' && !verdicts.includes(verdict));
}

async function lockReport(world: World, moderator: Driver, id: string): Promise<StoredReport> {
  const unlocked = await findReport(world.db, { id });
  if (unlocked) await lockTarget(world.db, unlocked);
  const report = await findReport(world.db, { id });
  if (!report) throw new Refusal('not_found');
  if ((await findLinkedUserIds(world.db, moderator.id)).includes(report.authorId)) throw new Refusal('own_account');
  return report;
}

/** Closes every report on the same target, or `only` those. */
export function ruleOnReport(
  world: World,
  moderator: Driver,
  id: string,
  action: Verdict,
  only?: string[],
): Promise<Ruling> {
  return transaction(world, async (world) => {
    const report = await lockReport(world, moderator, id);
    if (!takesVerdict(report, action)) throw new Refusal('report_closed');
    const { targetType, targetId, authorId } = report;
    if (action === 'remove') await REMOVERS[targetType](world, report);
    if (action === 'suspend') await suspendDriver(world, authorId);
    const state = action === 'dismiss' ? 'dismissed' : 'actioned';
    await recordVerdict(world.db, { targetType, targetId }, action, state, only);
    const entry = { action, moderatorId: moderator.id, subjectId: authorId, reportId: id };
    await addModerationAction(world.db, { ...entry, id: newId(), createdAt: world.now() });
    await announceRuling(world, authorId);
    return { id, state, verdicts: [...report.verdicts, action] };
  });
}

export async function listSuspended(world: World): Promise<{ suspended: NamedDriver[] }> {
  return { suspended: await findSuspended(world.db) };
}

export function liftSuspension(world: World, moderator: Driver, userId: string): Promise<{ suspended: NamedDriver[] }> {
  return transaction(world, async (world) => {
    if (!(await restoreDriver(world, userId)).includes(userId)) throw new Refusal('not_found');
    const entry = { action: 'lift', moderatorId: moderator.id, subjectId: userId, reportId: null } as const;
    await addModerationAction(world.db, { ...entry, id: newId(), createdAt: world.now() });
    return listSuspended(world);
  });
}
