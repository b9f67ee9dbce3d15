import { Id, type FriendList, type PageQuery, type PendingRequests, type Relation } from '@tds/contract';
import { z } from 'zod';
import { listRelated, type RelatedList, type RelatedRow } from '../../database/friends/lists';
import { pageOf, readCursor } from '../../utils/cursor';
import type { Driver } from '../accounts/account';
import { shaperFor } from '../people/people';
import type { World } from '../world';

const FriendPosition = z.tuple([z.string().regex(/^[^\p{Cc}\p{Cs}]*$/u), Id]);

/** Lists that were not read come empty. The friends' list must be one longer than `pageSize`. */
export async function shapeLists(
  world: World,
  driver: Driver,
  related: RelatedRow[],
  pageSize?: number,
): Promise<{ friends: FriendList; requests: PendingRequests }> {
  const shape = await shaperFor(world, driver, related);
  const being = (wanted: Relation): RelatedRow[] => related.filter(({ relation }) => relation === wanted);
  const requests = (relation: Relation): PendingRequests['sent'] =>
    being(relation).map((row) => ({ id: row.key, person: shape(row) }));
  const { rows, nextCursor } = pageOf(being('friends'), pageSize, ({ key, id }) => [key, id]);
  return {
    friends: { friends: rows.map(shape), nextCursor },
    requests: { incoming: requests('received'), sent: requests('sent') },
  };
}

export async function friendsOf(
  world: World,
  driver: Driver,
  { limit, cursor }: Partial<PageQuery> = {},
): Promise<FriendList> {
  const list: RelatedList = {
    relation: 'friends',
    limit: limit && limit + 1,
    after: readCursor(FriendPosition, cursor),
  };
  const related = await listRelated(world.db, driver.id, [list], world.now());
  return (await shapeLists(world, driver, related, limit)).friends;
}

export async function pendingRequestsOf(world: World, driver: Driver): Promise<PendingRequests> {
  const related = await listRelated(world.db, driver.id, [{ relation: 'received' }, { relation: 'sent' }], world.now());
  return (await shapeLists(world, driver, related)).requests;
}
