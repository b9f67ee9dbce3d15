import { isDeepStrictEqual } from 'node:util';
import { narrowsAudience, STRANGERS_SEE, type ActivityDetail, type ActivityEdit } from '@tds/contract';
import { updateActivity } from '../../database/activities/activities';
import { markKnownToBlocked } from '../../database/activities/standings';
import type { ViewedActivity } from '../../database/activities/viewed';
import type { StoredActivity } from '../../database/tables/activities';
import { timeZoneAt } from '../../places';
import { invalidField, Refusal } from '../../utils/refusal';
import type { Driver } from '../accounts/account';
import { tellChanges } from '../notices/changes';
import { assertDecent } from '../safety/decency';
import { transaction, type World } from '../world';
import { lockOwnActivity } from './access';
import { dropAsks } from './asks';
import { openActivity } from './detail';
import { revokeSharing } from './invitations';
import { labelAfterEdit } from './label';
import { announceChange } from './roster';
import { assertOpen, durationOf, resolveStart, scheduleFor } from './schedule';
import { shapeNews } from './shape';

type Changes = Partial<StoredActivity>;

/** The columns that an edit gives another value. */
async function changesOf(
  world: World,
  before: ViewedActivity,
  { startAt, durationMin, placeLabel, ...plain }: Omit<ActivityEdit, 'revision'>,
): Promise<Changes> {
  const now = world.now();
  if (plain.cap && plain.cap < before.participantCount) {
    const message = `${before.participantCount} drivers have already joined. Allow at least that many`;
    throw new Refusal('cap_below_count', { message, fields: { cap: message } });
  }
  const pin = { lat: plain.lat ?? before.lat, lng: plain.lng ?? before.lng };
  const zone = timeZoneAt(pin);
  const start = startAt === undefined ? before.startAt : resolveStart(startAt, zone, now, before.startAt);
  const schedule = scheduleFor(start, durationMin ?? durationOf(before), zone);
  if (schedule.endAt <= now) throw invalidField('durationMin', 'It would already be over. Choose a longer time');
  const wanted = Object.entries({ ...plain, ...schedule, ...(await labelAfterEdit(world, before, pin, placeLabel)) });
  return Object.fromEntries(wanted.filter(([name, value]) => !isDeepStrictEqual(value, before[name as keyof Changes])));
}

async function applyChanges(world: World, before: StoredActivity, changes: Changes): Promise<void> {
  const { audience = before.audience } = changes;
  const now = world.now();
  const narrowed = narrowsAudience(before.audience, audience);
  const [sightBefore, sight] = [STRANGERS_SEE[before.audience], STRANGERS_SEE[audience]];
  const publicUntil = narrowed && sightBefore === 'whole' ? now : before.publicUntil;
  const after = await updateActivity(world.db, before.id, { ...changes, publicUntil, listed: true });
  if (narrowed) await revokeSharing(world, after.id);
  if (sightBefore === 'outline' && sight === 'whole') await markKnownToBlocked(world.db, after.id);
  const { participantIds, askerIds } = await announceChange(world, after.id, shapeNews(after, now));
  const endsAsks = narrowed && sight === 'nothing';
  if (endsAsks) await dropAsks(world, after, askerIds);
  const guestIds = participantIds.filter((id) => id !== after.hostId);
  await tellChanges(world, before, after, { guestIds, askerIds: endsAsks ? [] : askerIds });
}

/** An edit that changes nothing raises no revision and tells nobody. */
export function editActivity(
  world: World,
  host: Driver,
  id: string,
  { revision, ...edit }: ActivityEdit,
): Promise<ActivityDetail> {
  return transaction(world, async (world) => {
    const before = await lockOwnActivity(world, host, id);
    assertOpen(before, world.now());
    if (revision !== undefined && revision !== before.revision) throw new Refusal('edit_conflict');
    const changes = await changesOf(world, before, edit);
    assertDecent({ title: changes.title, description: changes.description, placeLabel: edit.placeLabel });
    if (Object.keys(changes).length > 0) await applyChanges(world, before, changes);
    return openActivity(world, host, id);
  });
}
