import type { NameCard, Replica } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Announce } from '@/components/shared/Announce';
import { Avatar } from '@/components/shared/Avatar';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Words } from '@/components/shared/Words';
import { useIntent } from '@/hooks/intents/useIntent';
import { useReplica } from '@/hooks/replica/useHeld';

function standingWith(id: string, { me, friends, requests }: Replica): 'own' | 'friends' | 'sent' | 'none' {
  if (id === me.id) return 'own';
  if (friends.friends.some((friend) => friend.id === id)) return 'friends';
  return requests.sent.some(({ person }) => person.id === id) ? 'sent' : 'none';
}

export function LinkedDriver({ driver, linkKey: key }: { driver: NameCard; linkKey: string }): ReactElement {
  const { t } = useTranslation();
  const { id, displayName } = driver;
  const standing = useReplica((replica) => standingWith(id, replica));
  const adding = useIntent('addFriend', { about: (input) => input.driver.id === id, inPlace: true });
  return (
    <>
      <View className="items-center gap-3 px-4 pt-6">
        <Avatar person={driver} size={132} />
        <Words kind="title" className="text-center">
          {displayName}
        </Words>
        <Announce tone="muted" className="text-center">
          {t(`links.standing.${standing}`)}
        </Announce>
      </View>
      {adding.error && <Banner message={adding.error.message} />}
      {standing === 'none' ? (
        <Button
          large
          icon="person-add"
          label={t('links.addFriend')}
          busy={adding.busy}
          onPress={() => adding.ask({ driver: { id, displayName }, key })}
        />
      ) : (
        <Button large kind="soft" label={t('links.toFriends')} onPress={() => router.dismissTo('/friends')} />
      )}
    </>
  );
}
