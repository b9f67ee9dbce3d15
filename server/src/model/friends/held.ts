import { LIST_PAGE, type Replica } from '@tds/contract';
import type { RelatedList } from '../../database/friends/lists';
import type { Driver } from '../accounts/account';
import type { World } from '../world';
import { readLists } from './lists';

/** Those who were asked need their label, since it decides whether they show more than a name. */
const HELD_LISTS: RelatedList[] = [
  { relation: 'friends', limit: LIST_PAGE + 1, unlabelled: true },
  { relation: 'received', limit: LIST_PAGE, unlabelled: true },
  { relation: 'sent', limit: LIST_PAGE },
];

export async function heldFriends(world: World, driver: Driver): Promise<Pick<Replica, 'friends' | 'requests'>> {
  const { friends, requests } = await readLists(world, driver, HELD_LISTS, LIST_PAGE);
  const sent = requests.sent.map(({ id, person }) => ({ id, person: { ...person, distanceKm: null } }));
  return { friends: { ...friends, nextCursor: friends.nextCursor ?? null }, requests: { ...requests, sent } };
}
