import type { Me, MeChanges } from '@tds/contract';
import { updateUser } from '../../database/accounts/users';
import { invalidField } from '../../utils/refusal';
import { describeMe, type Driver } from './account';
import { transaction, type World } from '../world';

/** Choosing a mode ends an earlier time limit, and a new time limit alone never revives a mode that has lapsed. */
export async function changeMe(world: World, driver: Driver, { visibleUntil, ...changes }: MeChanges): Promise<Me> {
  const until = visibleUntil ? new Date(visibleUntil) : null;
  if (until && until <= world.now()) throw invalidField('visibleUntil', 'Choose a time in the future');
  return transaction(world, async (world) => {
    const current = describeMe(world, await updateUser(world.db, driver.id, {}));
    const visibility = changes.visibility ?? current.visibility;
    const touchesVisibility = changes.visibility !== undefined || visibleUntil !== undefined;
    const timed = touchesVisibility && { visibility, visibleUntil: visibility === 'hidden' ? null : until };
    return describeMe(world, await updateUser(world.db, driver.id, { ...changes, ...timed }));
  });
}
