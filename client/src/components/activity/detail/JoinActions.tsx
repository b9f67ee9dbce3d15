import { isFull, refusals, type ActivityDetail } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useComposeFrom } from '@/hooks/activities/useComposer';
import { useIntent, type Asking } from '@/hooks/intents/useIntent';
import { useReplica } from '@/hooks/replica/useHeld';
import { vibrate } from '@/services/haptics';
import { costOfLeaving, mustAsk } from '@/utils/activity-state';

interface Props {
  activity: ActivityDetail;
  open: boolean;
}

function LeaveButton({ activity, open }: Props): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useSession();
  const { id, title, joined, host } = activity;
  const leaving = useIntent('leave', { about: (input) => input.id === id });
  const hostIsFriend = useReplica(({ friends }) => friends.friends.some((friend) => friend.id === host?.id));

  async function leave(): Promise<void> {
    const cost = joined && costOfLeaving(activity, { open, hostIsFriend });
    const question = cost && {
      title: t('activity.leaveQuestion'),
      message: t(`activity.leaveCosts.${cost}`),
      confirmLabel: t('activity.leave'),
      cancelLabel: t('activity.stay'),
      destructive: true,
    };
    if (!question || (await feedback.confirm(question))) leaving.ask({ id, title });
  }

  const label = t(joined ? 'activity.leave' : 'activity.takeBack');
  return <Button large kind="soft" className="min-w-[104px] grow" label={label} busy={leaving.busy} onPress={leave} />;
}

function ForParticipant({ activity, open }: Props): ReactElement {
  const { t } = useTranslation();
  const compose = useComposeFrom(activity);
  const { hosting, canHostInstead, chatGroupId } = activity;
  return (
    <>
      {canHostInstead && <Button large label={t('activity.hostInstead')} onPress={() => compose('instead')} />}
      <View className="flex-row flex-wrap gap-2">
        {!hosting && <LeaveButton activity={activity} open={open} />}
        <Button
          large
          kind={canHostInstead ? 'soft' : 'main'}
          className="max-w-full grow-[100]"
          icon="chatbubbles"
          label={t('activity.chat')}
          onPress={() => router.push(`/chat/${chatGroupId}`)}
        />
      </View>
    </>
  );
}

/** Join stays enabled on a full activity: a place may have come free, and the server has the last word. */
function ForNewcomer({ activity, joining }: { activity: ActivityDetail; joining: Asking<'join'> }): ReactElement {
  const { t } = useTranslation();
  const { id, title, audience } = activity;
  const error = (joining.error?.code !== 'activity_full' || isFull(activity)) && joining.error;
  const asking = mustAsk(activity);
  return (
    <>
      {error && <Banner message={error.message} />}
      <Words kind="caption" tone="muted" maxFontSizeMultiplier={1.5} className="text-center">
        {t(
          asking ? 'activity.askReveals' : audience === 'anyone' ? 'activity.joinReveals' : 'activity.joinRevealsToFew',
        )}
      </Words>
      <Button
        large
        label={t(asking ? 'activity.audiences.ask' : 'activity.join')}
        busy={joining.busy}
        onPress={() => joining.ask({ id, title, asking }, () => vibrate('success'))}
      />
    </>
  );
}

/** The one main action that this viewer has, or why they have none. */
export function JoinActions({ activity, open }: Props): ReactElement {
  const { t } = useTranslation();
  const { joined, removed, declined, asked } = activity;
  const joining = useIntent('join', { about: ({ id }) => id === activity.id, inPlace: true });
  if (joined) return <ForParticipant activity={activity} open={open} />;
  if (removed || declined || !open) {
    const why = removed ? t('activity.youWereRemoved') : open ? t('activity.declined') : refusals.activity_closed[1];
    return (
      <>
        <Banner kind="note" message={why} />
        <Button large kind="soft" label={t('activity.findAnother')} onPress={() => router.dismissTo('/activities')} />
      </>
    );
  }
  if (!asked || !mustAsk(activity)) return <ForNewcomer activity={activity} joining={joining} />;
  return (
    <>
      <Banner kind="note" message={t('activity.waiting')} />
      <LeaveButton activity={activity} open={open} />
    </>
  );
}
