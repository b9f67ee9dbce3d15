import { nameChanges, type Change } from '@tds/contract';
import type { StoredActivity } from '../../database/tables/activities';
import { postSystemLine } from '../chat/messages';
import type { World } from '../world';
import { changesBetween, describeChange } from './change-values';
import { localTime } from './mail-wording';
import { leaveNotice } from './notices';

export const CANCELLED_LINE = 'The host cancelled this activity.';

/** Newcomers read old lines, so none has an old value. */
function lineAbout(changes: Change[], { startAt, timeZone, placeLabel }: StoredActivity): string {
  const news = changes.map(({ field }) => {
    if (field === 'startAt') return ` It now starts ${localTime(startAt, timeZone)}.`;
    return field === 'place' || field === 'placeLabel' ? ` The place is now ${placeLabel}.` : '';
  });
  return `The host changed ${nameChanges(changes)}.${news.join('')}`;
}

/** Tells the guests, the askers and the group chat what an edit has changed. The caller holds the activity's lock. */
export async function tellChanges(
  world: World,
  before: StoredActivity,
  after: StoredActivity,
  { guestIds, askerIds }: Record<'guestIds' | 'askerIds', string[]>,
): Promise<void> {
  const changes = changesBetween(before, after);
  if (changes.length === 0) return;
  const subject = { kind: 'activity_changed', activityId: after.id } as const;
  await leaveNotice(world, guestIds, { ...subject, changes });
  const forAskers = changes.filter(({ field }) => field !== 'meetingNote');
  if (forAskers.length > 0) await leaveNotice(world, askerIds, { ...subject, changes: forAskers });
  const described = changes.map((change) => describeChange(change, after.timeZone));
  await postSystemLine(world, after.chatGroupId, after.hostId, lineAbout(described, after));
}
