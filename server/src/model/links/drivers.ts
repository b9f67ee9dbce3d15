import type { NameCard } from '@tds/contract';
import { findLinkOwner, insertHolder } from '../../database/links/links';
import { Refusal } from '../../utils/refusal';
import { nameCard, type Driver } from '../accounts/account';
import type { World } from '../world';

/** The owner of a driver's link. The viewer is recorded as having it, so that a block between the two revokes it. */
export async function driverForKey(world: World, viewer: Driver, key: string): Promise<NameCard> {
  const owner = await findLinkOwner(world.db, key, viewer.id);
  if (!owner) throw new Refusal('not_found');
  await insertHolder(world.db, key, viewer.id);
  return nameCard(world, owner);
}
