import type { ActivityDetail } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useIntent } from '@/hooks/intents/useIntent';
import { delayedStart, DELAY_MIN } from '@/utils/activity-start';
import { placeTimeText, startOf } from '@/utils/activity-time';

export function HostTools({ activity, open }: { activity: ActivityDetail; open: boolean }): ReactElement {
  const { t } = useTranslation();
  const { composer, feedback, clock } = useSession();
  const { id, title, revision } = activity;
  const options = { about: (input: { id: string }) => input.id === id };
  const [delaying, cancelling] = [useIntent('editActivity', options), useIntent('cancelActivity', options)];

  async function compose(purpose: 'edit' | 'again'): Promise<void> {
    if (await composer.startFrom(activity, purpose)) router.dismissTo('/activities');
  }

  function delay(): void {
    delaying.ask(
      { id, title, changes: { revision, startAt: delayedStart(activity.startAt, clock.now()) } },
      (delayed) => delayed && feedback.toast(t('activity.delayed', { time: placeTimeText(startOf(delayed)) })),
    );
  }

  async function cancel(): Promise<void> {
    const question = {
      title: t('activity.cancelQuestion'),
      message: t('activity.cancelWhy'),
      confirmLabel: t('activity.cancelYes'),
      cancelLabel: t('activity.keep'),
      destructive: true,
    };
    if (await feedback.confirm(question)) cancelling.ask({ id, title });
  }

  return (
    <Card>
      <Words kind="heading">{t('activity.hostTools')}</Words>
      {open && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            kind="soft"
            className="grow"
            icon="create-outline"
            label={t('activity.edit')}
            onPress={() => compose('edit')}
          />
          <Button
            kind="soft"
            className="grow"
            icon="hourglass-outline"
            label={t('activity.delay', { minutes: DELAY_MIN })}
            busy={delaying.busy}
            onPress={delay}
          />
        </View>
      )}
      <Button kind="soft" icon="repeat" label={t('activity.runAgain')} onPress={() => compose('again')} />
      {open && <Button kind="danger" label={t('activity.cancel')} busy={cancelling.busy} onPress={cancel} />}
    </Card>
  );
}
