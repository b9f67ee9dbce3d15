import { CAP, type ActivityDetail } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Empty } from '@/components/shared/Empty';
import { Icon } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { ShowMore } from '@/components/shell/ShowMore';
import { useIntent } from '@/hooks/intents/useIntent';
import { useReplica } from '@/hooks/replica/useHeld';
import { useLaterPages } from '@/hooks/replica/useLaterPages';

interface Props {
  activity: ActivityDetail;
  onBack(): void;
  onSent(): void;
}

export function InviteFriends({ activity: { id, title, participants }, onBack, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const { friends, nextCursor } = useReplica((replica) => replica.friends);
  const { rows, more } = useLaterPages('friends', { rows: friends, nextCursor }, (page) => page.friends);
  const [userIds, setUserIds] = useState<string[]>([]);
  const inviting = useIntent('inviteFriends', { about: (input) => input.id === id, inPlace: true });

  if (rows.length === 0) {
    const action = { label: t('links.showLink'), onPress: onBack };
    return <Empty drawing="friends" title={t('links.noFriends')} hint={t('links.noFriendsHint')} action={action} />;
  }
  return (
    <View className="gap-2">
      {rows.map((friend) => {
        const [picked, going] = [userIds.includes(friend.id), participants.some((one) => one.id === friend.id)];
        return (
          <Tappable
            key={friend.id}
            role="checkbox"
            aria-label={friend.displayName}
            aria-checked={picked || going}
            disabled={going || (!picked && userIds.length === CAP.max)}
            onPress={() => setUserIds(picked ? userIds.filter((one) => one !== friend.id) : [...userIds, friend.id])}
            className="min-h-14 flex-row items-center gap-3 active:opacity-70"
          >
            <Avatar person={friend} size={48} />
            <Words kind="name" className="flex-1">
              {friend.displayName}
            </Words>
            {going ? (
              <Words kind="label" tone="muted">
                {t('links.alreadyGoing')}
              </Words>
            ) : (
              <Icon name={picked ? 'checkmark-circle' : 'ellipse-outline'} tone="brand" size={30} />
            )}
          </Tappable>
        );
      })}
      <ShowMore {...more} />
      {inviting.error && <Banner message={inviting.error.message} />}
      <Button
        large
        action="invite"
        className="mt-2"
        label={t('links.inviteCount', { count: userIds.length })}
        disabled={userIds.length === 0}
        busy={inviting.busy}
        onPress={() => inviting.ask({ id, title, userIds }, onSent)}
      />
    </View>
  );
}
