import { LIST_PAGE, type Replica } from '@tds/contract';
import { listFirstPages, listRelated, type RelatedRow } from '../../database/friends/lists';
import type { Driver } from '../accounts/account';
import type { World } from '../world';
import { shapeLists } from './lists';

/** Only those who were asked need their label, since it decides whether they show more than a name. */
async function firstPages(world: World, { id }: Driver): Promise<RelatedRow[]> {
  const related = await listFirstPages(world.db, { viewerId: id });
  const others = related.filter(({ relation }) => relation !== 'sent');
  if (others.length === related.length) return related;
  return [...others, ...(await listRelated(world.db, id, [{ relation: 'sent', limit: LIST_PAGE }], world.now()))];
}

export async function heldFriends(world: World, driver: Driver): Promise<Pick<Replica, 'friends' | 'requests'>> {
  const { friends, requests } = await shapeLists(world, driver, await firstPages(world, driver), LIST_PAGE);
  const sent = requests.sent.map(({ id, person }) => ({ id, person: { ...person, distanceKm: null } }));
  return { friends: { ...friends, nextCursor: friends.nextCursor ?? null }, requests: { ...requests, sent } };
}
