import type { Activity, ActivityDetail } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { useActivityChange } from '@/hooks/useActivity';
import { disclosed } from '@/services/activity-draft';
import { api } from '@/services/api';
import { vibrate } from '@/services/haptics';
import { Caution } from './Caution';

function noteJoined(): void {
  vibrate('success');
  disclosed.setState({ joining: true });
}

/** Join stays enabled on a full activity: a place may have come free, and the server has the last word. */
export function JoinActions({ activity, open }: { activity: Activity | ActivityDetail; open: boolean }): ReactElement {
  const { t } = useTranslation();
  const { joining: joinedBefore } = useStore(disclosed);
  const { id, joined, hosting } = activity;
  const chatId = 'chatGroupId' in activity ? activity.chatGroupId : undefined;
  const { mutate, isPending, error } = useActivityChange((route: 'joinActivity' | 'leaveActivity') =>
    api[route]({ params: { id } }),
  );
  const mayJoin = open && !joined;
  return (
    <>
      {error && <Banner message={error.message} />}
      {mayJoin && !joinedBefore && <Caution kind="note" message={t('activity.firstJoining')} />}
      {mayJoin && (
        <Button
          label={t('activity.join')}
          busy={isPending}
          onPress={() => mutate('joinActivity', { onSuccess: noteJoined })}
        />
      )}
      {joined && (
        <View className="flex-row flex-wrap gap-2">
          {!hosting && (
            <Button
              kind="soft"
              className="grow"
              label={t('activity.leave')}
              busy={isPending}
              onPress={() => mutate('leaveActivity')}
            />
          )}
          {chatId && (
            <Button
              className="grow"
              icon="chatbubbles"
              label={t('activity.chat')}
              onPress={() => router.push(`/chat/${chatId}`)}
            />
          )}
        </View>
      )}
    </>
  );
}
