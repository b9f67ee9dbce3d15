import { HOUR, type NewReport, type ReportTarget, type Rate } from '@tds/contract';
import { addReport, findSameOpenReport } from '../../database/safety/reports';
import { invalidField, Refusal } from '../../utils/refusal';
import { newId } from '../../utils/secrets';
import type { Driver } from '../accounts/account';
import { openActivity } from '../activities/detail';
import { openMessage } from '../chat/messages';
import { openPerson } from '../people/people';
import type { World } from '../world';
import { findOwnBlock } from './blocks';

const REPORTS_PER_DRIVER: Rate = { name: 'reports', count: 30, perMs: HOUR };

type Witness = (world: World, viewer: Driver, id: string) => Promise<{ authorId: string; texts: string[] }>;

/** Each goes through the reporter's ordinary view of the thing, so what they cannot see is the ordinary 404. */
const WITNESSES: Record<ReportTarget, Witness> = {
  async user(world, viewer, id) {
    const blocked = await findOwnBlock(world, viewer, id);
    if (blocked) return { authorId: id, texts: [blocked.displayName] };
    const { displayName, bio } = await openPerson(world, viewer, id);
    return { authorId: id, texts: [displayName, bio] };
  },
  async activity(world, viewer, id) {
    const { host, title, description } = await openActivity(world, viewer, id);
    if (!host) throw new Refusal('not_found');
    return { authorId: host.id, texts: [title, description] };
  },
  async message(world, viewer, id) {
    const { senderId, body } = await openMessage(world, viewer, id);
    return { authorId: senderId, texts: [body] };
  },
};

/** A repeat of an open report gives the first one's id. */
export async function fileReport(world: World, driver: Driver, given: NewReport): Promise<{ id: string }> {
  await world.limit(REPORTS_PER_DRIVER, driver.id);
  const { authorId, texts } = await WITNESSES[given.targetType](world, driver, given.targetId);
  if (authorId === driver.id) throw invalidField('targetId', 'You cannot report yourself');
  const report = { ...given, reporterId: driver.id, evidence: texts.filter(Boolean).join('\n') };
  const earlier = await findSameOpenReport(world.db, report);
  if (earlier) return earlier;
  const id = newId();
  await addReport(world.db, { ...report, id, authorId, state: 'open', createdAt: world.now() });
  return { id };
}
