import type { Person } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Card } from '@/components/shared/Card';
import { RoundButton } from '@/components/shared/RoundButton';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useUnits } from '@/hooks/accounts/useUnits';
import { useFriendship } from '@/hooks/friends/useFriendship';
import { FriendActions } from './FriendActions';

function FriendButtons({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const { act, running } = useFriendship(person);
  const name = person.displayName;
  return (
    <>
      <RoundButton
        icon="person-remove-outline"
        label={t('social.friends.removeNamed', { name })}
        disabled={!!running}
        onPress={() => act('remove')}
      />
      <RoundButton
        kind="main"
        icon="chatbubble"
        label={t('social.friends.messageTo', { name })}
        disabled={!!running}
        onPress={() => act('message')}
      />
    </>
  );
}

/** A friend, or a driver with whom a request is pending. */
export function FriendCard({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { id, displayName, distanceKm, truckType, relation } = person;
  const details = [distanceKm && units.distance(distanceKm), truckType && t(`common.trucks.${truckType}`)].filter(
    Boolean,
  );
  return (
    <Card className="mx-4 mb-3">
      <View className="flex-row items-center gap-2">
        <Tappable
          role="link"
          onPress={() => router.push(`/driver/${id}`)}
          className="flex-1 flex-row items-center gap-2.5 active:opacity-70"
        >
          <Avatar person={person} size={48} />
          <View className="flex-1">
            <Words kind="strong" numberOfLines={3}>
              {displayName}
            </Words>
            {details.length > 0 && (
              <Words kind="caption" tone="muted">
                {details.join(' · ')}
              </Words>
            )}
          </View>
        </Tappable>
        {relation === 'friends' && <FriendButtons key={id} person={person} />}
      </View>
      {relation !== 'friends' && <FriendActions key={id} person={person} />}
    </Card>
  );
}
