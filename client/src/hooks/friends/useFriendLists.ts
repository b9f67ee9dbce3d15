import { LIST_PAGE, type Person } from '@tds/contract';
import { useIsFocused } from '@react-navigation/native';
import { useHeld, type Loading } from '../replica/useHeld';
import { useLaterPages, type More } from '../replica/useLaterPages';
import { useAnswer } from '../session/useAnswer';

export interface FriendLists extends Record<'incoming' | 'sent' | 'friends', Person[]> {
  more: More;
}

/** The lists come from the replica. Distances are never stored, so they are asked for while the screen is in front. */
export function useFriendLists(): Loading<FriendLists> {
  const held = useHeld(({ friends, requests }) => ({ ...friends, ...requests }));
  const { friends = [], incoming = [], sent = [], nextCursor = null } = held.data ?? {};
  const live = useIsFocused() && held.asOf === undefined;
  const placedFriends = useAnswer('friends', { query: { limit: LIST_PAGE } }, { enabled: live && friends.length > 0 });
  const placedRequests = useAnswer('friendRequests', {}, { enabled: live && incoming.length + sent.length > 0 }).data;
  const placed = [
    ...(placedFriends.data?.friends ?? []),
    ...[...(placedRequests?.incoming ?? []), ...(placedRequests?.sent ?? [])].map(({ person }) => person),
  ];
  const distances = new Map(live ? placed.map(({ id, distanceKm }) => [id, distanceKm]) : []);
  const withDistance = (person: Person): Person => ({ ...person, distanceKm: distances.get(person.id) ?? null });

  const first = { rows: friends.map(withDistance), nextCursor };
  const { rows, more } = useLaterPages('friends', first, (page) => page.friends);
  const people = (requests: typeof sent): Person[] => requests.map(({ person }) => withDistance(person));
  return { ...held, data: held.data && { incoming: people(incoming), sent: people(sent), friends: rows, more } };
}
