import { SECOND, type Activity, type ActivityDetail } from '@tds/contract';
import { useSession } from '@/context/session';
import { useHeld, useReplica, type Loading } from '../replica/useHeld';
import { useLaterPages, type More } from '../replica/useLaterPages';
import { useAnswer } from '../session/useAnswer';

/** Only participants are told of changes, so an onlooker's screen asks again. */
const POLL = 15 * SECOND;

export function useMyActivities(): Loading<Activity[]> & { more: More } {
  const { sensor } = useSession();
  const held = useHeld(({ activities }) => activities);
  const { nextCursor } = useReplica(({ moreActivities }) => moreActivities);
  const first = Object.values(held.data ?? {}).map((one): Activity => ({ ...one, distanceKm: sensor.distanceTo(one) }));
  const { rows, more } = useLaterPages('myActivities', { rows: first, nextCursor }, (page) => page.activities);
  return { ...held, data: held.data && rows, more };
}

/** One of the driver's own comes from the replica, and so opens without a signal. */
export function useActivity(id: string): Loading<ActivityDetail> {
  const { sensor } = useSession();
  const own = useHeld(({ activities }) => activities[id]);
  const fetched = useAnswer(
    'getActivity',
    { params: { id } },
    { enabled: !own.data, refetchInterval: POLL, gcTime: 0 },
  );
  return own.data ? { ...own, data: { ...own.data, distanceKm: sensor.distanceTo(own.data) } } : fetched;
}
