import type { Change, Notice } from '@tds/contract';
import { useCallback, useState } from 'react';
import { useSession } from '@/context/session';
import { latestChanges } from '@/utils/notice-changes';
import { useReplica } from '../replica/useHeld';
import { useSeeing } from './useSeeing';

/** Activity Detail shows all that these say, so a driver who has it open needs no mail about them. */
const SHOWN: Notice['kind'][] = ['activity_changed', 'activity_cancelled', 'ask_accepted', 'ask_declined'];

/** What the host has changed since this guest last had the activity open. It stays until the screen closes. */
export function useUnseenChanges(activityId: string): Change[] {
  const { changesShown, replica } = useSession();
  const [shownBefore] = useState(changesShown.getState().shown);
  const notices = useReplica((held) =>
    held.notices.filter((notice) => notice.activityId === activityId && SHOWN.includes(notice.kind)),
  );

  const remember = useCallback(() => {
    const listed = new Set(replica.state.getState().held?.notices.map(({ id }) => id));
    const kept = Object.entries(changesShown.getState().shown).filter(([id]) => listed.has(id));
    changesShown.setState({
      shown: Object.fromEntries([...kept, ...notices.map(({ id, revision }) => [id, revision])]),
    });
  }, [changesShown, replica, notices]);
  useSeeing(notices, remember);

  const unseen = notices.filter(({ id, revision }) => shownBefore[id] !== revision);
  return latestChanges(unseen.reverse().flatMap(({ changes = [] }) => changes));
}
