import { isFull, type ActivityDetail } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { useSession } from '@/context/session';
import { useIntent } from '@/hooks/intents/useIntent';
import { vibrate } from '@/services/haptics';
import { Caution } from './Caution';

/** Join stays enabled on a full activity: a place may have come free, and the server has the last word. */
export function JoinActions({ activity, open }: { activity: ActivityDetail; open: boolean }): ReactElement {
  const { t } = useTranslation();
  const { composer } = useSession();
  const { joining: joinedBefore } = useStore(composer.disclosed);
  const { id, title, joined, hosting, chatGroupId: chatId } = activity;
  const about = (input: { id: string }): boolean => input.id === id;
  const [joining, leaving] = [useIntent('join', { about, inPlace: true }), useIntent('leave', { about })];
  const mayJoin = open && !joined;
  const error = !joined && (joining.error?.code !== 'activity_full' || isFull(activity)) && joining.error;

  function noteJoined(): void {
    vibrate('success');
    composer.disclosed.setState({ joining: true });
  }
  return (
    <>
      {error && <Banner message={error.message} />}
      {mayJoin && !joinedBefore && <Caution kind="note" message={t('activity.firstJoining')} />}
      {mayJoin && (
        <Button label={t('activity.join')} busy={joining.busy} onPress={() => joining.ask({ id, title }, noteJoined)} />
      )}
      {joined && (
        <View className="flex-row flex-wrap gap-2">
          {!hosting && (
            <Button
              kind="soft"
              className="grow"
              label={t('activity.leave')}
              busy={leaving.busy}
              onPress={() => leaving.ask({ id, title })}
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
