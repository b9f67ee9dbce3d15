import type { Person } from '@tds/contract';
import { useHeld, type Loading } from '../replica/useHeld';
import { useAnswer } from '../session/useAnswer';

/**
 * The answer is dropped when the screen closes, so that an old distance is not shown for a driver who has hidden since.
 * A friend, or a driver with a request pending, opens without a signal too.
 */
export function usePerson(id: string): Loading<Person> {
  const fetched = useAnswer('getPerson', { params: { id } }, { gcTime: 0 });
  const held = useHeld(({ friends, requests }) =>
    [...friends.friends, ...[...requests.incoming, ...requests.sent].map(({ person }) => person)].find(
      (person) => person.id === id,
    ),
  );
  return held.data && !fetched.data && (fetched.error?.leavesDoubt ?? true) ? { ...held, data: held.data } : fetched;
}
