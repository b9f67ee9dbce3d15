import type { Person } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { RoundButton } from '@/components/shared/RoundButton';
import { Semi } from '@/components/shared/Semi';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useUnits } from '@/hooks/accounts/useUnits';
import { useFriendship } from '@/hooks/friends/useFriendship';
import { FriendActions } from './FriendActions';

function FriendButtons({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const { calls } = useSession();
  const { act, running } = useFriendship(person);
  const name = person.displayName;
  const disabled = running !== undefined;
  return (
    <View className="flex-row items-center gap-2">
      <Button
        pill
        kind="soft"
        icon="chatbubble"
        className="flex-1"
        label={t('social.friends.message')}
        name={t('social.friends.messageTo', { name })}
        disabled={disabled}
        onPress={() => act('message')}
      />
      <RoundButton
        icon="call-outline"
        label={t('social.friends.callNamed', { name })}
        disabled={disabled}
        onPress={() => calls.dial(person, 'audio')}
      />
      <RoundButton
        icon="person-remove-outline"
        label={t('social.friends.removeNamed', { name })}
        disabled={disabled}
        onPress={() => act('remove')}
      />
    </View>
  );
}

/** A friend, or a driver with whom a request is pending. The name has the whole row, so a long surname stays in one piece. */
export function FriendCard({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { id, displayName, distanceKm, truckType, relation } = person;
  return (
    <Card tight className="mx-4 mb-2.5">
      <Tappable
        role="link"
        onPress={() => router.push(`/driver/${id}`)}
        className="flex-row items-center gap-3 active:opacity-70"
      >
        <Avatar person={person} />
        <View className="flex-1 gap-0.5">
          <Words kind="name">{displayName}</Words>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            {truckType && <Semi width={31} />}
            {truckType && (
              <Words kind="caption" tone="muted" className="mr-1.5">
                {t(`common.trucks.${truckType}`)}
              </Words>
            )}
            {distanceKm !== null && (
              <Words kind="label" tone="brand">
                {units.distance(distanceKm)}
              </Words>
            )}
          </View>
        </View>
      </Tappable>
      {relation === 'friends' ? <FriendButtons key={id} person={person} /> : <FriendActions key={id} person={person} />}
    </Card>
  );
}
