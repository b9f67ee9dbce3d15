import type { Activity } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Words } from '@/components/shared/Words';
import { useActivityChange } from '@/hooks/useActivity';
import { startDraftFrom } from '@/services/activity-draft';
import { api } from '@/services/api';
import { confirm, toast, toastError } from '@/services/feedback';
import { delayedStart, DELAY_MIN } from '@/utils/activity-start';
import { placeTimeText, startOf } from '@/utils/activity-time';

export function HostTools({ activity, open }: { activity: Activity; open: boolean }): ReactElement {
  const { t } = useTranslation();
  const params = { id: activity.id };
  const delaying = useActivityChange(() =>
    api.editActivity({ params, body: { startAt: delayedStart(activity.startAt, Date.now()) } }),
  );
  const cancelling = useActivityChange(() => api.cancelActivity({ params }));

  async function compose(purpose: 'edit' | 'again'): Promise<void> {
    if (await startDraftFrom(activity, purpose)) router.dismissTo('/activities');
  }

  function delay(): void {
    delaying.mutate(undefined, {
      onSuccess: (delayed) => toast(t('activity.delayed', { time: placeTimeText(startOf(delayed)) })),
      onError: toastError,
    });
  }

  async function cancel(): Promise<void> {
    const question = {
      title: t('activity.cancelQuestion'),
      message: t('activity.cancelWhy'),
      confirmLabel: t('activity.cancelYes'),
      cancelLabel: t('activity.keep'),
      destructive: true,
    };
    if (await confirm(question)) cancelling.mutate(undefined, { onError: toastError });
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
            busy={delaying.isPending}
            onPress={delay}
          />
        </View>
      )}
      <Button kind="soft" icon="repeat" label={t('activity.runAgain')} onPress={() => compose('again')} />
      {open && <Button kind="danger" label={t('activity.cancel')} busy={cancelling.isPending} onPress={cancel} />}
    </Card>
  );
}
