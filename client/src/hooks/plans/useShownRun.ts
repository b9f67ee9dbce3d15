import { CORRIDOR_KM, type HeldPlan } from '@tds/contract';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { areaAt, areaOfAll, widened, type Area } from '@/utils/map-area';
import { useReplica } from '../replica/useHeld';
import { useAnswer } from '../session/useAnswer';
import { useNow } from '../useNow';

export type ShownRun = HeldPlan;

/** The run that the map's address names, from the replica. `onOpen` is given the area that holds it. */
export function useShownRun(onOpen: (area: Area) => void): { run?: ShownRun; closeRun(): void } {
  const { t } = useTranslation();
  const { replica, feedback } = useSession();
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const { run: id = '' } = useLocalSearchParams<{ run?: string }>();
  const held = useReplica(({ plans }) => Object.values(plans).find((plan) => plan.id === id));
  const now = useNow();
  const partial = held !== undefined && held.total > held.activities.length;
  const { data: whole } = useAnswer('planActivities', { params: { id } }, { enabled: partial });
  const closeRun = (): void => navigation.setParams({ run: undefined });

  const frame = useEffectEvent(
    () => held && onOpen(widened(areaOfAll(held.path.map(([lng, lat]) => areaAt({ lat, lng }))), CORRIDOR_KM)),
  );
  const closeIfGone = useEffectEvent((asked: string) => {
    if (asked !== id || replica.state.getState().held?.plans[id]) return;
    feedback.toast(t('runs.gone'));
    closeRun();
  });
  /* eslint-disable react-hooks/exhaustive-deps -- this version of the rule does not know effect events */
  useEffect(() => void frame(), [held?.id]);
  // No push tells of a stranger's activity filling up, so opening a run catches up.
  useEffect(() => void (id && replica.catchUp().then((current) => current && closeIfGone(id))), [id, replica]);
  /* eslint-enable react-hooks/exhaustive-deps */

  if (!held) return { closeRun };
  const { activities } = (partial && whole) || held;
  return { run: { ...held, activities: activities.filter(({ endAt }) => Date.parse(endAt) > now) }, closeRun };
}
